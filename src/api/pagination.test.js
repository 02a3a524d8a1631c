import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createFakeServices } from '../../dev/testing/createFakeServices';
import { createTestStore } from '../../dev/testing/createTestStore';
import { usePagedList } from '../hooks/usePagedList';
import { axiosInstance } from './axiosInstance';
import { documentsApi, useGetDocumentsInfiniteQuery } from './documentsApi';
import { RequestError } from './errors';

const PAGE_COUNT = 20;
const PAGE_SIZE = 3;
const MIDDLE_INDEX = 31;

const buildItem = position => ({ id: `item-${position}`, position });

/** Like the server's, a cursor is a sort key, which outlives its item. */
function buildKeysetPage(serverItems, cursor = -Infinity) {
  const laterItems = serverItems.filter(
    ({ position }) => position > Number(cursor),
  );
  const items = laterItems.slice(0, PAGE_SIZE);
  const hasNextPage = laterItems.length > PAGE_SIZE;
  return {
    items,
    nextCursor: hasNextPage ? String(items.at(-1).position) : null,
  };
}

/** Loads every page of a list whose last page has room for one more item. */
async function renderLoadedList() {
  const serverItems = Array.from(
    { length: PAGE_COUNT * PAGE_SIZE - 1 },
    (_, index) => buildItem(index),
  );
  const getPage = jest.fn(cursor => buildKeysetPage(serverItems, cursor));
  jest
    .spyOn(axiosInstance, 'request')
    .mockImplementation(async ({ url, params }) => ({
      data: url.endsWith('/documents') ? await getPage(params.cursor) : {},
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
  const getList = () => result.current.list;
  const selectQuery = documentsApi.endpoints.getDocuments.select();

  /** Resolves once the hook has rendered the cached data and requests nothing more. */
  async function waitUntilIdle() {
    let requestCount;
    do {
      requestCount = getPage.mock.calls.length;
      await act(() => new Promise(setImmediate));
      await waitFor(() => {
        expect(result.current.query.isFetching).toBe(false);
        expect(result.current.query.data).toBe(
          selectQuery(store.getState()).data,
        );
      });
    } while (getPage.mock.calls.length > requestCount);
  }

  async function scrollToIndex(index) {
    getList().onViewableItemsChanged({
      viewableItems: [{ key: getList().items[index].id }],
    });
    await waitUntilIdle();
  }

  async function scrollThroughList() {
    for (let index = 0; index < getList().items.length; index += 1) {
      await scrollToIndex(index);
      if (index === getList().items.length - 1) {
        await act(() => getList().loadMore());
        await waitUntilIdle();
      }
    }
  }

  async function returnToForeground() {
    await device.setAppState('active');
    await waitUntilIdle();
  }

  await waitUntilIdle();
  await scrollThroughList();
  await scrollToIndex(MIDDLE_INDEX);
  getPage.mockClear();

  return {
    getList,
    getPage,
    returnToForeground,
    scrollThroughList,
    scrollToIndex,
    serverItems,
    store,
    waitUntilIdle,
  };
}

function addItems(items, count) {
  for (let number = 1; number <= count; number += 1) {
    items.unshift(buildItem(-number));
  }
}

function moveItem(items, index, position) {
  items[index] = { ...items[index], position };
  items.sort((first, second) => first.position - second.position);
}

describe.each([
  ['added an item', items => addItems(items, 1)],
  ['removed the first item', items => items.shift()],
  ['moved an item to the start', items => moveItem(items, 50, -1)],
  [
    'changed a visible item',
    items =>
      (items[MIDDLE_INDEX] = { ...items[MIDDLE_INDEX], status: 'ready' }),
  ],
])('a refetch after another device has %s', (_, changeItems) => {
  test('requests the first page and three around the visible item', async () => {
    const { getPage, returnToForeground, serverItems } =
      await renderLoadedList();
    changeItems(serverItems);

    await returnToForeground();

    expect(getPage.mock.calls.flat()).toEqual([undefined, '26', '29', '32']);
  });

  test('keeps every loaded item and repeats none', async () => {
    const { getList, returnToForeground, serverItems } =
      await renderLoadedList();
    changeItems(serverItems);

    await returnToForeground();

    expect(getList().items).toEqual(serverItems);
  });
});

test('drops a visible item that another device has removed', async () => {
  const { getList, returnToForeground, serverItems } = await renderLoadedList();
  serverItems.splice(MIDDLE_INDEX, 1);

  await returnToForeground();

  expect(getList().items).toEqual(serverItems);
});

test.each([
  ['added several pages of items', items => addItems(items, 10)],
  ['removed an item out of view', items => items.splice(10, 1)],
  ['removed the item of a cursor', items => items.splice(11, 1)],
  ['removed most items', items => items.splice(4, 50)],
  ['moved the first item out of view', items => moveItem(items, 0, 45.5)],
])(
  'catches up while scrolling after another device has %s',
  async (_, changeItems) => {
    const { getList, returnToForeground, scrollThroughList, serverItems } =
      await renderLoadedList();
    changeItems(serverItems);
    await returnToForeground();

    await scrollThroughList();

    expect(getList().items).toEqual(serverItems);
  },
);

test('keeps the later pages when the first one ends at the cursor of the third', async () => {
  const { getList, returnToForeground, serverItems } = await renderLoadedList();
  serverItems.splice(1, PAGE_SIZE);

  await returnToForeground();

  expect(getList().items).toEqual(expect.arrayContaining(serverItems));
});

test('drops a removed item that ended the first page', async () => {
  const { getList, returnToForeground, serverItems } = await renderLoadedList();
  serverItems.splice(PAGE_SIZE - 1, 1);

  await returnToForeground();

  expect(getList().items).toEqual(serverItems);
});

test('loses no item to a page whose old cursor is inside the first page', async () => {
  const {
    getList,
    returnToForeground,
    scrollThroughList,
    scrollToIndex,
    serverItems,
  } = await renderLoadedList();
  await scrollToIndex(3 * PAGE_SIZE);
  serverItems.splice(0, PAGE_SIZE + 1);
  await returnToForeground();

  await scrollThroughList();

  expect(getList().items).toEqual(serverItems);
});

test('repeats no item when more are loaded after a stale page', async () => {
  const { getList, returnToForeground, serverItems, waitUntilIdle } =
    await renderLoadedList();
  await act(() => getList().refresh());
  await waitUntilIdle();
  await act(() => getList().loadMore());
  await waitUntilIdle();
  serverItems.splice(0, PAGE_SIZE + 1);
  await returnToForeground();

  await act(() => getList().loadMore());

  await waitUntilIdle();
  const ids = getList().items.map(({ id }) => id);
  expect(ids).toEqual([...new Set(ids)]);
});

/** Makes `respond` answer the request that follows the one for the first page. */
function interceptStalePageRequest(getPage, respond) {
  getPage
    .mockImplementationOnce(getPage.getMockImplementation())
    .mockImplementationOnce(respond);
}

test('requests a stale page again on a scroll after a failure', async () => {
  const { getList, getPage, returnToForeground, scrollToIndex, serverItems } =
    await renderLoadedList();
  serverItems.splice(MIDDLE_INDEX + 1, 1);
  interceptStalePageRequest(getPage, () =>
    Promise.reject(new RequestError({ code: 'network_error' })),
  );
  await returnToForeground();
  expect(getPage).toHaveBeenCalledTimes(2);

  await scrollToIndex(MIDDLE_INDEX - 1);

  expect(getList().items).toEqual(serverItems);
});

test('does not restore an item that was deleted while its page was requested', async () => {
  const {
    getList,
    getPage,
    returnToForeground,
    serverItems,
    store,
    waitUntilIdle,
  } = await renderLoadedList();
  let sendResponse;
  interceptStalePageRequest(getPage, cursor => {
    const page = buildKeysetPage(serverItems, cursor);
    return new Promise(resolve => (sendResponse = () => resolve(page)));
  });
  await returnToForeground();
  const [{ id }] = serverItems.splice(MIDDLE_INDEX - PAGE_SIZE, 1);
  await act(() =>
    store.dispatch(documentsApi.endpoints.deleteDocument.initiate(id)),
  );
  await waitUntilIdle();

  sendResponse();

  await waitUntilIdle();
  expect(getList().items).toEqual(serverItems);
});

test('requests only the first page on pull to refresh', async () => {
  const { getList, getPage, serverItems, waitUntilIdle } =
    await renderLoadedList();

  await act(() => getList().refresh());

  await waitUntilIdle();
  expect(getList().items).toEqual(serverItems.slice(0, PAGE_SIZE));
  expect(getPage).toHaveBeenCalledTimes(1);
});
