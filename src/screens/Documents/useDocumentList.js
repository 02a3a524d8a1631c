import {
  documentsApi,
  PROCESSING_POLL_INTERVAL_MS,
  useGetDocumentsInfiniteQuery,
} from '../../api/documentsApi';
import { getPageItems } from '../../api/pagination';
import { usePagedList } from '../../hooks/usePagedList';

/** The user's documents as a paged list, polled while any of them is processing. */
export function useDocumentList() {
  const { data } = documentsApi.endpoints.getDocuments.useInfiniteQueryState();
  const isProcessing = getPageItems(data).some(
    ({ status }) => status === 'processing',
  );

  return usePagedList(
    useGetDocumentsInfiniteQuery(undefined, {
      pollingInterval: isProcessing ? PROCESSING_POLL_INTERVAL_MS : 0,
      skipPollingIfUnfocused: true,
    }),
  );
}
