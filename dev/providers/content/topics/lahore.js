module.exports = {
  keywordPattern: /lahore|لاہور/i,
  en: {
    question: 'I have one day in Lahore. Where should I go first?',
    title: 'A day in Lahore',
    reply:
      'Start early at the Lahore Fort, then walk through the Walled City. Spend the evening in the Shalimar Gardens.',
  },
  ur: {
    question: 'لاہور میں ایک دن ہے، پہلے کہاں جاؤں؟',
    title: 'لاہور میں ایک دن',
    reply:
      'صبح شاہی قلعے سے آغاز کریں، پھر اندرون شہر کی سیر کریں۔ شام شالامار باغ میں گزاریں۔',
  },
  'ur-Latn': {
    question: 'Lahore mein aik din hai, pehle kahan jaoon?',
    title: 'Lahore mein aik din',
    reply:
      'Subah Shahi Qilay se aghaz karein, phir androon shehr ki sair karein. Shaam Shalamar Bagh mein guzarein.',
  },
};
