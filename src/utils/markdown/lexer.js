import { Marked } from 'marked';
import { convertDigitsToAscii } from '../digits';
import { MARKDOWN_EXTENSIONS } from './extensions';

const LIST_MARKER = /^( *)([0-9۰-۹٠-٩]{1,3})[.۔](?= )/gm;

const marked = new Marked({
  breaks: true,
  extensions: MARKDOWN_EXTENSIONS,
  // A link definition would change blocks that are already finished, so it stays text.
  tokenizer: { def: () => undefined },
});

/** Returns marked's block tokens for `source`, which must be normalized. */
export function lexMarkdown(source) {
  return marked.lexer(source);
}

/**
 * Rewrites what marked would misread: line endings, and Urdu list markers such
 * as `۱۔`. The length does not change, so offsets also apply to `text`.
 */
export function normalizeMarkdown(text) {
  return text
    .replace(/\r/g, ' ')
    .replace(
      LIST_MARKER,
      (marker, indent, digits) => `${indent}${convertDigitsToAscii(digits)}.`,
    );
}
