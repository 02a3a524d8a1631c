import { convertToPlainText } from './plainText';

test.each([
  [
    'emphasis',
    '## Plan\n\n**Save** *first* &amp; `wait`',
    'Plan\n\nSave first & wait',
  ],
  [
    'a link',
    '[NADRA](https://example.com/id)',
    'NADRA (https://example.com/id)',
  ],
  ['bold text after code', 'Run `ls` and **wait**', 'Run ls and wait'],
  ['a bare address', 'See https://example.com', 'See https://example.com'],
  [
    'nested lists',
    '1. Tea\n   - Milk\n1. Sugar',
    '1. Tea\n   • Milk\n2. Sugar',
  ],
  ['a table', '| A | B |\n|---|---|\n| 1 | 2 |', 'A\tB\n1\t2'],
  ['code', '```js\nif (a &amp;&amp; b) {}\n```', 'if (a &amp;&amp; b) {}'],
])('converts %s', (_, markdown, expectedText) => {
  expect(convertToPlainText(markdown)).toBe(expectedText);
});
