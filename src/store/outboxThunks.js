import { nanoid } from '@reduxjs/toolkit';
import { createConversation } from '../api/conversationsApi';
import { RequestError, serializeError } from '../api/errors';
import { paths } from '../api/paths';
import { sendRequest } from '../api/requests';
import { selectIsOnline } from './deviceSlice';
import {
  addUnsentMessage,
  confirmUnsentMessage,
  updateUnsentMessage,
} from './outboxSlice';
import { requestReply } from './replyThunks';

/** Sends a message. It stays in the outbox until the server confirms it. */
export const sendMessage = fields => dispatch => {
  const message = {
    ...fields,
    id: nanoid(),
    status: 'sending',
    createdAt: new Date().toISOString(),
  };
  dispatch(addUnsentMessage(message));
  return dispatch(deliverMessage(message));
};

export const retryUnsentMessage = message => dispatch => {
  dispatch(updateUnsentMessage({ id: message.id, status: 'sending' }));
  return dispatch(deliverMessage(message));
};

/**
 * Every step is idempotent, so a retry can repeat any of them.
 * @param {import('./outboxSlice').UnsentMessage} message
 */
const deliverMessage = message => async (dispatch, getState) => {
  const { id, conversationId, documentId, text } = message;
  try {
    if (!selectIsOnline(getState())) {
      throw new RequestError({ code: 'network_error' });
    }
    if (message.isNewConversation) {
      await dispatch(
        createConversation({ id: conversationId, documentId }),
      ).unwrap();
    }
    const attachmentId = await dispatch(uploadPhoto(message));
    await dispatch(
      requestReply({
        request: {
          url: paths.messages(conversationId),
          body: { text, attachmentId },
          idempotencyKey: id,
        },
        onStart: () => dispatch(confirmUnsentMessage({ id, conversationId })),
      }),
    );
  } catch (error) {
    dispatch(
      updateUnsentMessage({
        id,
        status: 'failed',
        error: serializeError(error),
        // The server deletes an unused upload after a day, so Retry uploads it again.
        ...(error.code === 'not_found' && { attachmentId: undefined }),
      }),
    );
  }
};

/** Uploads at most once, because a repeated idempotency key requires the same `attachmentId`. */
const uploadPhoto =
  ({ id, photo, attachmentId }) =>
  async dispatch => {
    if (!photo || attachmentId) {
      return attachmentId;
    }
    const attachment = await dispatch(
      sendRequest({
        url: paths.attachments,
        method: 'POST',
        form: { file: photo },
      }),
    );
    dispatch(updateUnsentMessage({ id, attachmentId: attachment.id }));
    return attachment.id;
  };
