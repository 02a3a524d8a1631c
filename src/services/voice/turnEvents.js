import { nanoid } from '@reduxjs/toolkit';

import { ServiceError } from '../ServiceError';
import { isRecordingRefused } from './recordingErrors';

/** `source` is `{ file }` to send a recording, or `{ failedReplyId }` to regenerate a reply. */
export const createSubmission = source => ({
  ...source,
  idempotencyKey: nanoid(),
});

export const buildFailEvent = (error, retrySubmission) => ({
  type: 'FAIL',
  failure: { error, retrySubmission },
});

/** Returns the event that ends a turn with `reply`. */
export function buildReplyEvent(reply) {
  if (reply.status === 'failed') {
    const retrySubmission = createSubmission({ failedReplyId: reply.id });
    return buildFailEvent({ code: 'reply_failed' }, retrySubmission);
  }
  if (reply.status === 'blocked') {
    return buildFailEvent({ code: 'reply_blocked' });
  }
  if (reply.errorCode === 'speech_failed') {
    return buildFailEvent({ code: 'speech_failed' });
  }
  return { type: 'FINISH' };
}

/** Returns the event that ends a turn whose `submission` raised `error`. */
export function buildErrorEvent(error, submission) {
  if (error instanceof ServiceError) {
    // The reply arrived, but its audio could not be downloaded or played.
    return buildFailEvent({ code: 'speech_failed' });
  }
  // Retrying with the same idempotency key cannot charge the turn twice.
  return buildFailEvent(error, isRecordingRefused(error) ? null : submission);
}
