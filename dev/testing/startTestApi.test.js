import axios from 'axios';

import { CONVERSATIONS } from '../providers/content/conversations';
import { waitUntil } from '../support/waitUntil';
import { startTestApi } from './startTestApi';

async function startSignedInClient() {
  const api = await startTestApi();
  const user = await api.createUser();
  const client = axios.create({
    baseURL: api.baseUrl,
    headers: { Authorization: `Bearer ${user.token}` },
    validateStatus: null,
  });
  return { api, user, client };
}

async function openPausedReplyStream({ api, user }) {
  api.providers.setBehavior('chat', 'paused');
  const { id } = await user.request('POST', '/conversations', {});
  const request = new XMLHttpRequest();
  request.open('POST', `${api.baseUrl}/conversations/${id}/messages`);
  request.setRequestHeader('Authorization', `Bearer ${user.token}`);
  request.setRequestHeader('Content-Type', 'application/json');
  request.send(JSON.stringify({ text: CONVERSATIONS.hunza.ur.question }));
  await waitUntil('a delta arrives', () =>
    request.responseText.includes('event: delta'),
  );
  return request;
}

test('records the requests of the app but not those of a test user', async () => {
  const { api, client } = await startSignedInClient();

  await client.patch('/account', { language: 'ur' });

  expect(api.requests).toMatchObject([
    { method: 'PATCH', path: '/account', body: { language: 'ur' } },
  ]);
});

test('fails only the given number of requests', async () => {
  const { api, client } = await startSignedInClient();
  api.failRequests('GET /account', {
    status: 503,
    code: 'overloaded',
    count: 1,
  });

  const firstResponse = await client.get('/account');
  const secondResponse = await client.get('/account');

  expect(firstResponse.data.code).toBe('overloaded');
  expect(secondResponse.status).toBe(200);
});

test('reports a dropped request as a network error', async () => {
  const { api, client } = await startSignedInClient();
  api.dropRequests('GET /creations/:id');

  await expect(client.get('/creations/1')).rejects.toThrow('Network Error');
});

test('answers a paused request with the state at its resumption', async () => {
  const { api, user, client } = await startSignedInClient();
  const resumeRequests = api.pauseRequests('*');
  const pendingResponse = client.get('/account');
  await waitUntil('the request arrives', () => api.requests.length);

  api.setCreditBalance(user.id, 7);
  resumeRequests();

  expect((await pendingResponse).data.creditBalance).toBe(7);
});

test('exposes the text of a stream before the stream ends', async () => {
  const request = await openPausedReplyStream(await startSignedInClient());

  expect(request.readyState).toBe(XMLHttpRequest.LOADING);
});

test('ends an open stream with an error when connections are dropped', async () => {
  const { api, user } = await startSignedInClient();
  const request = await openPausedReplyStream({ api, user });
  request.onerror = jest.fn();

  api.dropConnections();
  await waitUntil(
    'the request ends',
    () => request.readyState === XMLHttpRequest.DONE,
  );

  expect(request.onerror).toHaveBeenCalledTimes(1);
});
