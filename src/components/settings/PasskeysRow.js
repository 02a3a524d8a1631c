import KeyRound from 'lucide-react-native/icons/key-round';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDeletePasskeyMutation,
  useGetPasskeysQuery,
} from '../../api/passkeysApi';
import { useNotices } from '../../context/NoticeContext';
import { BottomSheet } from '../common/BottomSheet';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { LoadingState } from '../common/LoadingState';
import { PasskeyList } from './PasskeyList';
import { SettingsRow } from './SettingsRow';

export const PasskeysRow = () => {
  const { t } = useTranslation('account');
  const { showToast, showErrorToast } = useNotices();
  const { data: passkeys, isError, error, refetch } = useGetPasskeysQuery();
  const [deletePasskey, deletion] = useDeletePasskeyMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [passkeyToRemove, setPasskeyToRemove] = useState(null);

  const confirmRemoval = async () => {
    await deletePasskey(passkeyToRemove.id)
      .unwrap()
      .then(() => showToast(t('passkeys.remove.done')), showErrorToast);
    setPasskeyToRemove(null);
  };

  return (
    <>
      <SettingsRow
        icon={KeyRound}
        title={t('passkeys.title')}
        value={passkeys?.length || undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible && passkeyToRemove === null}
        onClose={() => setIsSheetVisible(false)}
        title={t('passkeys.title')}
        description={t('passkeys.description')}
      >
        {passkeys ? (
          <PasskeyList passkeys={passkeys} onRemove={setPasskeyToRemove} />
        ) : (
          <LoadingState
            rowCount={1}
            errorTitle={t('passkeys.loadError')}
            error={isError && error}
            onRetry={refetch}
          />
        )}
      </BottomSheet>
      <ConfirmationSheet
        isVisible={passkeyToRemove !== null}
        onClose={() => setPasskeyToRemove(null)}
        icon={Trash2}
        title={t('passkeys.remove.title')}
        description={t('passkeys.remove.description')}
        confirmLabel={t('passkeys.remove.confirm')}
        isLoading={deletion.isLoading}
        onConfirm={confirmRemoval}
      />
    </>
  );
};
