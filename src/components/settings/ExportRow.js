import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { paths } from '../../api/paths';
import { useNotices } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAuthorizedSource } from '../../hooks/useAuthorizedSource';
import { ProgressRing } from '../common/ProgressRing';
import { SettingsRow } from './SettingsRow';

const ARCHIVE_FILE = { name: 'khayal-export.zip', type: 'application/zip' };

export const ExportRow = () => {
  const { t } = useTranslation('account');
  const { sharing } = useServices();
  const { showErrorToast } = useNotices();
  const getSource = useAuthorizedSource();

  const [exportData, { isRunning }] = useAsyncAction(
    () =>
      sharing.shareDownload({
        ...getSource(paths.accountExport),
        ...ARCHIVE_FILE,
      }),
    { onError: showErrorToast },
  );
  const progressText = isRunning ? t('export.preparing') : undefined;

  useAnnouncement(progressText);

  return (
    <SettingsRow
      icon={Download}
      title={t('export.title')}
      aria-busy={isRunning}
      value={progressText}
      trailing={isRunning && <ProgressRing size={18} />}
      hasChevron={!isRunning}
      onPress={exportData}
    />
  );
};
