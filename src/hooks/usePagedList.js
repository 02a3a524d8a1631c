import { useMemo } from 'react';
import { getPageItems } from '../api/pagination';

/**
 * Adapts the result of an infinite query hook to a list. Cached items stay
 * readable when a refetch fails, so `error` is set only when there are none.
 */
export const usePagedList = ({
  currentData,
  error,
  isFetching,
  isFetchingNextPage,
  hasNextPage,
  fetchNextPage,
  refetch,
}) => {
  const items = useMemo(() => getPageItems(currentData), [currentData]);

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
  };
};
