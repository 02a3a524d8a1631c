import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { signOut } from '../../store/sessionThunks';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { SettingsRow } from './SettingsRow';

export const SignOutRow = () => {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SettingsRow
        icon={LogOut}
        isIconMirrored
        title={t('signOut.label')}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('signOut.title')}
        description={t('signOut.description')}
        confirmLabel={t('signOut.label')}
        isDestructive={false}
        onConfirm={() => dispatch(signOut())}
      />
    </>
  );
};
