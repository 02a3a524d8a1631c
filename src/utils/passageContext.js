const CONTEXT_CHARACTERS = 120;

/** Returns the whole words on either side of `passage`, with an ellipsis where the page continues. */
export function findPassageContext(pageText, passage) {
  const startIndex = pageText.indexOf(passage);
  if (startIndex === -1) {
    return { textBefore: '', textAfter: '' };
  }
  const textBefore = pageText.slice(0, startIndex).trimStart();
  const textAfter = pageText.slice(startIndex + passage.length).trimEnd();

  return {
    textBefore:
      textBefore.length > CONTEXT_CHARACTERS
        ? textBefore.slice(-CONTEXT_CHARACTERS).replace(/^\S*\s*/, '… ')
        : textBefore,
    textAfter:
      textAfter.length > CONTEXT_CHARACTERS
        ? textAfter.slice(0, CONTEXT_CHARACTERS).replace(/\s*\S*$/, ' …')
        : textAfter,
  };
}
