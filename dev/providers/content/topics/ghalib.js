const COUPLET = `> ہزاروں خواہشیں ایسی کہ ہر خواہش پہ دم نکلے
>
> بہت نکلے مرے ارمان لیکن پھر بھی کم نکلے`;

module.exports = {
  keywordPattern: /ghalib|غالب/i,
  en: {
    question: 'Explain a couplet by Ghalib.',
    title: 'A couplet by Ghalib',
    reply: `${COUPLET}

Ghalib says that **desire has no end**: however many wishes come true, they still seem too few.`,
  },
  ur: {
    question: 'غالب کا کوئی شعر سمجھائیں۔',
    title: 'غالب کا ایک شعر',
    reply: `${COUPLET}

غالب کہتے ہیں کہ **خواہش کی کوئی حد نہیں**۔ جتنے بھی ارمان پورے ہو جائیں، انسان کو کم ہی لگتے ہیں۔`,
  },
  'ur-Latn': {
    question: 'Mujhe Ghalib ka koi sher samjhayen.',
    title: 'Ghalib ka aik sher',
    reply: `${COUPLET}

Ghalib kehte hain ke **khwahish ki koi had nahin**. Jitne bhi armaan poore ho jayen, kam hi lagte hain.`,
  },
};
