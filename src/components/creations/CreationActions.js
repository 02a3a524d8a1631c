import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { useCreationActions } from '../../hooks/useCreationActions';
import { PermissionDeniedSheet } from '../common/PermissionDeniedSheet';
import { ActionRow } from './ActionRow';

export const CreationActions = ({ creation, variant }) => {
  const { t } = useTranslation('common');
  const actions = useCreationActions(creation);

  return (
    <>
      <ActionRow
        variant={variant}
        buttons={[
          {
            label: t('save'),
            icon: Download,
            isLoading: actions.isSaving,
            onPress: actions.saveCreation,
          },
          {
            label: t('share'),
            icon: Share2,
            isLoading: actions.isSharing,
            onPress: actions.shareCreation,
          },
          { label: t('report'), icon: Flag, onPress: actions.reportCreation },
        ]}
      />
      <PermissionDeniedSheet {...actions.permissionSheetProps} />
    </>
  );
};
