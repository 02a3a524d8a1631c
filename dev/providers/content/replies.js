const { findConversation } = require('./conversations');

const QUOTE_INTRODUCTIONS = {
  en: 'The document says:',
  ur: 'دستاویز میں لکھا ہے:',
  'ur-Latn': 'Dastavez mein likha hai:',
};

function splitSentences(text) {
  return text
    .split(/(?<=[^\d][.!?۔؟])\s+|\n{2,}/)
    .map(sentence => sentence.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function extractKeywords(text) {
  return text.toLowerCase().match(/\p{Script=Arabic}{3,}|\w{4,}/gu) ?? [];
}

/** Returns the sentence of `passages` that shares the most words with `question`. */
function findBestQuote(question, passages) {
  const questionKeywords = new Set(extractKeywords(question));
  const quotes = passages.flatMap(passage =>
    splitSentences(passage.text).map(sentence => ({
      passage,
      sentence,
      score: extractKeywords(sentence).filter(keyword =>
        questionKeywords.has(keyword),
      ).length,
    })),
  );
  return quotes.sort((first, second) => second.score - first.score)[0];
}

/**
 * Returns the document's `summary` or a cited quote from its `passages`
 * (`{ citationIndex, text }`), and otherwise the canned reply to `question`.
 */
function buildReply({ question, language, hasPhoto, summary, passages }) {
  const introduction = QUOTE_INTRODUCTIONS[language];
  if (summary) {
    return `${introduction}\n\n${summary}`;
  }
  const quote = findBestQuote(question, passages);
  if (!quote) {
    return findConversation({ question, language, hasPhoto }).reply;
  }
  const { sentence, passage } = quote;
  return `${introduction}\n\n${sentence} [${passage.citationIndex}]`;
}

module.exports = { buildReply, splitSentences };
