import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetCatalogQuery } from '../api/catalogApi';
import { useUploadDocumentMutation } from '../api/documentsApi';
import { getErrorCode } from '../api/errors';
import { useNotices } from '../context/NoticeContext';
import { useServices } from '../context/ServicesContext';
import { isolateLtr } from '../utils/script';

/**
 * Picks one document and uploads it. `upload` is `{ file, progress, error }` until
 * the upload succeeds or is cancelled. An upload continues after its screen closes,
 * and then reports its result in a toast.
 */
export function useDocumentUpload({ onUploaded } = {}) {
  const { t } = useTranslation('documents');
  const { files, pickers } = useServices();
  const { showToast, showErrorToast } = useNotices();
  const { data: catalog } = useGetCatalogQuery();
  const [uploadDocument] = useUploadDocumentMutation();
  const [upload, setUpload] = useState(null);
  const requestRef = useRef(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const handleSuccess = (file, document) => {
    files.deleteFile(file.uri);
    if (isMountedRef.current) {
      setUpload(null);
      onUploaded?.(document);
    } else {
      showToast(t('upload.succeeded', { fileName: isolateLtr(file.name) }));
    }
  };

  const handleFailure = (file, error) => {
    if (isMountedRef.current) {
      setUpload({ file, error });
    } else {
      files.deleteFile(file.uri);
      showErrorToast(t('upload.failed', { fileName: isolateLtr(file.name) }));
    }
  };

  const handleProgress = ({ sentBytes, totalBytes }) =>
    setUpload(
      current => current && { ...current, progress: sentBytes / totalBytes },
    );

  const uploadFile = async file => {
    const limit = catalog?.limits.documentBytes ?? Infinity;
    if (file.size > limit) {
      handleFailure(file, { code: 'file_too_large', limit });
      return;
    }
    setUpload({ file, progress: 0 });
    requestRef.current = uploadDocument({
      file,
      onUploadProgress: handleProgress,
    });
    const { data: document, error } = await requestRef.current;
    if (document) {
      handleSuccess(file, document);
    } else if (getErrorCode(error) !== 'cancelled') {
      handleFailure(file, error);
    }
  };

  const pickAndUploadDocument = async () => {
    try {
      const file = await pickers.pickDocument();
      if (file) {
        cancelUpload();
        uploadFile(file);
      }
    } catch (error) {
      showErrorToast(error);
    }
  };

  /** Aborts a running upload, or dismisses a failed one. */
  const cancelUpload = () => {
    if (upload) {
      requestRef.current?.abort();
      files.deleteFile(upload.file.uri);
      setUpload(null);
    }
  };

  const retryUpload = () => {
    uploadFile(upload.file);
  };

  return { upload, pickAndUploadDocument, cancelUpload, retryUpload };
}
