import { EMPTY_HEAD, extendHead, prependHead } from './blockHead';
import { buildBlocks } from './blocks';
import { lexMarkdown, normalizeMarkdown } from './lexer';
import { closeOpenMarkup } from './openMarkup';

/**
 * Returns `parseText(text)`, which gives the blocks of a streaming reply. While
 * `text` only grows, it lexes neither the finished blocks nor the head of the
 * open block again, and their tokens keep their identity.
 */
export function createIncrementalParser() {
  let finishedBlocks = [];
  let finishedLength = 0;
  let head = EMPTY_HEAD;
  let completeLines = '';

  const lexTail = (text, rewriteSource = source => source) => {
    const tail = text.slice(finishedLength + head.source.length);
    const source = rewriteSource(head.opening + normalizeMarkdown(tail));
    const tailTokens = lexMarkdown(source);
    const tokens = prependHead(head, tailTokens);
    if (!tokens) {
      head = EMPTY_HEAD;
      return lexTail(text, rewriteSource);
    }
    const blocks = buildBlocks(tokens, finishedBlocks.at(-1));
    return { source, tailTokens, blocks };
  };

  // A block is finished once a complete line starts another. An incomplete line
  // proves nothing: `#` is a heading, but `#1` continues the paragraph.
  const finishLines = () => {
    const { source, tailTokens, blocks } = lexTail(completeLines);
    const lastBlockOffset =
      blocks.length > 0 && findLineOffset(source, blocks.at(-1));
    if (lastBlockOffset) {
      finishedBlocks = finishedBlocks.concat(blocks.slice(0, -1));
      finishedLength +=
        head.source.length + lastBlockOffset - head.opening.length;
      head = EMPTY_HEAD;
    } else if (blocks.length === 1) {
      head = extendHead(head, tailTokens[0], source);
    }
  };

  return function parseText(text) {
    if (!text.startsWith(completeLines)) {
      finishedBlocks = [];
      finishedLength = 0;
      head = EMPTY_HEAD;
      completeLines = '';
    }
    const completeLength = text.lastIndexOf('\n') + 1;
    if (completeLength > completeLines.length) {
      completeLines = text.slice(0, completeLength);
      finishLines();
    }
    return finishedBlocks.concat(lexTail(text, closeOpenMarkup).blocks);
  };
}

/** Returns the offset of the line that starts `lastBlock`, or 0 if marked altered its text. */
function findLineOffset(source, lastBlock) {
  const blockOffset = source.lastIndexOf(lastBlock.token.raw.trim());
  return blockOffset > 0 ? source.lastIndexOf('\n', blockOffset) + 1 : 0;
}
