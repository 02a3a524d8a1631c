import { setCreditBalance } from '../api/accountApi';
import { refreshConversation } from '../api/conversationsApi';
import {
  cacheReply,
  cacheStartedReply,
  removeCachedMessage,
} from '../api/messagesApi';
import { paths } from '../api/paths';
import { readReplyStream } from '../api/replyStream';
import { waitForDelay } from '../utils/delay';
import {
  removeLiveText,
  selectLiveText,
  setLiveText,
} from './liveRepliesSlice';

const TITLE_POLL_DELAYS_MS = [0, 1000, 2000, 4000, 8000];

/**
 * Posts `request` and follows its reply stream, keeping the messages, the live
 * text, the balance and the Chat list current. Resolves with the `end` event.
 */
export const requestReply = ({ request, ...options }) =>
  followReply({ request: { method: 'POST', ...request }, ...options });

/** Reopens the stream of a cached reply whose status is still `streaming`. */
export const resumeReply = reply => async (dispatch, getState) => {
  if (selectLiveText(getState(), reply.id) !== undefined) {
    return;
  }
  dispatch(setLiveText({ messageId: reply.id, text: reply.text }));
  try {
    const request = { url: paths.replyStream(reply.id) };
    await dispatch(followReply({ request, cachedReply: reply }));
  } catch (error) {
    // After any other error the reply stays `streaming` and is resumed again.
    if (error.code === 'not_found') {
      dispatch(removeCachedMessage(reply));
    }
  }
};

const followReply =
  ({ request, cachedReply, signal, onStart, onAudio }) =>
  async (dispatch, getState) => {
    let reply = cachedReply;

    const handleStart = startEvent => {
      reply = { ...startEvent.assistantMessage, text: reply?.text ?? '' };
      handleText(reply.text);
      dispatch(cacheStartedReply(startEvent));
      dispatch(setCreditBalance(startEvent.creditBalance));
      dispatch(refreshConversation(reply.conversationId));
      onStart?.(startEvent);
    };
    const handleText = text =>
      dispatch(setLiveText({ messageId: reply.id, text }));

    try {
      const endEvent = await dispatch(
        readReplyStream({
          request,
          replyId: reply?.id,
          signal,
          onStart: handleStart,
          onText: handleText,
          onAudio,
        }),
      );
      dispatch(finishReply(endEvent));
      return endEvent;
    } catch (error) {
      if (reply) {
        dispatch(keepPartialText(reply));
      }
      throw error;
    }
  };

const finishReply =
  ({ message, creditBalance }) =>
  dispatch => {
    dispatch(cacheReply(message));
    dispatch(setCreditBalance(creditBalance));
    dispatch(removeLiveText(message.id));
    dispatch(refreshUntilTitled(message.conversationId));
  };

const keepPartialText = reply => (dispatch, getState) => {
  const text = selectLiveText(getState(), reply.id);
  if (text !== undefined) {
    dispatch(cacheReply({ ...reply, status: 'streaming', text }));
    dispatch(removeLiveText(reply.id));
  }
};

/** The server writes a conversation's title in the background after its first reply. */
const refreshUntilTitled =
  conversationId =>
  async (dispatch, getState, { requestScope }) => {
    const sessionSignal = requestScope.getSignal();
    for (const delayMs of TITLE_POLL_DELAYS_MS) {
      await waitForDelay(delayMs, sessionSignal);
      if (sessionSignal.aborted) {
        return;
      }
      const conversation = await dispatch(refreshConversation(conversationId));
      if (!conversation?.isTitlePending) {
        return;
      }
    }
  };
