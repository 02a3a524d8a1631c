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

/**
 * Returns one paragraph token per line of `paragraph`, or just `paragraph` if
 * lexing its lines separately could give other tokens.
 */
export function splitParagraph(paragraph) {
  if (
    AMBIGUOUS_LINE_START.test(paragraph.raw) ||
    paragraph.tokens.some(canOpenMarkup)
  ) {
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
