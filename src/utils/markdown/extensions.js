import { convertDigitsToAscii } from '../digits';

const DISPLAY_MATH = /^ {0,3}(?:\$\$([^$]+)\$\$|\\\[([\s\S]+?)\\\]) *(?:\n|$)/;
// Like a code fence, a delimiter on its own line holds the rest of the text until it is closed.
const UNCLOSED_DISPLAY_MATH = /^ {0,3}(?:\$\$|\\\[) *(\n[^$]*)\$?$/;
const DISPLAY_MATH_LINE = /\n {0,3}(?:\$\$|\\\[) *\n/;
const DELIMITED_MATH = /^(?:\$\$([^$]+)\$\$|\\\((.+?)\\\)|\\\[([\s\S]+?)\\\])/;
// Pandoc's rule: no space inside either `$`, and no digit after the closing one.
const DOLLAR_MATH = /^\$([^\s$](?:[^$\n]*[^\s$])?)\$(?!\d)/;
const PRICE_WITHOUT_LATEX = /^\d[^\\^_{}=]*$/;
const CITATION = /^\[[0-9۰-۹٠-٩](?:[,،] ?[0-9۰-۹٠-٩])*\](?!\()/;

const getCapturedText = match => match.slice(1).find(Boolean).trim();

/** LaTeX on its own lines becomes a code block. */
const displayMath = {
  name: 'displayMath',
  level: 'block',
  start: source => source.search(DISPLAY_MATH_LINE),
  tokenizer: source => {
    const match =
      DISPLAY_MATH.exec(source) ?? UNCLOSED_DISPLAY_MATH.exec(source);
    return match
      ? {
          type: 'code',
          raw: match[0],
          lang: 'latex',
          text: getCapturedText(match),
        }
      : undefined;
  },
};

/** LaTeX within a line becomes inline code. Prices such as `$5 and $10` stay text. */
const inlineMath = {
  name: 'inlineMath',
  level: 'inline',
  start: source => source.indexOf('$'),
  tokenizer: source => {
    const match = DELIMITED_MATH.exec(source) ?? matchDollarMath(source);
    return match
      ? { type: 'codespan', raw: match[0], text: getCapturedText(match) }
      : undefined;
  },
};

function matchDollarMath(source) {
  const match = DOLLAR_MATH.exec(source);
  return match && !PRICE_WITHOUT_LATEX.test(match[1]) ? match : null;
}

/** `[2]` and `[1, 3]` refer to the reply's citations by their `citationIndex`. */
const citation = {
  name: 'citation',
  level: 'inline',
  tokenizer: source => {
    const match = CITATION.exec(source);
    return match
      ? {
          type: 'citation',
          raw: match[0],
          citationIndexes: convertDigitsToAscii(match[0])
            .match(/\d/g)
            .map(Number),
        }
      : undefined;
  },
};

export const MARKDOWN_EXTENSIONS = [displayMath, inlineMath, citation];
