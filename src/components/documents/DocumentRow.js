import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetCatalogQuery } from '../../api/catalogApi';
import { useFormatters } from '../../hooks/useFormatters';
import { formatFileSize } from '../../utils/fileSize';
import { isolateLtr } from '../../utils/script';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ProgressRing } from '../common/ProgressRing';
import { FileRow } from './FileRow';
import { formatPageRanges } from './formatPageRanges';

const STATUS_APPEARANCES = {
  processing: { icon: FileText, iconTint: 'neutral', badgeTint: 'warning' },
  ready: { icon: FileText, iconTint: 'documents', badgeTint: 'success' },
  failed: { icon: FileX, iconTint: 'danger', badgeTint: 'danger' },
};

/** Each of `onAsk` and `onDelete` adds its button. */
export const DocumentRow = ({
  document,
  isPressDisabled,
  onPress,
  onAsk,
  onDelete,
}) => {
  const { t } = useTranslation('documents');
  const { joinMetadata } = useFormatters();
  const { data: catalog } = useGetCatalogQuery();
  const { fileName, status, errorCode, pages, sizeBytes, unreadPageNumbers } =
    document;
  const { icon, iconTint, badgeTint } = STATUS_APPEARANCES[status];

  const describeFailure = () => ({
    detail: t(`failures.${errorCode}.reason`, {
      pageLimit: catalog?.limits.documentPages,
    }),
    note: t(`failures.${errorCode}.nextStep`),
  });

  const describeContent = () => ({
    detail: joinMetadata([
      pages > 0 && t('pageCount', { count: pages }),
      isolateLtr(formatFileSize(sizeBytes)),
    ]),
    note:
      unreadPageNumbers.length > 0 &&
      t('unreadPages', {
        count: unreadPageNumbers.length,
        ranges: formatPageRanges(unreadPageNumbers)
          .map(isolateLtr)
          .join(t('listSeparator')),
      }),
  });

  return (
    <FileRow
      {...(status === 'failed' ? describeFailure() : describeContent())}
      fileName={fileName}
      icon={icon}
      iconTint={iconTint}
      badge={{ label: t(`statuses.${status}`), tint: badgeTint }}
      isPressDisabled={isPressDisabled}
      onPress={onPress}
      actions={
        <>
          {status === 'processing' && (
            <View style={styles.progress}>
              <ProgressRing label={t('statuses.processing')} />
            </View>
          )}
          {onAsk && (
            <Button
              variant="soft"
              size="small"
              label={t('ask')}
              aria-label={t('askAbout', { fileName })}
              onPress={onAsk}
            />
          )}
          {onDelete && (
            <IconButton
              icon={Trash2}
              label={t('removeFile', { fileName })}
              onPress={onDelete}
            />
          )}
        </>
      }
    />
  );
};

const styles = StyleSheet.create({ progress: { paddingHorizontal: 12 } });
