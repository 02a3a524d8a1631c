import Fuse from 'fuse.js';

/** Letters that an Arabic keyboard types in place of Urdu's. */
const KEYBOARD_VARIANTS = { ي: 'ی', ى: 'ی', ك: 'ک', ه: 'ہ', ھ: 'ہ', ة: 'ہ' };
const KEYBOARD_VARIANT = new RegExp(
  `[${Object.keys(KEYBOARD_VARIANTS).join('')}]`,
  'g',
);
const DIACRITIC_OR_DIRECTION_MARK = /[\u064B-\u065F\u0670]|[\u200E\u200F]/g;

function normalizeText(text) {
  return text
    .replace(DIACRITIC_OR_DIRECTION_MARK, '')
    .replace(KEYBOARD_VARIANT, letter => KEYBOARD_VARIANTS[letter]);
}

/** Indexes `prompts`. The returned function lists the matches of a query, best first. */
export function createPromptSearch(prompts) {
  const fuse = new Fuse(prompts, {
    keys: [
      { name: 'title', weight: 3, getFn: ({ title }) => normalizeText(title) },
      { name: 'body', getFn: ({ body }) => normalizeText(body) },
    ],
    ignoreLocation: true,
    threshold: 0.2,
  });

  return query => {
    const pattern = normalizeText(query).trim();
    return pattern ? fuse.search(pattern).map(({ item }) => item) : prompts;
  };
}
