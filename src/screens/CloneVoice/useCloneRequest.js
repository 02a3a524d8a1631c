import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

import { useCloneVoiceMutation } from '../../api/voicesApi';

/**
 * Submits a clone. Resubmitting the same name and file reuses the idempotency
 * key, so a retry after a lost response is not charged again.
 */
export function useCloneRequest() {
  const [cloneVoice, { data: voice, error, isLoading, originalArgs }] =
    useCloneVoiceMutation();
  const [uploadProgress, setUploadProgress] = useState(0);

  const submitClone = ({ name, consent, file }) => {
    // The server has refunded a failed clone, and keeps that result for its key.
    const isRetry =
      name === originalArgs?.name &&
      file === originalArgs.file &&
      error?.code !== 'provider_failed';

    setUploadProgress(0);
    cloneVoice({
      name,
      consent,
      file,
      idempotencyKey: isRetry ? originalArgs.idempotencyKey : nanoid(),
      onUploadProgress: ({ sentBytes, totalBytes }) =>
        setUploadProgress(sentBytes / totalBytes),
    });
  };

  return {
    submitClone,
    voice,
    error,
    submittedFile: originalArgs?.file,
    isSubmitting: isLoading,
    uploadProgress,
  };
}
