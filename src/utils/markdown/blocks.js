import { lexMarkdown, normalizeMarkdown } from './lexer';
import { splitParagraph } from './lines';
import { detectProseScript } from './plainText';

/**
 * @typedef {object} Block
 * @property {object} token A marked block token. Each top-level list item and
 *   paragraph line is a block, so that a delta does not lex the earlier ones again.
 * @property {'urdu' | 'latin'} script For a list item, that of most items so far.
 * @property {number} [itemNumber] Set for the items of an ordered list.
 * @property {number} [urduItemLead] Urdu items minus Latin items so far.
 * @property {boolean} [continuesList]
 * @property {boolean} [continuesParagraph]
 * @property {boolean} [hasNextLine] No blank line follows this paragraph line.
 */

/** @returns {Block[]} */
export function lexBlocks(text) {
  return buildBlocks(lexMarkdown(normalizeMarkdown(text)));
}

/**
 * Converts marked's block `tokens`. `previousBlock` is the block before them,
 * whose list or paragraph the first block may continue.
 * @returns {Block[]}
 */
export function buildBlocks(tokens, previousBlock) {
  const blocks = [];
  const getLastBlock = () => blocks.at(-1) ?? previousBlock;

  for (const token of tokens) {
    if (token.type === 'list') {
      token.items.forEach(item =>
        blocks.push(buildListItemBlock(item, token, getLastBlock())),
      );
    } else if (token.type === 'paragraph') {
      blocks.push(...buildLineBlocks(token, getLastBlock()));
    } else if (token.type !== 'space') {
      blocks.push({ token, script: detectBlockScript(token, getLastBlock()) });
    }
  }
  return blocks;
}

/** Gives all items of a list the script of its last item. */
export function resolveListScripts(blocks) {
  const resolvedBlocks = blocks.slice();
  for (let index = blocks.length - 1; index > 0; index -= 1) {
    const { continuesList, script } = resolvedBlocks[index];
    if (continuesList && blocks[index - 1].script !== script) {
      resolvedBlocks[index - 1] = { ...blocks[index - 1], script };
    }
  }
  return resolvedBlocks;
}

function detectBlockScript(token, previousBlock) {
  return detectProseScript([token], previousBlock?.script);
}

function buildLineBlocks(paragraph, previousBlock) {
  const paragraphScript = detectBlockScript(paragraph, previousBlock);
  return splitParagraph(paragraph).map((line, index, lines) => ({
    token: line,
    script: detectProseScript([line], paragraphScript),
    continuesParagraph: index > 0 || Boolean(previousBlock?.hasNextLine),
    hasNextLine: index < lines.length - 1,
  }));
}

function buildListItemBlock(item, list, previousBlock) {
  const continuesList =
    previousBlock?.token.type === 'list_item' &&
    (previousBlock.itemNumber !== undefined) === list.ordered;
  const previousItem = continuesList
    ? previousBlock
    : { itemNumber: list.start - 1, urduItemLead: 0 };
  const isUrdu = detectBlockScript(item, previousBlock) === 'urdu';
  const urduItemLead = previousItem.urduItemLead + (isUrdu ? 1 : -1);

  return {
    token: item,
    script: urduItemLead >= 0 ? 'urdu' : 'latin',
    itemNumber: list.ordered ? previousItem.itemNumber + 1 : undefined,
    urduItemLead,
    continuesList,
  };
}
