import { calculateSpeechCost } from './speechCost';

test.each([
  [0, 1],
  [200, 1],
  [201, 2],
  [2000, 10],
])('%d characters cost %d', (characterCount, expected) => {
  const costs = { speechUnit: 1, speechUnitCharacters: 200 };

  expect(calculateSpeechCost(characterCount, costs)).toBe(expected);
});
