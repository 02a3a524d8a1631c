const { randomUUID } = require('node:crypto');

const { costs } = require('../../server/data/catalog.json');

const ROMAN_URDU_PATTERN = /\b(mujhe|hai|hain|mein|kya|kaise)\b/i;

function selectReplyLanguage({ preferences }, text) {
  if (preferences.replyLanguage !== 'auto') {
    return preferences.replyLanguage;
  }
  if (/\p{Script=Arabic}/u.test(text)) {
    return 'ur';
  }
  return ROMAN_URDU_PATTERN.test(text) ? 'ur-Latn' : 'en';
}

function listMessages(user, conversationId) {
  return user.messages
    .filter(message => message.conversationId === conversationId)
    .sort((first, second) => second.turnNumber - first.turnNumber);
}

function buildMessage(fields) {
  return {
    id: randomUUID(),
    promptId: null,
    attachmentUrl: null,
    audioUrl: null,
    citations: [],
    hidden: false,
    errorCode: null,
    createdAt: new Date(),
    ...fields,
  };
}

/** Builds a user message, in a new turn unless `fields` has a `turnNumber`. */
function buildPrompt(user, fields) {
  const [lastMessage] = listMessages(user, fields.conversationId);
  return buildMessage({
    role: 'user',
    status: 'done',
    turnNumber: (lastMessage?.turnNumber ?? 0) + 1,
    language: selectReplyLanguage(user, fields.text),
    ...fields,
  });
}

function getMessageCost({ kind }) {
  return kind === 'document' || kind === 'photo'
    ? costs.attachmentMessage
    : costs.chatMessage;
}

module.exports = { buildMessage, buildPrompt, getMessageCost, listMessages };
