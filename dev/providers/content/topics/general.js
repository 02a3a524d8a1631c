module.exports = {
  keywordPattern: /hello|سلام|salam/i,
  en: {
    question: 'Hello, what can you help me with?',
    title: 'Getting started',
    reply: `This is a **sample reply** from the development stand-in. It has more to say about:

- a monthly budget, inflation or freelancing
- a trip to Hunza or Lahore
- a leave request or a couplet by Ghalib

For real answers, set \`CHAT_BASE_URL\` to an engine such as [llama.cpp](https://github.com/ggml-org/llama.cpp).`,
  },
  ur: {
    question: 'السلام علیکم، آپ میری کیا مدد کر سکتے ہیں؟',
    title: 'پہلی گفتگو',
    reply: `یہ ایک **نمونے کا جواب** ہے۔ آپ ان کے بارے میں بھی پوچھ سکتے ہیں:

- ماہانہ بجٹ، مہنگائی یا فری لانسنگ
- ہنزہ یا لاہور کی سیر
- چھٹی کی درخواست یا غالب کا شعر

اصل جوابات کے لیے \`CHAT_BASE_URL\` میں [llama.cpp](https://github.com/ggml-org/llama.cpp) جیسے کسی انجن کا پتہ لکھیں۔`,
  },
  'ur-Latn': {
    question: 'Salam, aap meri kya madad kar sakte hain?',
    title: 'Pehli guftagu',
    reply:
      'Yeh aik **namoonay ka jawab** hai. Aap budget, mehngai, freelancing, Hunza, Lahore, chutti ki darkhwast ya Ghalib ke baray mein bhi pooch sakte hain.',
  },
};
