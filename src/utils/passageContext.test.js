import { findPassageContext } from './passageContext';

test('returns the whole text around a passage on a short page', () => {
  expect(findPassageContext('Before. Passage. After.', 'Passage.')).toEqual({
    textBefore: 'Before. ',
    textAfter: ' After.',
  });
});

test('shortens long context at word boundaries', () => {
  const filler = 'agreement '.repeat(40);

  const { textBefore, textAfter } = findPassageContext(
    `${filler}so Passage. ${filler}`,
    'Passage.',
  );

  expect(textBefore).toMatch(/^… (agreement ){11}so $/);
  expect(textAfter).toMatch(/^( agreement){11} …$/);
});

test('returns no context when the page lacks the passage', () => {
  expect(findPassageContext('', 'Passage.')).toEqual({
    textBefore: '',
    textAfter: '',
  });
});
