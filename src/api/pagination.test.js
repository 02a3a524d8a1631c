import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { buildPage } from '../../dev/api/http';
import { createFakeServices } from '../../dev/testing/createFakeServices';
import { createTestStore } from '../../dev/testing/createTestStore';
import { usePagedList } from '../hooks/usePagedList';
import { axiosInstance } from './axiosInstance';
import { useGetDocumentsInfiniteQuery } from './documentsApi';

const PAGE_COUNT = 60;
const PAGE_SIZE = 2;

/** Loads every page of a list whose last page has room for one more item. */
async function renderLoadedList() {
  const serverItems = Array.from(
    { length: PAGE_COUNT * PAGE_SIZE - 1 },
    (_, index) => ({ id: `item-${index}` }),
  );
  const getPage = jest.fn(({ cursor }) =>
    buildPage(serverItems, { cursor, limit: PAGE_SIZE }),
  );
  jest
    .spyOn(axiosInstance, 'request')
    .mockImplementation(async ({ url, params }) => ({
      data: url.endsWith('/documents') ? getPage(params) : {},
    }));
  const { services, device } = createFakeServices({ token: 'test-token' });
  const { store } = await createTestStore(services);
  const { result } = await renderHook(
    () => {
      const query = useGetDocumentsInfiniteQuery();
      return { query, list: usePagedList(query) };
    },
    { wrapper: props => <Provider store={store} {...props} /> },
  );
  await waitFor(() => expect(result.current.query.isSuccess).toBe(true));
  for (let pageCount = 1; pageCount < PAGE_COUNT; pageCount += 1) {
    await act(() => result.current.query.fetchNextPage());
  }
  const getList = () => result.current.list;
  const waitForItems = expectedItems =>
    waitFor(() => expect(getList().items).toEqual(expectedItems));
  await waitForItems(serverItems);
  getPage.mockClear();

  return { device, getList, getPage, serverItems, waitForItems };
}

test('requests 3 of 60 loaded pages on return to the foreground', async () => {
  const { device, getPage, serverItems, waitForItems } =
    await renderLoadedList();
  serverItems[5] = { ...serverItems[5], status: 'ready' };

  await device.setAppState('active');

  await waitForItems(serverItems);
  expect(getPage).toHaveBeenCalledTimes(3);
});

test.each([
  ['added', items => items.unshift({ id: 'new' })],
  ['removed', items => items.shift()],
  ['moved', items => items.unshift(...items.splice(50, 1))],
])(
  'skips and repeats no item after another device has %s one',
  async (_, changeItems) => {
    const { device, serverItems, waitForItems } = await renderLoadedList();
    changeItems(serverItems);

    await device.setAppState('active');

    await waitForItems(serverItems);
  },
);

test('requests only the first page on pull to refresh', async () => {
  const { getList, getPage, serverItems, waitForItems } =
    await renderLoadedList();

  await act(() => getList().refresh());

  await waitForItems(serverItems.slice(0, PAGE_SIZE));
  expect(getPage).toHaveBeenCalledTimes(1);
});
