const REFUSAL_STATUSES = [413, 415, 422];

/** Whether `error` concerns the recording itself, so that resending it cannot succeed. */
export const isRecordingRefused = error =>
  REFUSAL_STATUSES.includes(error.status);
