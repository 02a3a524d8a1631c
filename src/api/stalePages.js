import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { baseApi, writeQueryData } from './baseApi';
import { RequestError } from './errors';
import { sendRequest } from './requests';

/**
 * @typedef {object} Page
 * @property {Array<{ id: string }>} items
 * @property {string | null} nextCursor
 * @property {{ url: string, params?: object }} [listRequest] Set on every page after the first.
 * @property {boolean} [isStale] The server may have other items at this page's cursor.
 */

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

function findStalePageIndex(pages, visibleIds) {
  const isVisible = page =>
    page.items.some(({ id }) => visibleIds.includes(id));
  const visiblePages = pages.some(page => page.isStale)
    ? pages.filter(isVisible)
    : [];
  return pages.findIndex(
    (page, index) =>
      page.isStale &&
      [pages[index - 1], page, pages[index + 1]].some(nearPage =>
        visiblePages.includes(nearPage),
      ),
  );
}

/**
 * Returns `list` with `newPage`, a response, at `pageIndex`. If that page now
 * ends elsewhere, the next one takes the items that overflow it and is stale.
 */
export function replacePage(list, pageIndex, newPage) {
  const newIds = new Set(newPage.items.map(({ id }) => id));
  const isInNewPage = ({ id }) => newIds.has(id);
  const removeDuplicates = page =>
    page.items.some(isInNewPage)
      ? { ...page, items: page.items.filter(item => !isInNewPage(item)) }
      : page;

  const pageCount = newPage.nextCursor ? list.pages.length : pageIndex + 1;
  const pages = list.pages.slice(0, pageCount).map(removeDuplicates);
  const pageParams = list.pageParams.slice(0, pageCount);
  pages[pageIndex] = newPage;

  const nextPage = pages[pageIndex + 1];
  if (nextPage && pageParams[pageIndex + 1] !== newPage.nextCursor) {
    const oldItems = list.pages[pageIndex].items;
    const overflowItems = oldItems.slice(
      oldItems.findLastIndex(isInNewPage) + 1,
    );
    pages[pageIndex + 1] = {
      ...nextPage,
      items: [...overflowItems, ...nextPage.items],
      isStale: true,
    };
    pageParams[pageIndex + 1] = newPage.nextCursor;
  }
  return { pages, pageParams };
}
