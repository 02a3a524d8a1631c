module.exports = {
  keywordPattern: /this cup|پیالی|pyali/i,
  en: {
    question: 'What is the design on this cup?',
    title: 'Blue pottery cup',
    reply:
      'This looks like **Multani kashi** work: cobalt and turquoise flowers painted by hand on a white glaze. The cup holds chai, with cardamom and cinnamon beside it.',
  },
  ur: {
    question: 'اس پیالی پر کون سا ڈیزائن ہے؟',
    title: 'نیلی پیالی کا ڈیزائن',
    reply:
      'یہ **ملتانی کاشی کاری** لگتی ہے: سفید سطح پر ہاتھ سے بنے نیلے اور فیروزی پھول۔ پیالی میں چائے ہے اور ساتھ الائچی اور دارچینی رکھی ہے۔',
  },
  'ur-Latn': {
    question: 'Is pyali par kaun sa design hai?',
    title: 'Neeli pyali ka design',
    reply:
      'Yeh **Multani kashi kari** lagti hai: safed satah par haath se bane neelay aur ferozi phool.',
  },
};
