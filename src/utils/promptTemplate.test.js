import { fillTemplate, listVariableNames } from './promptTemplate';

test('lists a repeated variable once, whatever its case', () => {
  expect(listVariableNames('[City] is in [province]. Visit [ city ].')).toEqual(
    ['city', 'province'],
  );
});

test('lists Urdu variables', () => {
  expect(listVariableNames('[نام] کو [تاریخ] پر بلائیں')).toEqual([
    'نام',
    'تاریخ',
  ]);
});

test.each([
  'items[0]',
  '- [ ] milk',
  '[docs](https://example.com)',
  'an [unclosed bracket',
])('finds no variable in %j', body => {
  expect(listVariableNames(body)).toEqual([]);
});

test('inserts a value as plain text', () => {
  const values = new Map([
    ['price', '$& [item]'],
    ['item', 'tea'],
  ]);

  expect(fillTemplate('[price] for [item]', values)).toBe('$& [item] for tea');
});

test('keeps the brackets of a variable that was left blank', () => {
  expect(fillTemplate('Dear [Name],', new Map([['name', ' ']]))).toBe(
    'Dear [Name],',
  );
});
