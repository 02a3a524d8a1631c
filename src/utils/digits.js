const ARABIC_SCRIPT_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Both Arabic-script digit ranges start at a multiple of 16. */
export function convertDigitsToAscii(text) {
  return text.replace(ARABIC_SCRIPT_DIGIT, digit => digit.charCodeAt(0) % 16);
}
