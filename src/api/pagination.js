import { baseApi } from './baseApi';

// RTK Query reads a null page parameter as "no more pages".
const FIRST_PAGE_CURSOR = '';
const ALWAYS_REFETCHED_PAGE_COUNT = 3;

export const EMPTY_PAGES = {
  pages: [{ items: [], nextCursor: null }],
  pageParams: [FIRST_PAGE_CURSOR],
};

/**
 * Returns the `infiniteQuery` options for a `{ items, nextCursor }` route.
 * `buildRequest` maps the query argument to `{ url, params }`.
 */
export function buildCursorQuery(buildRequest) {
  return {
    infiniteQueryOptions: {
      initialPageParam: FIRST_PAGE_CURSOR,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    queryFn: ({ queryArg, pageParam }, api, extraOptions, baseQuery) => {
      const selectList = baseApi.endpoints[api.endpoint].select(queryArg);
      const page = findReusablePage(selectList(api.getState()).data, pageParam);
      if (page) {
        return { data: page };
      }
      const { url, params } = buildRequest(queryArg);
      const cursor = pageParam || undefined;
      return baseQuery({ url, params: { ...params, cursor } });
    },
  };
}

/**
 * A refetch asks for every loaded page in turn. Beyond the first few, a page is
 * requested again only if an added or removed item has changed its `cursor`.
 */
function findReusablePage(data, cursor) {
  const pageIndex = data?.pageParams.indexOf(cursor) ?? -1;
  return pageIndex >= ALWAYS_REFETCHED_PAGE_COUNT
    ? data.pages[pageIndex]
    : undefined;
}

export function getPageItems(data) {
  return data?.pages.flatMap(page => page.items) ?? [];
}

export function findPageItem(data, id) {
  return getPageItems(data).find(item => item.id === id);
}

export function removeMatchingPageItems(draft, isMatch) {
  draft.pages
    .filter(page => page.items.some(isMatch))
    .forEach(page => {
      page.items = page.items.filter(item => !isMatch(item));
    });
}

export function removePageItem(draft, id) {
  removeMatchingPageItems(draft, item => item.id === id);
}

/**
 * Replaces the item that has the id of `newItem`, or else inserts `newItem`
 * before the first item that satisfies `isSuccessor` (by default, at the start).
 * An item that belongs to a page that is not loaded yet is left out.
 */
export function upsertPageItem(draft, newItem, isSuccessor = () => true) {
  const existingItem = findPageItem(draft, newItem.id);
  const successorPage = draft.pages.find(page => page.items.some(isSuccessor));
  const lastPage = draft.pages.at(-1);
  if (existingItem) {
    Object.assign(existingItem, newItem);
  } else if (successorPage) {
    const { items } = successorPage;
    items.splice(items.findIndex(isSuccessor), 0, { ...newItem });
  } else if (!lastPage.nextCursor) {
    lastPage.items.push({ ...newItem });
  }
}
