import { skipToken } from '@reduxjs/toolkit/query';

import {
  documentsApi,
  PROCESSING_POLL_INTERVAL_MS,
  useGetDocumentQuery,
} from '../api/documentsApi';

/**
 * Loads the document `documentId`, if given, and polls it while it is processing.
 *
 * @returns {import('../api/documentsApi').Document | undefined}
 */
export function useDocument(documentId) {
  const queryArgument = documentId ?? skipToken;
  const { currentData: document } =
    documentsApi.endpoints.getDocument.useQueryState(queryArgument);

  useGetDocumentQuery(queryArgument, {
    pollingInterval:
      document?.status === 'processing' ? PROCESSING_POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  return document;
}
