const FORMULAS = `\`\`\`excel
=ROUND(B1 * 0.5, -2)
=B1 - SUM(C2:C4)
\`\`\``;

module.exports = {
  keywordPattern: /budget|بجٹ/i,
  en: {
    question: 'Help me budget Rs 90,000 a month, with a spreadsheet formula.',
    title: 'Monthly budget',
    reply: `Try the **50/30/20 rule**:

- **Save first**, on the day you are paid
- Keep rent and bills within half

| Category | Share | Amount |
| --- | ---: | ---: |
| Needs | 50% | Rs 45,000 |
| Wants | 30% | Rs 27,000 |
| Savings | 20% | Rs 18,000 |

With your income in cell B1:

${FORMULAS}

The first line works out your needs. The second shows what is left at the end of the month.`,
  },
  ur: {
    question: '90,000 روپے ماہانہ کا بجٹ بنا دیں، Excel کے فارمولے کے ساتھ۔',
    title: 'ماہانہ بجٹ',
    reply: `یہ **آسان اصول** آزمائیں:

- تنخواہ ملتے ہی **پہلے بچت** الگ کریں
- کرایہ اور بل آدھی آمدنی کے اندر رکھیں

| مد | حصہ | رقم |
| --- | --- | --- |
| ضروریات | 50% | 45,000 |
| خواہشات | 30% | 27,000 |
| بچت | 20% | 18,000 |

آمدنی خانہ B1 میں لکھیں:

${FORMULAS}

پہلی سطر ضروریات کی رقم نکالتی ہے۔ دوسری بتاتی ہے کہ مہینے کے آخر میں کیا بچا۔`,
  },
  'ur-Latn': {
    question: 'Mujhe 90,000 rupay mahana ka budget bana dein.',
    title: 'Mahana budget',
    reply: `Yeh **asaan usool** azmayen:

| Mad | Hissa | Raqam |
| --- | ---: | ---: |
| Zarooriyat | 50% | Rs 45,000 |
| Khwahishat | 30% | Rs 27,000 |
| Bachat | 20% | Rs 18,000 |

Tankhwah milte hi pehle bachat alag kar lein.`,
  },
};
