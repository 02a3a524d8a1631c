import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { evictCreation } from '../api/creationsApi';
import { CREATION_KINDS } from '../constants/creations';
import { useNotices } from '../context/NoticeContext';
import { useReportSheet } from '../context/ReportSheetContext';
import { useServices } from '../context/ServicesContext';
import { useAsyncAction } from './useAsyncAction';
import { useAuthorizedSource } from './useAuthorizedSource';

/** Save, Share and Report for a finished `creation`. The caller renders the permission sheet. */
export function useCreationActions(creation) {
  const { t } = useTranslation('gallery');
  const { mediaCache, mediaLibrary, sharing } = useServices();
  const { showToast, showErrorToast } = useNotices();
  const dispatch = useDispatch();
  const getSource = useAuthorizedSource();
  const openReportSheet = useReportSheet();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const { id, kind, fileUrl } = creation;

  const downloadFile = async () => ({
    uri: await mediaCache.resolveUri(getSource(fileUrl)),
    name: `khayal-${id.slice(-8)}.${fileUrl.split('.').pop()}`,
  });

  const handleSaveError = error => {
    if (error.code === 'permission_denied') {
      setIsPermissionDenied(true);
    } else {
      showErrorToast(error);
    }
  };

  const [saveCreation, { isRunning: isSaving }] = useAsyncAction(
    async () => {
      const isSaved = await mediaLibrary.save({
        ...(await downloadFile()),
        kind,
      });
      if (isSaved) {
        showToast(kind === 'audio' ? t('savedToFiles') : t('savedToPhotos'));
      }
    },
    { onError: handleSaveError },
  );

  const [shareCreation, { isRunning: isSharing }] = useAsyncAction(
    async () =>
      sharing.shareFile({
        ...(await downloadFile()),
        type: CREATION_KINDS[kind].mimeType,
      }),
    { onError: showErrorToast },
  );

  const reportCreation = () =>
    openReportSheet({
      targetType: 'creation',
      targetId: id,
      kind,
      onReported: () => dispatch(evictCreation(creation)),
    });

  const permissionSheetProps = {
    permission: 'photoLibrary',
    isVisible: isPermissionDenied,
    onClose: () => setIsPermissionDenied(false),
  };

  return {
    saveCreation,
    isSaving,
    shareCreation,
    isSharing,
    reportCreation,
    permissionSheetProps,
  };
}
