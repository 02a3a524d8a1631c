module.exports = {
  keywordPattern: /\bleave\b|چھٹی|chh?utti/i,
  en: {
    question: 'Write a polite leave request.',
    title: 'Leave request email',
    reply: `Here is a short, polite version:

> Dear Ms Farooq,
>
> I would like to request two days of leave, on Thursday and Friday, for a family event. I will finish my current tasks before I go.
>
> Thank you for your understanding.

Shall I make it more formal?`,
  },
  ur: {
    question: 'چھٹی کی درخواست لکھ دیں۔',
    title: 'چھٹی کی درخواست',
    reply: `یہ رہی ایک مختصر درخواست:

> جنابِ عالی!
>
> گزارش ہے کہ گھر میں ایک تقریب کی وجہ سے مجھے جمعرات اور جمعے کی چھٹی درکار ہے۔ تمام ضروری کام اس سے پہلے مکمل ہو جائیں گے۔
>
> آپ کی مہربانی ہوگی۔

کیا اسے مزید رسمی بنا دوں؟`,
  },
  'ur-Latn': {
    question: 'mujhe chutti ki darkhwast likh do',
    title: 'Chutti ki darkhwast',
    reply: `Yeh rahi aik mukhtasar darkhwast:

> Janab-e-aali, guzarish hai ke ghar mein aik taqreeb ki wajah se mujhe do din ki chutti darkar hai. Aap ki meherbani hogi.

Kya isay mazeed rasmi bana doon?`,
  },
};
