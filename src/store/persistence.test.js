import { createFakeServices } from '../../dev/testing/createFakeServices';
import { createTestStore } from '../../dev/testing/createTestStore';
import { scriptRequests } from '../../dev/testing/scriptRequests';
import { setAccount } from '../api/accountApi';
import { baseApi } from '../api/baseApi';
import { cacheReply, initializeMessages } from '../api/messagesApi';
import { getPageItems } from '../api/pagination';
import { selectDraftText, setDraft } from './draftsSlice';
import { addUnsentMessage, selectUnsentMessages } from './outboxSlice';
import {
  selectLanguage,
  selectThemeMode,
  setLanguage,
} from './preferencesSlice';
import { selectIsSignedIn } from './sessionSlice';
import { clearSession } from './sessionThunks';

const STORAGE_KEYS = ['api', 'drafts', 'outbox', 'preferences'].map(
  name => `persist:${name}`,
);
const URDU_TEXT_OF_10_KB = 'ا'.repeat(5000);
const UNSENT_MESSAGE = {
  id: 'key-1',
  conversationId: 'chat-1',
  text: 'Private message',
  status: 'sending',
  createdAt: '2027-01-09T10:00:00.000Z',
};

scriptRequests();

const readStoredValues = ({ storage }) =>
  Promise.all(STORAGE_KEYS.map(key => storage.getItem(key)));

function listCachedMessages(store, conversationId) {
  const selectMessages = baseApi.endpoints.getMessages.select(conversationId);
  return getPageItems(selectMessages(store.getState()).data);
}

function loadChat(store, conversationId, messageCount) {
  jest.advanceTimersByTime(1);
  store.dispatch(initializeMessages(conversationId));
  for (let turnNumber = 1; turnNumber <= messageCount; turnNumber += 1) {
    const id = `${conversationId}-${turnNumber}`;
    store.dispatch(
      cacheReply({ id, conversationId, turnNumber, text: URDU_TEXT_OF_10_KB }),
    );
  }
}

function load3MbOfChats(store) {
  for (let chatNumber = 1; chatNumber <= 30; chatNumber += 1) {
    loadChat(store, `chat-${chatNumber}`, 10);
  }
}

function createStoreWithStoredValue(storedValue) {
  const { services } = createFakeServices({ token: 'test-token' });
  services.storage.getItem.mockResolvedValue(storedValue);
  return createTestStore(services);
}

function encodeState(version, fields) {
  const entries = Object.entries({ ...fields, _persist: { version } });
  return JSON.stringify(
    Object.fromEntries(
      entries.map(([name, value]) => [name, JSON.stringify(value)]),
    ),
  );
}

describe('size', () => {
  test('keeps every stored value under 1 MB', async () => {
    const { store, services, restartStore } = await createTestStore();
    load3MbOfChats(store);
    for (let index = 0; index < 150; index += 1) {
      const text = URDU_TEXT_OF_10_KB;
      store.dispatch(setDraft({ key: `chat-${index}`, text }));
      store.dispatch(addUnsentMessage({ ...UNSENT_MESSAGE, text }));
    }

    await restartStore();

    const values = await readStoredValues(services);
    const sizes = values.map(value => new TextEncoder().encode(value).length);
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });

  test('keeps the most recent of 3 MB of chats', async () => {
    const { store, restartStore } = await createTestStore();
    load3MbOfChats(store);

    const restarted = await restartStore();

    expect(listCachedMessages(restarted.store, 'chat-30')).toHaveLength(10);
    expect(listCachedMessages(restarted.store, 'chat-1')).toEqual([]);
  });

  test('keeps the newest messages of a chat that is too large to store', async () => {
    const { store, restartStore } = await createTestStore();
    loadChat(store, 'chat-1', 120);

    const restarted = await restartStore();

    expect(listCachedMessages(restarted.store, 'chat-1')[0].turnNumber).toBe(
      120,
    );
  });
});

describe('a restart', () => {
  test('marks a message that was being sent as failed', async () => {
    const { store, restartStore } = await createTestStore();
    store.dispatch(addUnsentMessage(UNSENT_MESSAGE));

    const restarted = await restartStore();

    expect(selectUnsentMessages(restarted.store.getState())).toEqual([
      { ...UNSENT_MESSAGE, status: 'failed' },
    ]);
  });

  test.each([
    ['truncated JSON', '{"items":"[{'],
    ['null', 'null'],
    [
      'fields of the wrong type',
      encodeState(1, {
        items: 7,
        queries: [null],
        language: 'ur',
        themeMode: {},
      }),
    ],
    ['another version', encodeState(99, { language: 'ur', themeMode: 'dark' })],
  ])('discards state with %s and stays signed in', async (_, storedValue) => {
    const { store } = await createStoreWithStoredValue(storedValue);

    const state = store.getState();
    expect(selectIsSignedIn(state)).toBe(true);
    expect(selectThemeMode(state)).toBe('system');
    expect(selectDraftText(state, 'chat-1')).toBe('');
    expect(selectUnsentMessages(state)).toEqual([]);
  });

  test('without a token erases the data of the previous account', async () => {
    const { store, services, restartStore } = await createTestStore();
    store.dispatch(setAccount({ email: 'a@example.com' }));
    await services.tokenStore.clearToken();

    await restartStore();

    expect((await readStoredValues(services)).join()).not.toContain(
      'a@example.com',
    );
  });
});

describe('sign-out', () => {
  test('erases cached data, drafts and unsent messages from storage', async () => {
    const { store, services } = await createTestStore();
    store.dispatch(setAccount({ email: 'Private address' }));
    store.dispatch(setDraft({ key: 'chat-1', text: 'Private draft' }));
    store.dispatch(addUnsentMessage(UNSENT_MESSAGE));
    await jest.advanceTimersByTimeAsync(2000);
    expect(
      (await readStoredValues(services)).join().match(/Private/g),
    ).toHaveLength(3);

    await store.dispatch(clearSession());

    expect((await readStoredValues(services)).join()).not.toContain('Private');
  });

  test('clears the token, the media cache and notifications', async () => {
    const { store, services } = await createTestStore();

    await store.dispatch(clearSession());

    expect(await services.tokenStore.getToken()).toBeNull();
    expect(services.mediaCache.clear).toHaveBeenCalled();
    expect(services.notifications.clearAll).toHaveBeenCalled();
  });

  test('keeps the chosen language', async () => {
    const { store, restartStore } = await createTestStore();
    store.dispatch(setLanguage('ur'));

    await store.dispatch(clearSession());
    const restarted = await restartStore();

    expect(selectLanguage(restarted.store.getState())).toBe('ur');
  });
});

test('never writes the token to storage', async () => {
  const { services, restartStore } = await createTestStore();

  await restartStore();

  expect(services.storage.setItem).toHaveBeenCalled();
  expect(services.storage.setItem.mock.calls.join()).not.toContain(
    'test-token',
  );
});
