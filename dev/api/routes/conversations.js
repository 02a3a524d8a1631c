const { randomUUID } = require('node:crypto');
const { Router } = require('express');

const { findById, removeById } = require('../http');
const { getMessageCost, listMessages } = require('../messages');
const { buildPage } = require('../pagination');

const PREVIEW_LENGTH = 120;

function buildConversation(user, conversation) {
  const lastMessage = listMessages(user, conversation.id).find(
    ({ text }) => text,
  );
  const preview = (lastMessage?.text ?? '')
    .replace(/[*`>|]/g, '')
    .replace(/\s+/g, ' ')
    .slice(0, PREVIEW_LENGTH);
  return { ...conversation, preview, isTitlePending: false };
}

function buildConversationDetail(user, conversation) {
  const { documentId } = conversation;
  return {
    ...buildConversation(user, conversation),
    documentName: documentId && findById(user.documents, documentId).fileName,
    nextMessageCost: getMessageCost(conversation),
  };
}

function isListed(user, conversation, searchText = '') {
  const texts = listMessages(user, conversation.id).map(({ text }) => text);
  const isMatch = text => text.toLowerCase().includes(searchText.toLowerCase());
  return texts.length > 0 && [conversation.title, ...texts].some(isMatch);
}

function createConversationRouter() {
  const router = Router();

  router.get('/conversations', ({ user, query }, response) => {
    const conversations = user.conversations
      .filter(conversation => isListed(user, conversation, query.query))
      .sort(
        (first, second) =>
          second.isPinned - first.isPinned ||
          second.updatedAt - first.updatedAt,
      )
      .map(conversation => buildConversation(user, conversation));
    response.json(buildPage(conversations, ['isPinned', 'updatedAt'], query));
  });

  router.post('/conversations', ({ user, body }, response) => {
    const { id = randomUUID(), documentId = null } = body;
    if (!user.conversations.some(conversation => conversation.id === id)) {
      user.conversations.unshift({
        id,
        userId: user.id,
        documentId,
        title: documentId ? findById(user.documents, documentId).fileName : '',
        kind: documentId ? 'document' : 'text',
        isPinned: false,
        updatedAt: new Date(),
      });
    }
    const conversation = findById(user.conversations, id);
    response.status(201).json(buildConversationDetail(user, conversation));
  });

  router.get('/conversations/:id', ({ user, params }, response) => {
    const conversation = findById(user.conversations, params.id);
    response.json(buildConversationDetail(user, conversation));
  });

  router.patch('/conversations/:id', ({ user, params, body }, response) => {
    const conversation = findById(user.conversations, params.id);
    Object.assign(conversation, body);
    response.json(buildConversationDetail(user, conversation));
  });

  router.delete('/conversations/:id', ({ user, params }, response) => {
    removeById(user.conversations, params.id);
    user.messages = user.messages.filter(
      ({ conversationId }) => conversationId !== params.id,
    );
    response.sendStatus(204);
  });

  return router;
}

module.exports = { createConversationRouter };
