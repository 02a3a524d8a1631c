const UNFINISHED_LINK = /\[([^\]\n]*)\]\([^)\n]*$/;
const TRAILING_MARKERS = /[\s*]+$/;

/** Keeps the syntax of half-written bold text and links from flashing on screen. */
export function closeOpenMarkup(text) {
  if (isUnpaired(text, '```')) {
    return text;
  }
  const visibleText = text
    .replace(UNFINISHED_LINK, '$1')
    .replace(TRAILING_MARKERS, '');
  const lastLine = visibleText.slice(visibleText.lastIndexOf('\n') + 1);
  return isUnpaired(lastLine, '**') ? `${visibleText}**` : visibleText;
}

function isUnpaired(text, delimiter) {
  const delimiterCount = text.split(delimiter).length - 1;
  return delimiterCount % 2 === 1;
}
