import { weakMapMemoize } from '@reduxjs/toolkit';
import { countWords, selectMajorityScript } from '../script';
import { decodeEntities } from './entities';
import { lexMarkdown, normalizeMarkdown } from './lexer';

const LINE_BREAK_TAG = /^<br\s*\/?>$/i;

/** Returns the script of most words in `tokens`, ignoring code, or else `fallback`. */
export function detectProseScript(tokens, fallback) {
  return selectMajorityScript(countProseWords(tokens), fallback);
}

/** Memoized, so that a delta counts only the words of the tokens that it has lexed. */
const countTokenWords = weakMapMemoize(token => {
  const children = getChildTokens(token);
  return children ? countProseWords(children) : countWords(token.text ?? '');
});

function countProseWords(tokens) {
  const totals = { urduWordCount: 0, latinWordCount: 0 };
  for (const token of tokens) {
    if (token.type !== 'code' && token.type !== 'codespan') {
      const { urduWordCount, latinWordCount } = countTokenWords(token);
      totals.urduWordCount += urduWordCount;
      totals.latinWordCount += latinWordCount;
    }
  }
  return totals;
}

function getChildTokens(token) {
  return token.type === 'table'
    ? [token.header, ...token.rows].flat()
    : token.items ?? token.tokens;
}

/** Returns the displayed text of an inline token without children. */
export function getLeafText(token) {
  if (token.type === 'br' || LINE_BREAK_TAG.test(token.raw)) {
    return '\n';
  }
  if (token.type === 'checkbox') {
    return '';
  }
  return token.type === 'text'
    ? decodeEntities(token.text)
    : token.text ?? token.raw;
}

/** Returns `markdown` as it reads on screen, for the clipboard and other apps. */
export function convertToPlainText(markdown) {
  return formatBlocks(lexMarkdown(normalizeMarkdown(markdown)), '\n\n');
}

export function formatInlineTokens(tokens) {
  return tokens.map(formatInlineToken).join('');
}

function formatInlineToken(token) {
  if (!token.tokens) {
    return getLeafText(token);
  }
  const text = formatInlineTokens(token.tokens);
  const hasHiddenTarget = token.href && !token.href.endsWith(text);
  return hasHiddenTarget ? `${text} (${token.href})` : text;
}

function formatBlocks(tokens, separator) {
  return tokens.map(formatBlock).filter(Boolean).join(separator);
}

function formatBlock(token) {
  switch (token.type) {
    case 'space':
    case 'hr':
      return '';
    case 'blockquote':
      return formatBlocks(token.tokens, '\n\n');
    case 'list':
      return token.items
        .map((item, index) =>
          formatListItem(item, token.ordered ? `${token.start + index}.` : '•'),
        )
        .join('\n');
    case 'table':
      return [token.header, ...token.rows]
        .map(cells => cells.map(formatInlineToken).join('\t'))
        .join('\n');
    default:
      return formatInlineToken(token);
  }
}

function formatListItem(item, marker) {
  const text = formatBlocks(item.tokens, '\n');
  return `${marker} ${text.replace(/\n/g, '\n   ')}`;
}
