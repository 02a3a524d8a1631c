import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import {
  useFinishPasskeyRegistrationMutation,
  useStartPasskeyRegistrationMutation,
} from '../../api/passkeysApi';
import { useNotices } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../common/Button';
import { ErrorAlert } from '../common/ErrorAlert';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

/** The account's passkeys, and the button that registers another. */
export const PasskeyList = ({ passkeys, onRemove }) => {
  const { t } = useTranslation('account');
  const services = useServices();
  const { showToast } = useNotices();
  const { formatDate, formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const [startRegistration] = useStartPasskeyRegistrationMutation();
  const [finishRegistration] = useFinishPasskeyRegistrationMutation();

  const [addPasskey, { isRunning, error }] = useAsyncAction(async () => {
    const { challengeId, publicKey } = await startRegistration().unwrap();
    const credential = await services.passkeys.createCredential(publicKey);
    if (credential) {
      await finishRegistration({ challengeId, credential }).unwrap();
      showToast(t('passkeys.added'));
    }
  });

  return (
    <>
      <ListGroup>
        {passkeys.length === 0 && (
          <ListRow
            leading={<IconTile icon={KeyRound} />}
            title={t('passkeys.empty.title')}
            subtitle={t('passkeys.empty.description')}
          />
        )}
        {passkeys.map(passkey => (
          <ListRow
            key={passkey.id}
            leading={<IconTile icon={KeyRound} tint="primary" />}
            title={t('passkeys.addedOn', {
              date: formatDate(passkey.createdAt),
            })}
            subtitle={
              passkey.lastUsedAt
                ? t('passkeys.lastUsed', {
                    date: formatDateTime(passkey.lastUsedAt),
                  })
                : t('passkeys.neverUsed')
            }
            trailing={
              <IconButton
                icon={Trash2}
                label={t('passkeys.remove.label', {
                  date: formatDateTime(passkey.createdAt),
                })}
                color="textMuted"
                onPress={() => onRemove(passkey)}
              />
            }
          />
        ))}
      </ListGroup>
      <ErrorAlert error={error} />
      <Button
        label={t('passkeys.add')}
        icon={Plus}
        isDisabled={!isOnline}
        isLoading={isRunning}
        onPress={addPasskey}
      />
    </>
  );
};
