import { createTestStore } from '../../dev/testing/createTestStore';
import { axiosInstance } from './axiosInstance';
import { baseApi } from './baseApi';
import './conversationsApi';
import { getPageItems } from './pagination';
import { refreshStalePage } from './stalePages';

const { deleteConversation, getConversations, updateConversation } =
  baseApi.endpoints;

const NEWER_CHAT = { id: 'newer', isPinned: false, updatedAt: '2026-02-01' };
const OLDER_CHAT = { id: 'older', isPinned: false, updatedAt: '2026-01-01' };
const RENAMED_CHAT = { ...OLDER_CHAT, title: 'Renamed' };

/** Caches two pages of one chat each. The second is stale, and the server holds mutations. */
async function loadStaleList() {
  let olderItems = [OLDER_CHAT];
  let respondToMutation;
  jest
    .spyOn(axiosInstance, 'request')
    .mockImplementation(async ({ method, params }) => {
      if (method !== 'GET') {
        return new Promise(resolve => (respondToMutation = resolve));
      }
      return params?.cursor
        ? { data: { items: olderItems, nextCursor: null } }
        : { data: { items: [NEWER_CHAT], nextCursor: 'cursor' } };
    });
  const { store } = await createTestStore();
  const fetchList = options =>
    store.dispatch(getConversations.initiate(undefined, options));
  await fetchList();
  await fetchList({ direction: 'forward' });
  await fetchList({ forceRefetch: true });

  function finishMutation(newOlderItems) {
    olderItems = newOlderItems;
    respondToMutation({ data: {} });
  }

  return { store, finishMutation };
}

test.each([
  ['deletion', deleteConversation.initiate(OLDER_CHAT.id), []],
  [
    'rename',
    updateConversation.initiate({ id: OLDER_CHAT.id, title: 'Renamed' }),
    [RENAMED_CHAT],
  ],
])(
  'does not undo a pending %s when a stale page comes into view',
  async (_, mutation, expectedItems) => {
    const { store, finishMutation } = await loadStaleList();
    store.dispatch(mutation);
    await new Promise(setImmediate);

    const refresh = store.dispatch(
      refreshStalePage('getConversations', undefined, [NEWER_CHAT.id]),
    );
    await new Promise(setImmediate);
    finishMutation(expectedItems);
    await refresh;

    const { data } = getConversations.select()(store.getState());
    expect(getPageItems(data)).toEqual([NEWER_CHAT, ...expectedItems]);
  },
);
