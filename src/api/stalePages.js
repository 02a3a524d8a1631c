import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { baseApi, writeQueryData } from './baseApi';
import { RequestError } from './errors';
import { sendRequest } from './requests';

/**
 * @typedef {object} Page
 * @property {Array<{ id: string }>} items
 * @property {string | null} nextCursor
 * @property {{ url: string, params?: object }} [listRequest] The request for this page, without its cursor.
 * @property {boolean} [isStale] The server may have other items at this page's cursor.
 */

/** Mutations that patch a cached list before the server has applied them. */
const OPTIMISTIC_ENDPOINTS = ['deleteConversation', 'updateConversation'];

/** The cached lists for which a stale page is being requested. */
const refreshingLists = new WeakSet();

export function buildPageRequest({ url, params }, cursor) {
  return { url, params: { ...params, cursor: cursor || undefined } };
}

/**
 * Thunk that requests the first stale page among those that hold `visibleIds`
 * and their two neighbours. After a failure the page stays readable and stale.
 */
export const refreshStalePage =
  (endpointName, arg, visibleIds) => async (dispatch, getState) => {
    await dispatch(waitForOptimisticMutations());
    const selectList = baseApi.endpoints[endpointName].select(arg);
    const { data: list } = selectList(getState());
    const pageIndex = list ? findStalePageIndex(list.pages, visibleIds) : -1;
    if (pageIndex === -1 || refreshingLists.has(list)) {
      return;
    }

    const stalePage = list.pages[pageIndex];
    const { listRequest } = stalePage;
    refreshingLists.add(list);
    try {
      const response = await dispatch(
        sendRequest(buildPageRequest(listRequest, list.pageParams[pageIndex])),
      );
      // A change or a fetch that began in the meantime is newer than `response`.
      const { data: currentList, isLoading } = selectList(getState());
      if (currentList === list && !isLoading) {
        const page = copyWithStructuralSharing(stalePage, {
          ...response,
          listRequest,
        });
        dispatch(
          writeQueryData(endpointName, arg, replacePage(list, pageIndex, page)),
        );
      }
    } catch (error) {
      if (!(error instanceof RequestError)) {
        throw error;
      }
    } finally {
      refreshingLists.delete(list);
    }
  };

/** Thunk. A page requested during such a mutation could undo its patch. */
const waitForOptimisticMutations = () => async dispatch => {
  const mutation = dispatch(baseApi.util.getRunningMutationsThunk()).find(
    ({ arg }) => OPTIMISTIC_ENDPOINTS.includes(arg.endpointName),
  );
  if (mutation) {
    await mutation;
    await dispatch(waitForOptimisticMutations());
  }
};

function findStalePageIndex(pages, visibleIds) {
  if (!pages.some(page => page.isStale)) {
    return -1;
  }
  const isVisible = pages.map(page =>
    page.items.some(({ id }) => visibleIds.includes(id)),
  );
  return pages.findIndex(
    (page, index) =>
      page.isStale &&
      (isVisible[index - 1] || isVisible[index] || isVisible[index + 1]),
  );
}

/**
 * Returns `list` with `newPage`, a response, at `pageIndex`, and without its
 * items on other pages. If that page now ends elsewhere, the next one takes the
 * items that overflow it and is stale.
 */
export function replacePage(list, pageIndex, newPage) {
  const newIds = new Set(newPage.items.map(({ id }) => id));
  const removeDuplicates = (page, index) => {
    const items = page.items.filter(({ id }) => !newIds.has(id));
    // An outdated cursor can return items that still belong to an earlier page.
    const isStale = page.isStale || index < pageIndex;
    return items.length < page.items.length
      ? { ...page, items, isStale }
      : page;
  };

  const pageCount = newPage.nextCursor ? list.pages.length : pageIndex + 1;
  const pages = list.pages.slice(0, pageCount).map(removeDuplicates);
  const pageParams = list.pageParams.slice(0, pageCount);
  pages[pageIndex] = newPage;

  const nextPage = pages[pageIndex + 1];
  if (nextPage && pageParams[pageIndex + 1] !== newPage.nextCursor) {
    const overflowItems = findOverflowItems(list.pages, pageIndex, newPage);
    pages[pageIndex + 1] = {
      ...nextPage,
      items: [...overflowItems, ...nextPage.items],
      isStale: true,
    };
    pageParams[pageIndex + 1] = newPage.nextCursor;
  }
  return { pages, pageParams };
}

/** Returns the items of the page at `pageIndex` that follow the end of `newPage`. */
function findOverflowItems(pages, pageIndex, newPage) {
  const hasItem = (page, item) => page.items.some(({ id }) => id === item?.id);
  const endsOnLaterPage = pages
    .slice(pageIndex + 1)
    .some(page => hasItem(page, newPage.items.at(-1)));
  if (endsOnLaterPage) {
    return [];
  }
  const { items } = pages[pageIndex];
  return items.slice(items.findLastIndex(item => hasItem(newPage, item)) + 1);
}
