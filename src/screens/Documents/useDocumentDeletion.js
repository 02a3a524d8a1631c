import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteDocumentMutation } from '../../api/documentsApi';
import { useNotices } from '../../context/NoticeContext';
import { isolateLtr } from '../../utils/script';

/**
 * `requestDeletion` deletes a failed document at once, and any other after the
 * user confirms in the `ConfirmationSheet` that takes `confirmationProps`.
 */
export function useDocumentDeletion() {
  const { t } = useTranslation('documents');
  const { showErrorToast } = useNotices();
  const [deleteDocument, { isLoading }] = useDeleteDocumentMutation();
  const [selectedDocument, setSelectedDocument] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const submitDeletion = useCallback(
    async document => {
      const { error } = await deleteDocument(document.id);
      setIsConfirming(false);
      if (error) {
        showErrorToast(error);
      }
    },
    [deleteDocument, showErrorToast],
  );

  const requestDeletion = useCallback(
    document => {
      if (document.status === 'failed') {
        submitDeletion(document);
      } else {
        setSelectedDocument(document);
        setIsConfirming(true);
      }
    },
    [submitDeletion],
  );

  const confirmationProps = {
    isVisible: isConfirming,
    isLoading,
    icon: Trash2,
    title: t('deletion.title'),
    description:
      selectedDocument &&
      t('deletion.description', {
        fileName: isolateLtr(selectedDocument.fileName),
      }),
    confirmLabel: t('common:delete'),
    onConfirm: () => submitDeletion(selectedDocument),
    onClose: () => setIsConfirming(false),
  };

  return { requestDeletion, confirmationProps };
}
