/**
 * Canned conversations by topic, then by reply language (`en`, `ur` or
 * `ur-Latn`). The Urdu is model-written.
 */
const CONVERSATIONS = {
  budget: require('./topics/budget'),
  freelancing: require('./topics/freelancing'),
  hunza: require('./topics/hunza'),
  leave: require('./topics/leave'),
  inflation: require('./topics/inflation'),
  ghalib: require('./topics/ghalib'),
  lahore: require('./topics/lahore'),
  photo: require('./topics/photo'),
  general: require('./topics/general'),
};

/** Returns the `{ question, title, reply }` whose keywords occur in `question`. */
function findConversation({ question, language, hasPhoto = false }) {
  if (hasPhoto) {
    return CONVERSATIONS.photo[language];
  }
  const topic = Object.values(CONVERSATIONS).find(({ keywordPattern }) =>
    keywordPattern.test(question),
  );
  return (topic ?? CONVERSATIONS.general)[language];
}

module.exports = { CONVERSATIONS, findConversation };
