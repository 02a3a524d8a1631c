import { createSlice } from '@reduxjs/toolkit';
import { endSession } from './sessionSlice';

/**
 * @typedef {object} UnsentMessage
 * @property {string} id Also the idempotency key of every attempt to send it.
 * @property {string} conversationId
 * @property {boolean} isNewConversation The conversation has no sent message yet.
 * @property {string} [documentId] The document of a new conversation.
 * @property {string} text
 * @property {import('../services/serviceTypes').LocalFile} [photo]
 * @property {string} [attachmentId] Set once `photo` is uploaded.
 * @property {'sending' | 'failed'} status
 * @property {{ code: string }} [error] Why the last attempt failed.
 * @property {string} createdAt
 */

const initialState = { items: [] };

/** Messages that the server has not confirmed, newest first. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    addUnsentMessage: (state, { payload: message }) => {
      state.items.unshift(message);
    },
    updateUnsentMessage: (state, { payload: changes }) => {
      state.items = state.items.map(message =>
        message.id === changes.id ? { ...message, ...changes } : message,
      );
    },
    confirmUnsentMessage: (state, { payload: { id, conversationId } }) => {
      state.items = state.items.filter(message => message.id !== id);
      state.items
        .filter(message => message.conversationId === conversationId)
        .forEach(message => {
          message.isNewConversation = false;
        });
    },
    removeUnsentMessage: (state, { payload: id }) => {
      state.items = state.items.filter(message => message.id !== id);
    },
    clearConversationOutbox: (state, { payload: conversationId }) => {
      state.items = state.items.filter(
        message => message.conversationId !== conversationId,
      );
    },
  },
  extraReducers: builder => builder.addCase(endSession, () => initialState),
  selectors: { selectUnsentMessages: state => state.items },
});

export const {
  addUnsentMessage,
  clearConversationOutbox,
  confirmUnsentMessage,
  removeUnsentMessage,
  updateUnsentMessage,
} = outboxSlice.actions;
export const { selectUnsentMessages } = outboxSlice.selectors;
