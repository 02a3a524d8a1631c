import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateAccountMutation } from '../../api/accountApi';
import { useNotices } from '../../context/NoticeContext';
import { useVoices } from '../../hooks/useVoices';
import { SettingsRow } from '../settings/SettingsRow';
import { VoicePickerSheet } from './VoicePickerSheet';

export const DefaultVoiceRow = () => {
  const { t } = useTranslation('voice');
  const { showErrorToast } = useNotices();
  const selection = useVoices();
  const [updateAccount] = useUpdateAccountMutation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const saveDefaultVoice = defaultVoiceId =>
    updateAccount({ defaultVoiceId }).unwrap().catch(showErrorToast);

  return (
    <>
      <SettingsRow
        icon={AudioLines}
        title={t('voices.default')}
        value={selection.selectedVoice?.name}
        onPress={() => setIsPickerVisible(true)}
      />
      <VoicePickerSheet
        isVisible={isPickerVisible}
        title={t('voices.default')}
        description={t('voices.defaultDescription')}
        selection={selection}
        onSelect={saveDefaultVoice}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
};
