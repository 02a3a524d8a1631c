import { canSplitParagraph, getSource, splitLines } from './lines';

/**
 * @typedef {object} BlockHead The leading lines of an open table, code block or
 *   quote. They are lexed once; a delta lexes only the tail that follows them.
 * @property {string} source The text of those lines.
 * @property {string} opening The lines that must precede the tail for it to be
 *   lexed as the same kind of block, such as a table's header.
 * @property {object} [token] The marked token of `source`.
 */

/** @type {BlockHead} */
export const EMPTY_HEAD = { source: '', opening: '' };

const FENCE = /^ {0,3}(?:```|~~~)/;
const QUOTED_TEXT = /^> ?\S/;
/** Its closing delimiter can turn several earlier paragraphs into one formula. */
const QUOTED_FORMULA = /^[> ]*(?:\$\$|\\\[)/m;

/** How the token of each block type is split before its last line, and joined again. */
const SPLIT_RULES = {
  table: {
    openingLineCount: 2,
    canSplit: () => true,
    dropLastLine: table => ({ ...table, rows: table.rows.slice(0, -1) }),
    joinTokens: (head, tail) => ({
      ...tail,
      rows: head.rows.concat(tail.rows),
    }),
  },
  code: {
    openingLineCount: 1,
    canSplit: (code, lines) =>
      FENCE.test(lines[0]) && !FENCE.test(lines.at(-1)),
    dropLastLine: code => ({
      ...code,
      text: code.text.slice(0, code.text.lastIndexOf('\n') + 1),
    }),
    joinTokens: (head, tail) => ({ ...tail, text: head.text + tail.text }),
  },
  blockquote: {
    openingLineCount: 0,
    canSplit: (quote, lines) =>
      QUOTED_TEXT.test(lines.at(-1)) &&
      !QUOTED_FORMULA.test(quote.raw) &&
      hasIndependentLastLine(quote.tokens.at(-1)),
    dropLastLine: dropLastQuoteLine,
    joinTokens: joinQuotes,
  },
};

/**
 * Moves all but the last line of a tail into `head`, if that is safe. `source`
 * is `head.opening` and the tail's complete lines; `token` is its only block.
 * @returns {BlockHead}
 */
export function extendHead(head, token, source) {
  const rule = SPLIT_RULES[token.type];
  const lines = source.match(/[^\n]*\n/g);
  const canSplit =
    rule !== undefined &&
    lines.length > rule.openingLineCount + 1 &&
    lines.at(-1).trim() !== '' &&
    rule.canSplit(token, lines);
  if (!canSplit) {
    return head;
  }
  const addedToken = rule.dropLastLine(token);
  const addedSource = lines.slice(0, -1).join('').slice(head.opening.length);
  return {
    source: head.source + addedSource,
    opening: lines.slice(0, rule.openingLineCount).join(''),
    token: head.token ? rule.joinTokens(head.token, addedToken) : addedToken,
  };
}

/**
 * Joins `head` to the first of `tailTokens`. Returns undefined if the tail has
 * changed the meaning of the head, which must then be lexed again.
 */
export function prependHead(head, tailTokens) {
  if (head === EMPTY_HEAD) {
    return tailTokens;
  }
  const [tail, ...laterTokens] = tailTokens;
  const token = SPLIT_RULES[head.token.type].joinTokens(head.token, tail);
  const raw = head.source + tail.raw.slice(head.opening.length);
  return token && [{ ...token, raw }, ...laterTokens];
}

function hasIndependentLastLine(token) {
  if (token?.type !== 'paragraph') {
    return false;
  }
  const lastLine = getSource(splitLines(token.tokens).at(-1));
  return (
    !token.raw.includes('\n') ||
    (canSplitParagraph(token) && !lastLine.includes('\n'))
  );
}

function dropLastQuoteLine(quote) {
  const { tokens } = quote.tokens.at(-1);
  const lineStartIndex = tokens.findLastIndex(({ type }) => type === 'br') + 1;
  return {
    ...quote,
    tokens: [
      ...quote.tokens.slice(0, -1),
      { type: 'paragraph', tokens: tokens.slice(0, lineStartIndex) },
    ],
  };
}

function joinQuotes(head, tail) {
  const [paragraph, ...laterTokens] = tail.tokens;
  // An underline makes the paragraph a heading, and a delimiter row a table.
  if (paragraph?.type !== 'paragraph') {
    return undefined;
  }
  const tokens = head.tokens.at(-1).tokens.concat(paragraph.tokens);
  return {
    ...tail,
    tokens: head.tokens
      .slice(0, -1)
      .concat({ ...paragraph, tokens }, laterTokens),
  };
}
