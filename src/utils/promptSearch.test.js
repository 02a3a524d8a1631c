import { createPromptSearch } from './promptSearch';

const leaveRequest = { title: 'چھٹی کی درخواست', body: 'درخواست لکھیں۔' };
const reminder = { title: 'Payment reminder', body: 'Ask about the invoice.' };
const invoice = { title: 'Invoice', body: 'List the items and prices.' };
const searchPrompts = createPromptSearch([leaveRequest, reminder, invoice]);

test('finds an Urdu title typed on an Arabic keyboard', () => {
  expect(searchPrompts('چهٹي كي')).toEqual([leaveRequest]);
});

test('tolerates a typing error', () => {
  expect(searchPrompts('remindar')).toEqual([reminder]);
});

test('ranks a title match above a body match', () => {
  expect(searchPrompts('invoice')).toEqual([invoice, reminder]);
});

test('returns every prompt for a blank query', () => {
  expect(searchPrompts('  ')).toHaveLength(3);
});
