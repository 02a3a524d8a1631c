import { parseCodeInput } from './signInCode';

test.each([
  ['Urdu digits', '۴۰۸۶۱۵'],
  ['Arabic digits', '٤٠٨٦١٥'],
  ['a space', ' 408 615 '],
  ['a dash', '408-615'],
  ['direction marks', '\u2066408615\u2069'],
  ['a sentence with other numbers', 'For 10 minutes, your code is 408 615.'],
])('reads a code with %s', (_description, inputText) => {
  expect(parseCodeInput('', inputText)).toBe('408615');
});

test('replaces typed digits with a pasted code', () => {
  expect(parseCodeInput('12', '12408615')).toBe('408615');
});

test('starts a new code when a digit follows a full code', () => {
  expect(parseCodeInput('408615', '4086157')).toBe('7');
});

test('ignores a typed letter', () => {
  expect(parseCodeInput('40', '40a')).toBe('40');
});

test('removes a deleted digit', () => {
  expect(parseCodeInput('408615', '40861')).toBe('40861');
});
