import { formatPageRanges } from './formatPageRanges';

test('groups consecutive pages into ranges', () => {
  expect(formatPageRanges([2, 5, 6, 7, 9])).toEqual(['2', '5–7', '9']);
});
