/** Without the line above it, such a line could start code, a list, HTML or a formula. */
const AMBIGUOUS_LINE_START = /^(?:[^\S\n]|[\d<$\\+-]|\*(?!\S))/m;
const UNMATCHED_DELIMITER = /[*_~`[<$]/;

/** Splits marked's inline `tokens` at their line breaks. */
export function splitLines(tokens) {
  const lines = [[]];
  for (const token of tokens) {
    if (token.type === 'br') {
      lines.push([]);
    } else {
      lines.at(-1).push(token);
    }
  }
  return lines;
}

export function getSource(tokens) {
  return tokens.map(({ raw }) => raw).join('');
}

/** Returns false if lexing the lines of `paragraph` separately could give other tokens. */
export function canSplitParagraph({ raw, tokens }) {
  return !AMBIGUOUS_LINE_START.test(raw) && !tokens.some(canOpenMarkup);
}

/** Returns one paragraph token per line, or just `paragraph` if it cannot be split. */
export function splitParagraph(paragraph) {
  if (!canSplitParagraph(paragraph)) {
    return [paragraph];
  }
  return splitLines(paragraph.tokens).map(tokens => {
    const raw = getSource(tokens);
    return { ...paragraph, raw, text: raw, tokens };
  });
}

function canOpenMarkup({ type, raw }) {
  return type === 'text'
    ? UNMATCHED_DELIMITER.test(raw)
    : type === 'escape' || type === 'html';
}
