import { lexBlocks } from './blocks';
import { normalizeMarkdown } from './lexer';

const UNFINISHED_LINK = /\[([^\]\n]*)\]\([^)\n]*$/;
const TRAILING_MARKERS = /[\s*]+$/;

/**
 * Returns `parseText(text, isStreaming)`, which gives `{ finishedBlocks, openBlocks }`.
 * While `text` only grows, it lexes just the text after the finished blocks, and
 * `finishedBlocks` keeps its identity until another block is finished.
 */
export function createIncrementalParser() {
  let finishedBlocks = [];
  let finishedLength = 0;
  let completeLines = '';

  // A block is finished once a complete line starts another. An incomplete line
  // proves nothing: `#` is a heading, but `#1` continues the paragraph.
  const finishBlocks = () => {
    const source = normalizeMarkdown(completeLines.slice(finishedLength));
    const blocks = lexBlocks(source, finishedBlocks.at(-1));
    const lastBlockOffset =
      blocks.length > 1 && findLineOffset(source, blocks.at(-1));
    if (lastBlockOffset) {
      finishedBlocks = [...finishedBlocks, ...blocks.slice(0, -1)];
      finishedLength += lastBlockOffset;
    }
  };

  return function parseText(text, isStreaming) {
    if (!text.startsWith(completeLines)) {
      finishedBlocks = [];
      finishedLength = 0;
      completeLines = '';
    }
    const completeLength = text.lastIndexOf('\n') + 1;
    if (completeLength > completeLines.length) {
      completeLines = text.slice(0, completeLength);
      finishBlocks();
    }
    const openText = normalizeMarkdown(text.slice(finishedLength));
    const openBlocks = lexBlocks(
      isStreaming ? closeOpenMarkup(openText) : openText,
      finishedBlocks.at(-1),
    );
    return { finishedBlocks, openBlocks };
  };
}

/** Returns the offset of the line that starts `lastBlock`, or 0 if marked altered its text. */
function findLineOffset(source, lastBlock) {
  const blockOffset = source.lastIndexOf(lastBlock.token.raw.trim());
  return blockOffset > 0 ? source.lastIndexOf('\n', blockOffset) + 1 : 0;
}

/** Keeps the syntax of half-written bold text and links from flashing on screen. */
function closeOpenMarkup(text) {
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
