import {
  documentsApi,
  PROCESSING_POLL_INTERVAL_MS,
  useGetDocumentsInfiniteQuery,
} from '../../api/documentsApi';
import { usePagedList } from '../../hooks/usePagedList';

/** The user's documents as a paged list, polled while any of them is processing. */
export function useDocumentList() {
  const { data } = documentsApi.endpoints.getDocuments.useInfiniteQueryState();
  // Polling does not update a stale page that is out of view, so it would never end.
  const isProcessing = data?.pages.some(
    ({ isStale, items }) =>
      !isStale && items.some(({ status }) => status === 'processing'),
  );

  return usePagedList(
    useGetDocumentsInfiniteQuery(undefined, {
      pollingInterval: isProcessing ? PROCESSING_POLL_INTERVAL_MS : 0,
      skipPollingIfUnfocused: true,
    }),
  );
}
