import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteCreationMutation } from '../../api/creationsApi';
import { CREATION_KINDS } from '../../constants/creations';
import { useNotices } from '../../context/NoticeContext';
import { useCreationActions } from '../../hooks/useCreationActions';
import { Button } from '../common/Button';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { IconButton } from '../common/IconButton';
import { PermissionDeniedSheet } from '../common/PermissionDeniedSheet';
import { Screen } from '../common/Screen';
import { ActionRow } from '../creations/ActionRow';
import { CreationMedia } from './CreationMedia';
import { CreationPromptCard } from './CreationPromptCard';

export const CreationDetail = ({ creation }) => {
  const { t } = useTranslation('gallery');
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useNotices();
  const actions = useCreationActions(creation);
  const [deleteCreation, { isLoading: isDeleting }] =
    useDeleteCreationMutation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { kind, prompt, status } = creation;

  const reusePrompt = () =>
    navigation.navigate(CREATION_KINDS[kind].studioRoute, { prompt });

  const handleDelete = async () => {
    const { error } = await deleteCreation(creation);
    setIsConfirmingDeletion(false);
    if (error) {
      showErrorToast(error);
    } else {
      showToast(t('deletion.confirmation'));
    }
  };

  const fileButtons = [
    {
      label: t('common:share'),
      icon: Share2,
      isLoading: actions.isSharing,
      onPress: actions.shareCreation,
    },
    { label: t('common:report'), icon: Flag, onPress: actions.reportCreation },
  ];
  const deleteButton = {
    label: t('common:delete'),
    icon: Trash2,
    variant: 'dangerOutline',
    onPress: () => setIsConfirmingDeletion(true),
  };

  return (
    <Screen
      title={t(`kinds.${kind}`)}
      headerActions={
        status === 'done' && (
          <IconButton
            icon={Download}
            label={t('common:save')}
            isLoading={actions.isSaving}
            onPress={actions.saveCreation}
          />
        )
      }
      hasTallFooter
      footer={
        <>
          <Button
            label={t('reusePrompt')}
            icon={Repeat2}
            onPress={reusePrompt}
          />
          <ActionRow
            buttons={
              status === 'done'
                ? [...fileButtons, deleteButton]
                : [deleteButton]
            }
          />
        </>
      }
    >
      <CreationMedia creation={creation} />
      <CreationPromptCard creation={creation} />
      <PermissionDeniedSheet {...actions.permissionSheetProps} />
      <ConfirmationSheet
        isVisible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        icon={Trash2}
        title={t(`deletion.titles.${kind}`)}
        description={
          status === 'running'
            ? t('deletion.runningDescription')
            : t('deletion.description')
        }
        confirmLabel={t('common:delete')}
        isLoading={isDeleting}
        onConfirm={handleDelete}
      />
    </Screen>
  );
};
