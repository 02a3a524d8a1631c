import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDeleteVoiceMutation,
  useRenameVoiceMutation,
} from '../../api/voicesApi';
import { Button } from '../../components/common/Button';
import { ConfirmationSheet } from '../../components/common/ConfirmationSheet';
import { InlineAlert } from '../../components/common/InlineAlert';
import { RenameSheet } from '../../components/common/RenameSheet';
import { Section } from '../../components/common/Section';
import { VoiceList } from '../../components/voice/VoiceList';
import { useContextMenu } from '../../context/ContextMenuContext';
import { useNotices } from '../../context/NoticeContext';
import { useUpgradeSheet } from '../../hooks/useUpgradeSheet';

/** The voice list with Clone, Rename and Delete. `selection` is the result of `useVoices`. */
export const VoiceSection = ({ catalog, plan, selection, onSelect }) => {
  const { t } = useTranslation('voice');
  const navigation = useNavigation();
  const openContextMenu = useContextMenu();
  const openUpgradeSheet = useUpgradeSheet();
  const { showToast, showErrorToast } = useNotices();
  const [renameVoice] = useRenameVoiceMutation();
  const [deleteVoice, { isLoading: isDeleting }] = useDeleteVoiceMutation();
  const [voiceToRename, setVoiceToRename] = useState(null);
  const [voiceToDelete, setVoiceToDelete] = useState(null);
  const [wasCloneRefused, setWasCloneRefused] = useState(false);

  const limit = plan.clonedVoiceLimit;
  const hasReachedLimit = selection.clonedVoiceCount >= limit;

  const handleClone = () => {
    if (limit === 0) {
      openUpgradeSheet('cloning');
      return;
    }
    setWasCloneRefused(hasReachedLimit);
    if (!hasReachedLimit) {
      navigation.navigate('CloneVoice');
    }
  };

  const openOptions = (voice, event) =>
    openContextMenu({
      event,
      items: [
        {
          icon: Pencil,
          label: t('common:rename'),
          onPress: () => setVoiceToRename(voice),
        },
        {
          icon: Trash2,
          label: t('common:delete'),
          isDestructive: true,
          onPress: () => setVoiceToDelete(voice),
        },
      ],
    });

  const handleDelete = async () => {
    const { error } = await deleteVoice(voiceToDelete.id);
    setVoiceToDelete(null);
    if (error) {
      showErrorToast(error);
    } else {
      showToast(t('voices.deleted'));
    }
  };

  const cloneButton = catalog.capabilities.cloning && (
    <Button
      variant="link"
      icon={Plus}
      label={t('clone.title')}
      onPress={handleClone}
    />
  );

  return (
    <Section title={t('voices.title')} action={cloneButton}>
      {wasCloneRefused && hasReachedLimit && (
        <InlineAlert
          tint="warning"
          title={t('clone.limitTitle')}
          description={t('clone.limitDescription', { limit })}
        />
      )}
      <VoiceList
        selection={selection}
        onSelect={onSelect}
        onOptionsPress={openOptions}
      />
      <RenameSheet
        isVisible={voiceToRename !== null}
        title={t('voices.renameTitle')}
        label={t('voices.name')}
        initialValue={voiceToRename?.name}
        maxLength={catalog.limits.voiceNameCharacters}
        onSave={name => renameVoice({ id: voiceToRename.id, name }).unwrap()}
        onClose={() => setVoiceToRename(null)}
      />
      <ConfirmationSheet
        isVisible={voiceToDelete !== null}
        icon={Trash2}
        title={t('voices.deleteTitle')}
        description={t('voices.deleteDescription', {
          name: voiceToDelete?.name,
        })}
        confirmLabel={t('common:delete')}
        isLoading={isDeleting}
        onConfirm={handleDelete}
        onClose={() => setVoiceToDelete(null)}
      />
    </Section>
  );
};
