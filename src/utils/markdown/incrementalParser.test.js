import { CONVERSATIONS } from '../../../dev/providers/content/conversations';
import { lexBlocks } from './blocks';
import { createIncrementalParser } from './incrementalParser';
import * as lexer from './lexer';

const DOCUMENTS = [
  'Intro\n#1 is not a heading\n\n# Heading\ntext',
  'Title\n---\nText\n\n---\n\nEnd',
  '1. One\n1. Two\n\n   More\n\n1. Three\n   - Nested\n   - Nested\n\nEnd',
  '- Same\n- Same\n- Same\n\n1. Same\n2. Same',
  'Before\n| A | B |\n|---|--:|\n| 1 | 2 |\n\nAfter',
  'Run:\n```sh\necho one\n\n# comment\n\n- two\n```\nDone',
  '> Quote\n> more\n\n> Another\n\nEnd',
  'Solve:\n\n$$\nx^2\n- 4\n$$\n\nDone',
  'Solve:\n\\[\nx^2\n- 4\n\\]\nDone',
  '۱۔ پہلا\n۲۔ دوسرا\n۳۔ تیسرا',
  'One\r\n\r\nTwo\r\n\r\nThree',
  'One\n**Two**\nThree\n\nFour\nFive',
  '*One\nTwo\nThree\nFour*\n\nEnd',
  'In the year\n1947. It was\nAugust\n\nEnd',
  'One\n    Indented\nThree\n\nEnd',
  CONVERSATIONS.budget.en.reply,
  CONVERSATIONS.freelancing.ur.reply,
];

const describeBlock = ({ token, ...layout }) => ({
  type: token.type,
  source: token.raw.trim(),
  ...layout,
  // Only the parser reads it. A table's header streams as a line of text at first.
  hasNextLine: undefined,
});

function streamText(text, deltaLength) {
  const parseText = createIncrementalParser();
  for (let length = 0; length < text.length; length += deltaLength) {
    parseText(text.slice(0, length), true);
  }
  const { finishedBlocks, openBlocks } = parseText(text, false);
  return [...finishedBlocks, ...openBlocks];
}

test.each(DOCUMENTS)(
  'gives the blocks of a whole parse when document %# streams',
  text => {
    const expectedBlocks = lexBlocks(lexer.normalizeMarkdown(text));

    expect(streamText(text, 1).map(describeBlock)).toEqual(
      expectedBlocks.map(describeBlock),
    );
  },
);

test.each([
  ['paragraphs', 'یہ ایک لمبے جواب کا ایک حصہ ہے۔\n\n'],
  ['lines', 'یہ ایک لمبی نظم کا ایک مصرع ہے\n'],
  ['list items', '1. یہ ایک لمبی فہرست کا ایک حصہ ہے۔\n'],
])('lexes at most two of 200 %s on a delta', (_, blockText) => {
  const lexMarkdown = jest.spyOn(lexer, 'lexMarkdown').mockClear();

  streamText(blockText.repeat(200), 4);

  const sourceLengths = lexMarkdown.mock.calls.map(([source]) => source.length);
  expect(sourceLengths.length).toBeGreaterThan(200);
  expect(Math.max(...sourceLengths)).toBeLessThanOrEqual(2 * blockText.length);
});

test('starts again when the text is replaced', () => {
  const parseText = createIncrementalParser();
  parseText('Old\n\nText\n\nHere\n', true);

  const { finishedBlocks, openBlocks } = parseText('New', false);

  expect(
    [...finishedBlocks, ...openBlocks].map(({ token }) => token.text),
  ).toEqual(['New']);
});
