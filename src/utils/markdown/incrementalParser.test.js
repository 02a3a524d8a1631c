import { SeededRandom } from '../../../bench/support/SeededRandom';
import { CONVERSATIONS } from '../../../dev/providers/content/conversations';
import { generateMarkdown } from '../../../dev/testing/generateMarkdown';
import { lexBlocks } from './blocks';
import { createIncrementalParser } from './incrementalParser';
import * as lexer from './lexer';
import { splitLines } from './lines';
import { closeOpenMarkup } from './openMarkup';

const SEEDS = Array.from({ length: 80 }, (_, index) => index + 1);
const MAX_DELTA_LENGTHS = [8, 30, 120];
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
  '> One\n> Two\n> Three\n> ---\n> End',
  '> One\n> Two\n> | A |\n> |---|\n> | 1 |',
  '> One\n> *Two\n> Three\n> Four*\n> End',
  CONVERSATIONS.budget.en.reply,
  CONVERSATIONS.freelancing.ur.reply,
];

/** Returns the fields of `token` that the components read. */
function describeToken(token) {
  const children = token.tokens ?? token.items;
  const { type, align, checked, depth, href, lang, start } = token;
  return {
    // The text of a tight list item renders like the paragraph of a loose one.
    type: type === 'paragraph' ? 'text' : type,
    attributes: [align, checked, depth, href, lang, start].join(),
    content: children?.map(describeToken) ?? token.text,
    rows:
      token.rows &&
      [token.header, ...token.rows].map(cells => cells.map(describeToken)),
  };
}

/** A paragraph renders the same as one block and as a block per line. */
function describeBlock({ token, ...layout }) {
  if (token.type !== 'paragraph') {
    return { ...layout, token: describeToken(token), source: token.raw.trim() };
  }
  return splitLines(token.tokens).map((tokens, index) => ({
    tokens: tokens.map(describeToken),
    continuesParagraph: index > 0 || layout.continuesParagraph,
  }));
}

function listPrefixes(text, getDeltaLength) {
  const prefixes = [];
  for (let length = 0; length < text.length; length += getDeltaLength()) {
    prefixes.push(text.slice(0, length));
  }
  return [...prefixes, text];
}

function expectBlocksOfWholeLex(blocks, text) {
  const expectedBlocks = lexBlocks(
    closeOpenMarkup(lexer.normalizeMarkdown(text)),
  );

  expect(blocks.flatMap(describeBlock)).toEqual(
    expectedBlocks.flatMap(describeBlock),
  );
}

test.each(DOCUMENTS)(
  'gives the blocks of a whole lex when document %# streams',
  text => {
    const parseText = createIncrementalParser();

    const results = listPrefixes(text, () => 1).map(parseText);

    expectBlocksOfWholeLex(results.at(-1), text);
  },
);

test.each(SEEDS)(
  'gives the blocks of a whole lex after each delta, for seed %i',
  seed => {
    const random = new SeededRandom(seed);
    const maxDeltaLength = random.selectItem(MAX_DELTA_LENGTHS);
    const prefixes = listPrefixes(
      generateMarkdown(random),
      () => 1 + random.generateInteger(maxDeltaLength),
    );
    const parseText = createIncrementalParser();

    prefixes.forEach(text => expectBlocksOfWholeLex(parseText(text), text));
  },
);

test.each([
  ['paragraphs', '', 'یہ ایک لمبے جواب کا ایک حصہ ہے۔\n\n'],
  ['lines', '', 'یہ ایک لمبی نظم کا ایک مصرع ہے\n'],
  ['list items', '', '1. یہ ایک لمبی فہرست کا ایک حصہ ہے۔\n'],
  ['table rows', '| نام | قیمت |\n|---|--:|\n', '| چائے | 120 |\n'],
  ['quoted lines', '', '> یہ ایک لمبی نظم کا ایک مصرع ہے\n'],
  ['quoted couplets', '', '> یہ پہلا مصرع ہے\n> یہ دوسرا مصرع ہے\n>\n'],
  ['lines of code', '\n```python\n', 'print("سلام")\n'],
])('lexes at most two of 200 %s on a delta', (_, opening, lineText) => {
  const lexMarkdown = jest.spyOn(lexer, 'lexMarkdown').mockClear();
  const parseText = createIncrementalParser();

  listPrefixes(opening + lineText.repeat(200), () => 4).forEach(parseText);

  const sourceLengths = lexMarkdown.mock.calls.map(([source]) => source.length);
  expect(sourceLengths.length).toBeGreaterThan(200);
  expect(Math.max(...sourceLengths)).toBeLessThanOrEqual(
    opening.length + 2 * lineText.length,
  );
});

test('starts again when the text is replaced', () => {
  const parseText = createIncrementalParser();
  parseText('Old\n\nText\n\nHere\n');

  expect(parseText('New').map(({ token }) => token.text)).toEqual(['New']);
});
