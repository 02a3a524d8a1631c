import { baseApi } from './baseApi';
import { buildPageRequest, replacePage } from './stalePages';

// RTK Query reads a null page parameter as "no more pages".
const FIRST_PAGE_CURSOR = '';

export const EMPTY_PAGES = {
  pages: [{ items: [], nextCursor: null }],
  pageParams: [FIRST_PAGE_CURSOR],
};

/** The cached pages that each running refetch has yet to return, by its abort signal. */
const keptPagesByRefetch = new WeakMap();

/**
 * Returns the `infiniteQuery` options for a `{ items, nextCursor }` route.
 * `buildRequest` maps the query argument to `{ url, params }`.
 *
 * A refetch calls `queryFn` for every loaded page in turn. Only the first page
 * is requested: the others are kept as stale pages, for `refreshStalePage`.
 */
export function buildCursorQuery(buildRequest) {
  return {
    infiniteQueryOptions: {
      initialPageParam: FIRST_PAGE_CURSOR,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    queryFn: async ({ queryArg, pageParam }, api, extraOptions, baseQuery) => {
      const keptPage = keptPagesByRefetch.get(api.signal)?.shift();
      if (keptPage) {
        return { data: { ...keptPage, isStale: true } };
      }

      const listRequest = buildRequest(queryArg);
      const { data, error } = await baseQuery(
        buildPageRequest(listRequest, pageParam),
      );
      if (error) {
        return { error };
      }
      const page = { ...data, listRequest };
      const selectList = baseApi.endpoints[api.endpoint].select(queryArg);
      const { data: list } = selectList(api.getState());
      if (list && pageParam === FIRST_PAGE_CURSOR) {
        const { pages } = replacePage(list, 0, page);
        keptPagesByRefetch.set(api.signal, pages.slice(1));
      }
      return { data: page };
    },
  };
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
