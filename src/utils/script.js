/** @typedef {'latin' | 'urdu'} Script */

const ARABIC_BLOCKS =
  '\\u0600-\\u06FF\\u0750-\\u077F\\uFB50-\\uFDFF\\uFE70-\\uFEFC';
const URDU_LETTERS =
  '\\u0620-\\u064A\\u066E-\\u06D5\\u0750-\\u077F\\uFB50-\\uFDFB\\uFE70-\\uFEFC';
const LATIN_LETTERS = 'A-Za-z\\u00C0-\\u00D6\\u00D8-\\u00F6\\u00F8-\\u024F';

const URDU_LETTER = new RegExp(`[${URDU_LETTERS}]`);
const LATIN_LETTER = new RegExp(`[${LATIN_LETTERS}]`);
const ANY_LETTER = new RegExp(`[${URDU_LETTERS}${LATIN_LETTERS}]`);
const LATIN_LETTER_OR_DIGIT = new RegExp(`[${LATIN_LETTERS}0-9]`);
const ARABIC_SEGMENT = new RegExp(`([${ARABIC_BLOCKS}]+)`);
const CODE_OR_URL = /```[^]*?```|`[^`\n]*`|(?:https?:\/\/|www\.)\S+/g;

const FORMULA_OPERATOR = /[\d)] ?(?:[-+−×÷*^]|\/ ) ?[\d(]|[=<>≤≥≠≈]/;
const FORMULA_EXTENT = /[-−]?[\w√π](?:.*[\wπ%²³°])?/;
const PARENTHESIZED_FORMULA_EXTENT = /[-−]?[\w√π(](?:.*[\wπ%²³°)])?/;

const LTR_ISOLATE = '\u2066';
const POP_ISOLATE = '\u2069';
const DIRECTION_MARKS = { latin: '\u200E', urdu: '\u200F' };

export function containsUrdu(text) {
  return URDU_LETTER.test(text);
}

/**
 * Returns the script of most words in `text`, ignoring code and URLs. A tie is
 * Urdu, because Urdu sentences borrow English words and the reverse is rare.
 *
 * @param {Script} fallback The result when `text` has no words.
 * @returns {Script}
 */
export function detectScript(text, fallback) {
  return selectMajorityScript(countWords(text), fallback);
}

export function countWords(text) {
  const words = text.replace(CODE_OR_URL, ' ').split(/\s+/);
  return {
    urduWordCount: words.filter(containsUrdu).length,
    latinWordCount: words.filter(word => LATIN_LETTER.test(word)).length,
  };
}

export function selectMajorityScript(
  { urduWordCount, latinWordCount },
  fallback = 'latin',
) {
  if (urduWordCount + latinWordCount === 0) {
    return fallback;
  }
  return urduWordCount >= latinWordCount ? 'urdu' : 'latin';
}

/** @param {Script} script */
export function getScriptDirection(script) {
  return script === 'urdu' ? 'rtl' : 'ltr';
}

/** Keeps an address, file name, ratio or signed amount left-to-right inside Urdu text. */
export function isolateLtr(text) {
  return `${LTR_ISOLATE}${text}${POP_ISOLATE}`;
}

/**
 * Android takes a paragraph's direction from its first letter. Returns the mark
 * that gives `paragraph` the direction of `script`, or '' if it needs none.
 */
export function getDirectionMark(paragraph, script) {
  const [firstLetter = ''] = paragraph.match(ANY_LETTER) ?? [];
  const impliedScript = containsUrdu(firstLetter) ? 'urdu' : 'latin';
  return impliedScript === script ? '' : DIRECTION_MARKS[script];
}

/** Isolates the formula in a Latin run of Urdu text, which would otherwise read `5 = 2 - 7`. */
export function isolateFormula(latinRun) {
  if (!FORMULA_OPERATOR.test(latinRun) || latinRun.includes(LTR_ISOLATE)) {
    return latinRun;
  }
  // An unmatched parenthesis belongs to the surrounding Urdu sentence.
  const hasMatchedParentheses =
    latinRun.split('(').length === latinRun.split(')').length;
  return latinRun.replace(
    hasMatchedParentheses ? PARENTHESIZED_FORMULA_EXTENT : FORMULA_EXTENT,
    isolateLtr,
  );
}

function getSegmentScript(segment, neutralScript) {
  if (ARABIC_SEGMENT.test(segment)) {
    return 'urdu';
  }
  return LATIN_LETTER_OR_DIGIT.test(segment) ? 'latin' : neutralScript;
}

/**
 * Splits `text` into runs that each need one font. A Latin run includes its
 * adjacent spaces, because Nastaliq's space is too narrow beside Latin letters.
 *
 * @param {Script} paragraphScript The script of leading punctuation and spaces.
 * @returns {{ script: Script, text: string }[]}
 */
export function splitScriptRuns(text, paragraphScript) {
  const runs = [];
  for (const segment of text.split(ARABIC_SEGMENT).filter(Boolean)) {
    const lastRun = runs[runs.length - 1];
    const script = getSegmentScript(
      segment,
      lastRun?.script ?? paragraphScript,
    );
    if (lastRun?.script === script) {
      lastRun.text += segment;
    } else {
      runs.push({ script, text: segment });
    }
  }
  return runs;
}

/** Text that is copied from a right-to-left message often includes invisible marks. */
export function removeDirectionMarks(text) {
  return text.replace(/[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g, '');
}
