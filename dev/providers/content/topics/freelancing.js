module.exports = {
  keywordPattern: /freelanc|فری لانس/i,
  en: {
    question: 'I want to start freelancing. What should I do first?',
    title: 'Starting to freelance',
    reply: `Good idea! These four steps are enough to begin:

1. **Pick one skill**, such as graphic design or translation, and practise it daily.
2. **Prepare samples.** Put your three best pieces in a portfolio.
3. **Start with small jobs** and say clearly in your profile what you can do.
4. **Deliver on time.** Ask every client for a review when the work is done.

Which field interests you most?`,
  },
  ur: {
    question: 'مجھے Freelancing شروع کرنی ہے۔ سب سے پہلے کیا کروں؟',
    title: 'فری لانسنگ کا آغاز',
    reply: `اچھا خیال ہے! شروعات کے لیے یہ چار قدم کافی ہیں:

1. **ایک ہنر چنیں**، مثلاً Graphic Design یا ترجمہ، اور روزانہ اس کی مشق کریں۔
2. **نمونے تیار کریں۔** اپنے تین بہترین کام ایک Portfolio میں جمع کر لیں۔
3. **چھوٹے کام سے آغاز کریں** اور اپنی Profile میں صاف لکھیں کہ آپ کیا کر سکتے ہیں۔
4. **وقت کی پابندی کریں۔** کام مکمل ہونے پر ہر Client سے Review ضرور لیں۔

آپ کو کس شعبے میں زیادہ دلچسپی ہے؟`,
  },
  'ur-Latn': {
    question: 'Mujhe freelancing shuru karni hai. Sab se pehle kya karoon?',
    title: 'Freelancing ka aghaz',
    reply: `Acha khayal hai! Shuru karne ke liye yeh teen qadam kafi hain:

1. **Aik hunar chunein** aur rozana us ki mashq karein.
2. **Namoonay tayyar karein** aur aik portfolio bana lein.
3. **Chhote kaam se aghaz karein** aur har client se review lein.

Aap ko kis shobay mein zyada dilchaspi hai?`,
  },
};
