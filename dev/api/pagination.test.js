import { startTestApi } from '../testing/startTestApi';

const listIds = ({ items }) => items.map(({ id }) => id);

async function createUserWithChats(chatCount) {
  const api = await startTestApi();
  const user = await api.createUser();
  for (let number = 1; number <= chatCount; number += 1) {
    await user.sendMessage('Hello');
  }
  return user;
}

test.each([
  ['deleted', 'DELETE', undefined],
  ['pinned', 'PATCH', { isPinned: true }],
])('continues after a cursor whose chat was %s', async (_, method, body) => {
  const user = await createUserWithChats(3);
  const ids = listIds(await user.request('GET', '/conversations'));
  const { nextCursor } = await user.request('GET', '/conversations?limit=2');
  await user.request(method, `/conversations/${ids[1]}`, body);

  const page = await user.request('GET', `/conversations?cursor=${nextCursor}`);

  expect(listIds(page)).toEqual([ids[2]]);
});

test('lists each of the entries that share a time once', async () => {
  const api = await startTestApi();
  const user = await api.createUser({ plan: 'business' });
  await user.request('POST', '/creations', {
    kind: 'image',
    prompt: 'Kites over Lahore',
    params: { imageCount: 4 },
  });
  const expectedIds = listIds(await user.request('GET', '/account/ledger'));

  const ids = [];
  let cursor = '';
  while (cursor !== null) {
    const path = `/account/ledger?limit=1&cursor=${cursor}`;
    const page = await user.request('GET', path);
    ids.push(...listIds(page));
    cursor = page.nextCursor;
  }

  expect(ids).toEqual(expectedIds);
});
