import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { formatFileSize, measureFileSize } from '../../utils/fileSize';
import { isolateLtr } from '../../utils/script';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { FileRow } from './FileRow';

/** Sending the same file again cannot resolve these. */
const PERMANENT_ERROR_CODES = [
  'empty_file',
  'file_too_large',
  'unsupported_format',
];

/** Shows the `upload` of `useDocumentUpload`: its progress, or why it failed. */
export const DocumentUploadRow = ({ upload, onCancel, onRetry }) => {
  const { t } = useTranslation('documents');
  const getErrorMessage = useErrorMessage();
  const { file, progress, error } = upload;

  const describeError = () =>
    error.code === 'unsupported_format'
      ? t('upload.unsupportedFormat')
      : getErrorMessage(error);

  useAnnouncement(error ? describeError() : t('statuses.uploading'));

  if (error) {
    return (
      <FileRow
        fileName={file.name}
        icon={FileX}
        iconTint="danger"
        badge={{ label: t('statuses.failed'), tint: 'danger' }}
        detail={isolateLtr(formatFileSize(file.size))}
        note={describeError()}
        actions={
          <>
            {!PERMANENT_ERROR_CODES.includes(error.code) && (
              <IconButton
                icon={RotateCw}
                color="primary"
                label={t('common:retry')}
                onPress={onRetry}
              />
            )}
            <IconButton
              icon={X}
              label={t('common:dismiss')}
              onPress={onCancel}
            />
          </>
        }
      />
    );
  }

  return (
    <FileRow
      fileName={file.name}
      icon={FileUp}
      badge={{ label: t('statuses.uploading'), tint: 'primary' }}
      detail={t('upload.progress', {
        sentAmount: measureFileSize(progress * file.size, file.size).amount,
        totalSize: isolateLtr(formatFileSize(file.size)),
      })}
      actions={
        <IconButton icon={X} label={t('upload.cancel')} onPress={onCancel} />
      }
      footer={
        <ProgressBar progress={progress} label={t('statuses.uploading')} />
      }
    />
  );
};
