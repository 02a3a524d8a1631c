import {
  detectScript,
  getDirectionMark,
  isolateFormula,
  splitScriptRuns,
} from './script';

describe('detectScript', () => {
  test.each([
    ['PDF کا خلاصہ بنا دیں۔', 'urdu'],
    ['شکریہ means thank you in Urdu.', 'latin'],
    ['mujhe chutti ki darkhwast likh do', 'latin'],
  ])('takes the script of most words in "%s"', (text, expectedScript) => {
    expect(detectScript(text)).toBe(expectedScript);
  });

  test('resolves a tie as Urdu', () => {
    expect(detectScript('PDF کھولیں')).toBe('urdu');
  });

  test.each([
    ['inline code', '`npm run dev --watch` چلائیں'],
    ['a code block', 'مثال\n```\nlet total = price * rate;\n```'],
    ['URLs', 'https://a.example www.b.example دیکھیں'],
  ])('ignores %s', (_description, text) => {
    expect(detectScript(text)).toBe('urdu');
  });

  test.each(['', '2', '۴۲', '🌙 ؟'])('returns the fallback for "%s"', text => {
    expect(detectScript(text, 'urdu')).toBe('urdu');
    expect(detectScript(text, 'latin')).toBe('latin');
  });
});

describe('splitScriptRuns', () => {
  test('includes adjacent spaces in a Latin run', () => {
    expect(splitScriptRuns('کل WhatsApp پر رسید', 'urdu')).toEqual([
      { script: 'urdu', text: 'کل' },
      { script: 'latin', text: ' WhatsApp ' },
      { script: 'urdu', text: 'پر رسید' },
    ]);
  });

  test('puts digits in a Latin run', () => {
    expect(splitScriptRuns('49 کریڈٹس', 'urdu')[0]).toEqual({
      script: 'latin',
      text: '49 ',
    });
  });

  test('keeps Urdu with punctuation and emoji in one run', () => {
    expect(splitScriptRuns('(خوش آمدید) 🌙!', 'urdu')).toEqual([
      { script: 'urdu', text: '(خوش آمدید) 🌙!' },
    ]);
  });
});

describe('getDirectionMark', () => {
  test.each([
    ['PDF کا خلاصہ', 'urdu', '\u200F'],
    ['شکریہ means thanks', 'latin', '\u200E'],
    ['4 تصاویر', 'urdu', ''],
    ['1,240', 'latin', ''],
  ])(
    'marks "%s" only if its first letter is not %s',
    (text, script, expectedMark) => {
      expect(getDirectionMark(text, script)).toBe(expectedMark);
    },
  );
});

describe('isolateFormula', () => {
  test.each([
    [' 7 - 2 = 5 ', ' \u20667 - 2 = 5\u2069 '],
    [': (2 + 3) × 4 ', ': \u2066(2 + 3) × 4\u2069 '],
    [' -3 + 5 ', ' \u2066-3 + 5\u2069 '],
    [' E = mc² ', ' \u2066E = mc²\u2069 '],
  ])('isolates "%s"', (run, expectedRun) => {
    expect(isolateFormula(run)).toBe(expectedRun);
  });

  test('leaves an unmatched parenthesis outside the isolate', () => {
    expect(isolateFormula(' 2 + 2) ')).toBe(' \u20662 + 2\u2069) ');
  });

  test.each([' FX-20 ', ' 50/30/20 ', ' 4,500 '])(
    'leaves "%s" unchanged',
    run => {
      expect(isolateFormula(run)).toBe(run);
    },
  );
});
