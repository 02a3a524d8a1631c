const { randomUUID } = require('node:crypto');
const { Router } = require('express');

const { readSampleDocument } = require('../../fixtures/sampleDocument');
const { findById, parseUpload, removeById, requireFound } = require('../http');
const { buildPage } = require('../pagination');

function buildDocument({ pageTexts, ...fields }) {
  return { ...fields, pages: pageTexts.length };
}

/** Parses no format: every file but a `.txt` reads as the sample document. */
function extractPageTexts(fileName, content) {
  return fileName.endsWith('.txt')
    ? [content.toString()]
    : readSampleDocument().pageTexts;
}

function createDocumentRouter({ providers }) {
  const router = Router();

  router.get('/documents', ({ user, query }, response) => {
    const documents = user.documents.map(buildDocument);
    response.json(buildPage(documents, ['createdAt'], query));
  });

  router.post('/documents', parseUpload, async (request, response) => {
    const { user, body, file } = request;
    const document = {
      id: randomUUID(),
      userId: user.id,
      fileName: body.fileName,
      sizeBytes: file.size,
      status: 'processing',
      errorCode: null,
      pageTexts: [],
      unreadPageNumbers: [],
      createdAt: new Date(),
    };
    user.documents.unshift(document);
    response.status(201).json(buildDocument(document));

    if ((await providers.runRequest('vision')) === 'done') {
      document.status = 'ready';
      document.pageTexts = extractPageTexts(body.fileName, file.buffer);
    } else {
      document.status = 'failed';
      document.errorCode = 'no_text';
    }
  });

  router.get('/documents/:id', ({ user, params }, response) => {
    response.json(buildDocument(findById(user.documents, params.id)));
  });

  router.get('/documents/:id/pages/:pageNumber', (request, response) => {
    const { id, pageNumber } = request.params;
    const { pageTexts } = findById(request.user.documents, id);
    response.json({
      pageNumber: Number(pageNumber),
      text: requireFound(pageTexts[pageNumber - 1]),
    });
  });

  router.delete('/documents/:id', ({ user, params }, response) => {
    removeById(user.documents, params.id);
    for (const conversation of user.conversations) {
      if (conversation.documentId === params.id) {
        Object.assign(conversation, { documentId: null, kind: 'text' });
      }
    }
    response.sendStatus(204);
  });

  return router;
}

module.exports = { createDocumentRouter };
