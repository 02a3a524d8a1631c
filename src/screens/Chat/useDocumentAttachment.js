import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDocument } from '../../hooks/useDocument';
import { useDocumentUpload } from '../../hooks/useDocumentUpload';

/** Picks and uploads a document, and calls `onReady(documentId)` once it is processed. */
export const useDocumentAttachment = onReady => {
  const isFocused = useIsFocused();
  const [documentId, setDocumentId] = useState(undefined);
  const document = useDocument(documentId);
  const { upload, pickAndUploadDocument, cancelUpload, retryUpload } =
    useDocumentUpload({ onUploaded: ({ id }) => setDocumentId(id) });
  const isReady = document?.status === 'ready';

  const detachDocument = () => setDocumentId(undefined);

  const handleReady = useEffectEvent(() => {
    detachDocument();
    onReady(documentId);
  });

  useEffect(() => {
    if (isReady && isFocused) {
      handleReady();
    }
  }, [isReady, isFocused]);

  return {
    upload,
    document,
    isPending:
      Boolean(upload && !upload.error) || document?.status === 'processing',
    pickDocument: pickAndUploadDocument,
    cancelUpload,
    retryUpload,
    detachDocument,
  };
};
