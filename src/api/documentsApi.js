import {
  baseApi,
  rewriteQueryData,
  runOnSuccess,
  writeQueryData,
} from './baseApi';
import { unbindConversations } from './conversationsApi';
import { buildCursorQuery, removePageItem, upsertPageItem } from './pagination';
import { paths } from './paths';

/** @typedef {import('./schema').components['schemas']['Document']} Document */

export const PROCESSING_POLL_INTERVAL_MS = 1000;

const DOCUMENT_LIST_TAG = { type: 'Document', id: 'LIST' };

const rewriteDocumentList = recipe =>
  rewriteQueryData('getDocuments', undefined, recipe);

export const documentsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getDocuments: build.infiniteQuery({
      ...buildCursorQuery(() => ({ url: paths.documents })),
      providesTags: [DOCUMENT_LIST_TAG],
    }),

    getDocument: build.query({
      query: documentId => paths.document(documentId),
      providesTags: (result, error, id) => [{ type: 'Document', id }],
    }),

    getDocumentPage: build.query({
      query: ({ documentId, pageNumber }) =>
        paths.documentPage(documentId, pageNumber),
      keepUnusedDataFor: 0,
    }),

    uploadDocument: build.mutation({
      query: ({ file, onUploadProgress }) => ({
        url: paths.documents,
        method: 'POST',
        // Phones percent-encode the name of a file part, so it is also sent as text.
        form: { fileName: file.name, file },
        onUploadProgress,
      }),
      onQueryStarted: (upload, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, document => {
          dispatch(writeQueryData('getDocument', document.id, document));
          const isListCached = dispatch(
            rewriteDocumentList(draft => upsertPageItem(draft, document)),
          );
          if (!isListCached) {
            dispatch(baseApi.util.invalidateTags([DOCUMENT_LIST_TAG]));
          }
        }),
    }),

    deleteDocument: build.mutation({
      query: documentId => ({
        url: paths.document(documentId),
        method: 'DELETE',
      }),
      invalidatesTags: (result, error, id) =>
        error ? [] : [{ type: 'Document', id }],
      onQueryStarted: (documentId, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, () => {
          dispatch(
            rewriteDocumentList(draft => removePageItem(draft, documentId)),
          );
          dispatch(unbindConversations(documentId));
        }),
    }),
  }),
});

export const {
  useDeleteDocumentMutation,
  useGetDocumentPageQuery,
  useGetDocumentQuery,
  useGetDocumentsInfiniteQuery,
  useUploadDocumentMutation,
} = documentsApi;
