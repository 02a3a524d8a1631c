import { INITIAL_TURN, reduceTurn } from './turnMachine';

const submission = { idempotencyKey: 'key' };
const failure = { error: { code: 'network_error' } };

const LISTEN = { type: 'LISTEN' };
const SUBMIT = { type: 'SUBMIT', submission };
const PLAY = { type: 'PLAY' };
const FINISH = { type: 'FINISH' };
const STOP = { type: 'STOP' };
const FAIL = { type: 'FAIL', failure };

const applyEvents = (...events) => events.reduce(reduceTurn, INITIAL_TURN);

const TURNS_BY_PHASE = {
  idle: INITIAL_TURN,
  listening: applyEvents(LISTEN),
  processing: applyEvents(LISTEN, SUBMIT),
  speaking: applyEvents(LISTEN, SUBMIT, PLAY),
  cooldown: applyEvents(LISTEN, SUBMIT, PLAY, FINISH),
};

test.each(Object.entries(TURNS_BY_PHASE))(
  'a complete turn passes through %s',
  (phase, turn) => {
    expect(turn.phase).toBe(phase);
  },
);

test('keeps the submission while the reply is spoken', () => {
  expect(TURNS_BY_PHASE.speaking.submission).toBe(submission);
});

test('drops the submission when a pending reply is interrupted', () => {
  expect(applyEvents(LISTEN, SUBMIT, FINISH).submission).toBeNull();
});

test.each(['processing', 'speaking'])(
  'does not open the microphone while %s',
  phase => {
    expect(reduceTurn(TURNS_BY_PHASE[phase], LISTEN).phase).toBe(phase);
  },
);

test.each(Object.keys(TURNS_BY_PHASE))('STOP resets %s', phase => {
  expect(reduceTurn(TURNS_BY_PHASE[phase], STOP)).toEqual(INITIAL_TURN);
});

test.each([PLAY, FINISH, FAIL])('ignores a late $type after STOP', event => {
  expect(applyEvents(LISTEN, SUBMIT, STOP, event)).toEqual(INITIAL_TURN);
});

test('FAIL returns to idle with the failure', () => {
  expect(applyEvents(LISTEN, SUBMIT, FAIL)).toEqual({
    ...INITIAL_TURN,
    failure,
  });
});

test.each([LISTEN, SUBMIT])('$type clears an earlier failure', event => {
  expect(applyEvents(LISTEN, FAIL, event).failure).toBeNull();
});
