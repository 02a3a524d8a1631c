import { createTestStore } from '../../dev/testing/createTestStore';
import { scriptRequests } from '../../dev/testing/scriptRequests';
import { selectIsSignedIn } from '../store/sessionSlice';
import { clearSession } from '../store/sessionThunks';
import { selectUpgradeRequest } from '../store/upgradeSlice';
import { buildAuthorizedSource } from './authorizedSource';
import { sendRequest } from './requests';

const FILE = {
  uri: 'file:///notes.pdf',
  name: 'notes.pdf',
  type: 'application/pdf',
};
const UPLOAD = { method: 'POST', form: { file: FILE } };

const listRequests = scriptRequests();

/** `outcome` resolves with the response body or with the error. */
async function startRequest(options) {
  const { store } = await createTestStore();
  const outcome = store
    .dispatch(sendRequest({ url: '/documents', ...options }))
    .catch(error => error);
  const [request] = await listRequests('/documents');
  return { store, request, outcome };
}

test.each(['http://example.com', 'HTTP://example.com', '//example.com'])(
  'refuses the base URL %s',
  baseUrl => {
    expect(() => buildAuthorizedSource({ baseUrl, path: '/account' })).toThrow(
      'must use HTTPS',
    );
  },
);

test('sends the token and the idempotency key as headers', async () => {
  const { request } = await startRequest({ idempotencyKey: 'key-1' });

  expect(request.headers).toMatchObject({
    Authorization: 'Bearer test-token',
    'Idempotency-Key': 'key-1',
  });
});

test('forbids the HTTP cache to store the response', async () => {
  const { request } = await startRequest();

  expect(request.headers['Cache-Control']).toBe('no-store');
});

describe('errors', () => {
  test('carry the code, limit and retry delay of a refusal', async () => {
    const { request, outcome } = await startRequest();

    request.respond(429, '{"code":"rate_limited","limit":200}', {
      'Retry-After': '60',
    });

    expect(await outcome).toMatchObject({
      code: 'rate_limited',
      status: 429,
      limit: 200,
      retryAfterSeconds: 60,
    });
  });

  test("report a proxy's HTML page as unknown_error", async () => {
    const { request, outcome } = await startRequest();

    request.respond(502, '<h1>Bad Gateway</h1>');

    expect(await outcome).toMatchObject({ code: 'unknown_error', status: 502 });
  });

  test('report a dropped connection as network_error', async () => {
    const { request, outcome } = await startRequest();

    request.dropConnection();

    expect(await outcome).toMatchObject({ code: 'network_error' });
  });

  test('request the upgrade sheet on 402', async () => {
    const { store, request, outcome } = await startRequest();

    request.respond(402, '{"code":"insufficient_credits"}');
    await outcome;

    expect(selectUpgradeRequest(store.getState())).toEqual({
      code: 'insufficient_credits',
    });
  });

  test('end the session when the token is rejected', async () => {
    const { store, request, outcome } = await startRequest();

    request.respond(401, '{"code":"unauthorized"}');
    await outcome;

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });
});

test('discards a response that arrives after sign-out', async () => {
  const { store, request, outcome } = await startRequest();

  await store.dispatch(clearSession());
  request.respond(200, '{"items":[]}');

  expect(await outcome).toMatchObject({ code: 'cancelled' });
});

describe('an upload', () => {
  test('leaves out fields without a value', async () => {
    const { request } = await startRequest({
      method: 'POST',
      form: { consent: true, voiceId: null, file: FILE },
    });

    expect([...request.body.keys()]).toEqual(['consent', 'file']);
  });

  test('reports its progress', async () => {
    const onUploadProgress = jest.fn();
    const { request } = await startRequest({ ...UPLOAD, onUploadProgress });

    request.reportUploadProgress(5, 20);

    expect(onUploadProgress).toHaveBeenCalledWith({
      sentBytes: 5,
      totalBytes: 20,
    });
  });

  test('of 20 MB succeeds after 160 s at 1 Mbit/s', async () => {
    const { request, outcome } = await startRequest(UPLOAD);

    for (let second = 1; second <= 160; second += 1) {
      await jest.advanceTimersByTimeAsync(1000);
      request.reportUploadProgress(second * 125_000, 20_000_000);
    }
    request.respond(201, '{"id":"document-1"}');

    expect(request.timeout).toBe(0);
    expect(await outcome).toEqual({ id: 'document-1' });
  });

  test('times out after 30 s without progress', async () => {
    const { outcome } = await startRequest(UPLOAD);

    await jest.advanceTimersByTimeAsync(30_000);

    expect(await outcome).toMatchObject({ code: 'timeout' });
  });

  test('stops sending when it is cancelled', async () => {
    const controller = new AbortController();
    const { request, outcome } = await startRequest({
      ...UPLOAD,
      signal: controller.signal,
    });

    controller.abort();

    expect(await outcome).toMatchObject({ code: 'cancelled' });
    expect(request.isAborted).toBe(true);
  });
});
