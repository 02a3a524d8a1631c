import { createTestStore } from '../../dev/testing/createTestStore';
import { formatEvent, scriptRequests } from '../../dev/testing/scriptRequests';
import { clearSession } from '../store/sessionThunks';
import { readReplyStream } from './replyStream';

const SEND_PATH = '/conversations/conversation-1/messages';
const RESUME_PATH = '/messages/reply-1/stream';
const START_EVENT = { assistantMessage: { id: 'reply-1' } };
const END_EVENT = { message: { id: 'reply-1' }, creditBalance: 49 };

const listRequests = scriptRequests();

/** `outcome` resolves with the `end` event or with the error. */
async function sendMessage() {
  const { store } = await createTestStore();
  const callbacks = {
    onStart: jest.fn(),
    onText: jest.fn(),
    onAudio: jest.fn(),
  };
  const outcome = store
    .dispatch(
      readReplyStream({
        request: { url: SEND_PATH, method: 'POST' },
        ...callbacks,
      }),
    )
    .catch(error => error);
  const [request] = await listRequests(SEND_PATH);
  const listTexts = () => callbacks.onText.mock.calls.flat();
  return { store, request, outcome, listTexts, ...callbacks };
}

async function startReply() {
  const reply = await sendMessage();
  reply.request.writeEvent('start', START_EVENT);
  return reply;
}

async function acceptResumeRequest() {
  await jest.advanceTimersByTimeAsync(1000);
  const [request] = await listRequests(RESUME_PATH);
  request.writeEvent('start', START_EVENT);
  return request;
}

test('reports each delta from progress events, before the response ends', async () => {
  const { request, listTexts } = await startReply();

  for (const text of ['One', ' two', ' three']) {
    await jest.advanceTimersByTimeAsync(1000);
    request.writeEvent('delta', { text });
  }

  expect(listTexts()).toEqual(['One', 'One two', 'One two three']);
});

test('reads the same text when it arrives one byte at a time', async () => {
  const { request, listTexts } = await startReply();
  const bytes = new TextEncoder().encode(
    formatEvent('delta', { text: 'خوش آمدید 🌙' }),
  );
  const platformDecoder = new TextDecoder();

  bytes.forEach(byte =>
    request.writeText(
      platformDecoder.decode(Uint8Array.of(byte), { stream: true }),
    ),
  );

  expect(listTexts()).toEqual(['خوش آمدید 🌙']);
});

test('resolves with the end event', async () => {
  const { request, outcome } = await startReply();

  request.writeEvent('end', END_EVENT);
  request.respond(200);

  expect(await outcome).toEqual(END_EVENT);
});

test('rejects with the code of a refusal', async () => {
  const { request, outcome } = await sendMessage();

  request.respond(503, '{"code":"overloaded"}');

  expect(await outcome).toMatchObject({ code: 'overloaded', status: 503 });
});

test('stays open while only keep-alive comments arrive', async () => {
  const { request } = await startReply();

  for (let commentCount = 0; commentCount < 9; commentCount += 1) {
    await jest.advanceTimersByTimeAsync(10_000);
    request.writeText(':\n\n');
  }

  expect(request.isAborted).toBe(false);
});

test.each([
  ['drops', request => request.dropConnection()],
  ['closes without an end event', request => request.respond(200)],
  ['is silent for 30 s', () => jest.advanceTimersByTimeAsync(30_000)],
])(
  'resumes a stream that %s, without repeating text',
  async (_, interruptStream) => {
    const { request, listTexts, onStart } = await startReply();
    request.writeEvent('delta', { text: 'One' });

    await interruptStream(request);
    const resumeRequest = await acceptResumeRequest();
    resumeRequest.writeEvent('delta', { text: 'One two' });

    expect(listTexts()).toEqual(['One', 'One two']);
    expect(onStart).toHaveBeenCalledTimes(1);
  },
);

test('does not shorten the text when a resumed stream is behind', async () => {
  const { request, listTexts } = await startReply();
  request.writeEvent('delta', { text: 'One two' });

  request.dropConnection();
  const resumeRequest = await acceptResumeRequest();
  resumeRequest.writeEvent('delta', { text: 'One' });
  resumeRequest.writeEvent('delta', { text: ' two three' });

  expect(listTexts()).toEqual(['One two', 'One two three']);
});

test('reports each audio segment once across connections', async () => {
  const { request, onAudio } = await startReply();
  request.writeEvent('audio', { segmentIndex: 0 });

  request.dropConnection();
  const resumeRequest = await acceptResumeRequest();
  resumeRequest.writeEvent('audio', { segmentIndex: 0 });
  resumeRequest.writeEvent('audio', { segmentIndex: 1 });

  expect(onAudio.mock.calls.flat()).toEqual([
    { segmentIndex: 0 },
    { segmentIndex: 1 },
  ]);
});

test('rejects after five failed attempts to resume', async () => {
  const { request, outcome } = await startReply();

  request.dropConnection();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(await outcome).toMatchObject({ code: 'timeout' });
  expect(await listRequests(RESUME_PATH)).toHaveLength(5);
});

test('does not resume after sign-out', async () => {
  const { store, request, outcome } = await startReply();
  request.dropConnection();

  await store.dispatch(clearSession());
  await jest.advanceTimersByTimeAsync(1000);

  expect(await outcome).toMatchObject({ code: 'cancelled' });
  expect(await listRequests(RESUME_PATH)).toEqual([]);
});
