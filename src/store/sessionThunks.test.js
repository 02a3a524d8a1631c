import { waitFor } from '@testing-library/react-native';
import { CONVERSATIONS } from '../../dev/providers/content/conversations';
import { createFakeServices } from '../../dev/testing/createFakeServices';
import { createTestStore } from '../../dev/testing/createTestStore';
import { startTestApi } from '../../dev/testing/startTestApi';
import { generateUuid } from '../utils/uuid';
import { sendMessage } from './outboxThunks';
import { selectIsSignedIn } from './sessionSlice';
import { signIn, signOut } from './sessionThunks';

async function createSignedInStore() {
  const api = await startTestApi();
  const user = await api.createUser({ email: 'a@example.com' });
  const { services } = createFakeServices({
    apiBaseUrl: api.baseUrl,
    token: user.token,
  });
  return { api, user, ...(await createTestStore(services)) };
}

test('sign-out revokes the token', async () => {
  const { store, user } = await createSignedInStore();

  await store.dispatch(signOut());

  await expect(user.getAccount()).rejects.toThrow('401');
});

test('sign-out works without a network', async () => {
  const { store, api } = await createSignedInStore();
  api.dropRequests('*');

  await store.dispatch(signOut());

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('sign-out during a reply leaves nothing for the next account', async () => {
  const { store, api, restartStore } = await createSignedInStore();
  const nextUser = await api.createUser({ email: 'b@example.com' });
  api.providers.setBehavior('chat', 'paused');
  const reply = store.dispatch(
    sendMessage({
      conversationId: generateUuid(),
      isNewConversation: true,
      text: CONVERSATIONS.hunza.en.question,
    }),
  );
  await waitFor(() =>
    expect(JSON.stringify(store.getState())).toContain('Karimabad'),
  );

  await store.dispatch(signOut());
  await store.dispatch(
    signIn({ token: nextUser.token, account: await nextUser.getAccount() }),
  );
  api.providers.setBehavior('chat', 'normal');
  await reply;
  api.dropRequests('*');
  const restarted = await restartStore();

  const state = JSON.stringify(restarted.store.getState());
  expect(state).toContain('b@example.com');
  expect(state).not.toMatch(/a@example\.com|Hunza|Karimabad/);
});
