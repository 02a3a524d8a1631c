module.exports = {
  keywordPattern: /inflation|مہنگائی|mehe?ngai/i,
  en: {
    question: 'Explain inflation in simple words.',
    title: 'Inflation, simply',
    reply: `**Inflation** means that the same money buys less than it used to.

If a cup of chai cost Rs 80 last year and costs Rs 100 now, its price rose by 25%. When most prices rise together like this, that is inflation.`,
  },
  ur: {
    question: 'مہنگائی آسان الفاظ میں سمجھائیں۔',
    title: 'مہنگائی کیا ہے',
    reply: `**مہنگائی** کا مطلب ہے کہ اتنے ہی پیسوں سے اب پہلے سے کم چیزیں ملتی ہیں۔

اگر چائے کا کپ پچھلے سال 80 روپے کا تھا اور اب 100 کا ہے تو قیمت 25 فیصد بڑھی۔ جب زیادہ تر قیمتیں یوں ایک ساتھ بڑھیں تو اسے مہنگائی کہتے ہیں۔`,
  },
  'ur-Latn': {
    question: 'Mujhe mehngai asaan alfaz mein samjhayen.',
    title: 'Mehngai kya hai',
    reply:
      '**Mehngai** ka matlab hai ke utne hi paison se ab pehle se kam cheezein milti hain. Chai ka cup 80 se 100 rupay ka ho jaye to qeemat 25 feesad barhi.',
  },
};
