import { removeDirectionMarks } from './script';

import { convertDigitsToAscii } from './digits';

export const CODE_LENGTH = 6;

const WHOLE_CODE = new RegExp(`(?:\\d[\\s-]?){${CODE_LENGTH}}`);

function extractDigits(text) {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/**
 * Returns the code after the input's text changes from `previousCode` to `inputText`.
 * A pasted code replaces what was typed, and a digit after a full code starts a new one.
 */
export function parseCodeInput(previousCode, inputText) {
  const text = convertDigitsToAscii(removeDirectionMarks(inputText));
  if (text.replace(/\D/g, '').length <= CODE_LENGTH) {
    return extractDigits(text);
  }
  const addedText = text.startsWith(previousCode)
    ? text.slice(previousCode.length)
    : text;
  return extractDigits(addedText.match(WHOLE_CODE)?.[0] ?? addedText);
}
