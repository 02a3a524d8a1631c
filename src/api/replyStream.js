import { waitForDelay } from '../utils/delay';
import { RequestError } from './errors';
import { paths } from './paths';
import { sendStreamRequest } from './requests';

const RESUME_DELAYS_MS = [250, 500, 1000, 2000, 4000];

/**
 * Thunk that reads the reply stream of `request` and resolves with its `end`
 * event. A stream that closes after `start` is resumed, and the callbacks see
 * one uninterrupted reply: `onStart` once, `onText` with the whole text each
 * time it grows, and `onAudio` once per segment. With `replyId`, a failure
 * before `start` is resumed too.
 */
export const readReplyStream =
  ({ request, replyId, signal, ...callbacks }) =>
  async (dispatch, getState, { requestScope }) => {
    const sessionSignal = requestScope.getSignal();
    const { progress, handleEvent } = createEventHandler(replyId, callbacks);
    let nextRequest = request;

    for (;;) {
      const error = await dispatch(
        sendStreamRequest({ ...nextRequest, signal }, handleEvent),
      ).then(
        () => new RequestError({ code: 'network_error' }),
        requestError => requestError,
      );
      if (progress.endEvent && !sessionSignal.aborted) {
        return progress.endEvent;
      }
      const delayMs = RESUME_DELAYS_MS[progress.failureCount];
      if (!progress.replyId || !delayMs || !isTransient(error)) {
        throw error;
      }
      progress.failureCount += 1;
      nextRequest = { url: paths.replyStream(progress.replyId) };
      await waitForDelay(delayMs, sessionSignal);
      if (sessionSignal.aborted) {
        throw new RequestError({ code: 'cancelled' });
      }
    }
  };

function isTransient({ code }) {
  return !['cancelled', 'not_found', 'unauthorized'].includes(code);
}

function createEventHandler(replyId, { onStart, onText, onAudio }) {
  const progress = { replyId, endEvent: null, failureCount: 0 };
  const segmentIndexes = new Set();
  let hasStarted = false;
  let text = '';
  let reportedLength = 0;

  const handlers = {
    start: event => {
      // Every connection repeats the text from its beginning.
      text = '';
      if (!hasStarted) {
        hasStarted = true;
        progress.replyId = event.assistantMessage.id;
        onStart(event);
      }
    },
    delta: event => {
      text += event.text;
      if (text.length > reportedLength) {
        reportedLength = text.length;
        progress.failureCount = 0;
        onText(text);
      }
    },
    audio: event => {
      if (!segmentIndexes.has(event.segmentIndex)) {
        segmentIndexes.add(event.segmentIndex);
        onAudio?.(event);
      }
    },
    end: event => {
      progress.endEvent = event;
    },
  };

  return { progress, handleEvent: (name, event) => handlers[name]?.(event) };
}
