import { createTestStore } from '../../dev/testing/createTestStore';
import { axiosInstance } from './axiosInstance';
import { baseApi } from './baseApi';
import { dropOlderMessages } from './messagesApi';
import { getPageItems } from './pagination';

const NEWER_PAGE = { items: [{ id: 'newer' }], nextCursor: 'cursor' };
const OLDER_PAGE = { items: [{ id: 'older' }], nextCursor: null };

test('completes the refetch of a chat that is closed in the meantime', async () => {
  const request = jest
    .spyOn(axiosInstance, 'request')
    .mockImplementation(async ({ params }) => ({
      data: params?.cursor ? OLDER_PAGE : NEWER_PAGE,
    }));
  const { store } = await createTestStore();
  const fetchMessages = options =>
    store.dispatch(baseApi.endpoints.getMessages.initiate('chat', options));
  await fetchMessages();
  await fetchMessages({ direction: 'forward' });
  request.mockImplementationOnce(async () => {
    store.dispatch(dropOlderMessages('chat'));
    return { data: NEWER_PAGE };
  });

  const { data } = await fetchMessages({ forceRefetch: true });

  expect(getPageItems(data)).toEqual([{ id: 'newer' }, { id: 'older' }]);
});
