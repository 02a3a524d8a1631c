import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { getPageItems } from '../api/pagination';
import { refreshStalePage } from '../api/stalePages';

/**
 * Adapts the result of an infinite query hook to a list. Cached items stay
 * readable when a refetch fails, so `error` is set only when there are none.
 * `onViewableItemsChanged` is for a list whose keys are the ids of `items`.
 */
export const usePagedList = ({
  endpointName,
  originalArgs,
  currentData,
  error,
  isFetching,
  isFetchingNextPage,
  hasNextPage,
  fetchNextPage,
  refetch,
}) => {
  const dispatch = useDispatch();
  const visibleIdsRef = useRef([]);
  const items = useMemo(() => getUniqueItems(currentData), [currentData]);

  const refreshVisiblePage = useCallback(() => {
    if (currentData && !isFetching) {
      dispatch(
        refreshStalePage(endpointName, originalArgs, visibleIdsRef.current),
      );
    }
  }, [currentData, dispatch, endpointName, isFetching, originalArgs]);

  useEffect(refreshVisiblePage, [refreshVisiblePage]);

  const onViewableItemsChanged = ({ viewableItems }) => {
    visibleIdsRef.current = viewableItems.map(({ key }) => key);
    refreshVisiblePage();
  };

  const loadMore = () => {
    if (hasNextPage && !isFetching) {
      fetchNextPage();
    }
  };

  return {
    items,
    isLoading: !currentData && isFetching,
    error: currentData || isFetching ? undefined : error,
    // The user is at the start of the list, so later pages load again on demand.
    refresh: () => refetch({ refetchCachedPages: false }),
    isLoadingMore: isFetchingNextPage,
    loadMore,
    onViewableItemsChanged,
  };
};

/** The page after a stale one has an outdated cursor, so it can repeat earlier items. */
function getUniqueItems(data) {
  const itemsById = new Map(getPageItems(data).map(item => [item.id, item]));
  return [...itemsById.values()];
}
