module.exports = {
  keywordPattern: /hunza|ہنزہ/i,
  en: {
    question: 'Plan three relaxed days in Hunza for a family of four.',
    title: 'Three days in Hunza',
    reply:
      'Base yourself in **Karimabad**. See Baltit Fort on day one, take a boat across Attabad Lake on day two, and keep the last morning for sunrise at Duikar.',
  },
  ur: {
    question: 'چار افراد کے لیے ہنزہ میں تین دن کا منصوبہ بنا دیں۔',
    title: 'ہنزہ میں تین دن',
    reply:
      'قیام **کریم آباد** میں کریں۔ پہلے دن بلتت قلعہ دیکھیں، دوسرے دن عطا آباد جھیل میں کشتی کی سیر کریں اور آخری صبح دوئیکر سے سورج نکلتا دیکھیں۔',
  },
  'ur-Latn': {
    question: 'Hunza mein teen din ka mansooba bana dein.',
    title: 'Hunza mein teen din',
    reply:
      'Qayam **Karimabad** mein karein. Pehle din Baltit Qila dekhein, doosre din Attabad Jheel ki sair karein aur aakhri subah Duikar se sooraj nikalta dekhein.',
  },
};
