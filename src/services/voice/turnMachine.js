/**
 * The state machine of a Voice Chat turn.
 *
 *   idle ──LISTEN──▶ listening ──SUBMIT──▶ processing ──PLAY──▶ speaking
 *                        ▲                     │FINISH             │FINISH
 *                        └───────LISTEN───── cooldown ◀────────────┘
 *
 * STOP and FAIL return to `idle`, where SUBMIT retries a failed turn. The
 * microphone is open only in `listening`, and `cooldown` separates it from
 * playback, so a reply is never recorded as the next turn.
 */
const TRANSITIONS = {
  idle: { LISTEN: 'listening', SUBMIT: 'processing' },
  listening: { SUBMIT: 'processing', STOP: 'idle', FAIL: 'idle' },
  processing: {
    PLAY: 'speaking',
    FINISH: 'cooldown',
    STOP: 'idle',
    FAIL: 'idle',
  },
  speaking: { FINISH: 'cooldown', STOP: 'idle', FAIL: 'idle' },
  cooldown: { LISTEN: 'listening', STOP: 'idle' },
};

/**
 * `submission` is the request whose reply is being fetched or played.
 * `failure` is `{ error, retrySubmission? }` until the next turn starts.
 */
export const INITIAL_TURN = { phase: 'idle', submission: null, failure: null };

/** Returns `turn` itself if its phase does not accept `event`. */
export function reduceTurn(turn, event) {
  const phase = TRANSITIONS[turn.phase][event.type];
  if (phase === undefined) {
    return turn;
  }
  if (event.type === 'PLAY') {
    return { ...turn, phase };
  }
  return {
    phase,
    submission: event.submission ?? null,
    failure: event.failure ?? null,
  };
}
