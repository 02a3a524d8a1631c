const LANGUAGE_CODES = { English: 'en', Urdu: 'ur', 'Roman Urdu': 'ur-Latn' };
const LANGUAGE_PATTERN = /^Reply language: (English|Urdu|Roman Urdu)/m;
const PASSAGE_PATTERN = /<passage index="(\d+)"[^>]*>(.*?)<\/passage>/gs;
const SUMMARY_PATTERN = /^<summary>\n(.*?)\n<\/summary>/ms;

function getContentParts({ content }) {
  return typeof content === 'string'
    ? [{ type: 'text', text: content }]
    : content;
}

/** Extracts what the canned replies depend on from the server's `messages`. */
function parseChatRequest({ messages }) {
  const instructions =
    messages.find(({ role }) => role === 'system')?.content ?? '';
  const lastParts = getContentParts(messages.at(-1));
  const languageName = instructions.match(LANGUAGE_PATTERN)?.[1] ?? 'English';

  return {
    instructions,
    question: lastParts.map(part => part.text ?? '').join(''),
    language: LANGUAGE_CODES[languageName],
    hasPhoto: messages
      .flatMap(getContentParts)
      .some(({ type }) => type === 'image_url'),
    summary: instructions.match(SUMMARY_PATTERN)?.[1],
    passages: [...instructions.matchAll(PASSAGE_PATTERN)].map(
      ([, citationIndex, text]) => ({
        citationIndex: Number(citationIndex),
        text,
      }),
    ),
  };
}

module.exports = { parseChatRequest };
