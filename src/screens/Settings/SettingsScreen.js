import { useTranslation } from 'react-i18next';

import { useGetAccountQuery } from '../../api/accountApi';
import { ListGroup } from '../../components/common/ListGroup';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { AccountGroup } from '../../components/settings/AccountGroup';
import { DeleteAccountRow } from '../../components/settings/DeleteAccountRow';
import { ExportRow } from '../../components/settings/ExportRow';
import { PasskeysRow } from '../../components/settings/PasskeysRow';
import { PreferenceGroup } from '../../components/settings/PreferenceGroup';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { useArePasskeysAvailable } from '../../hooks/useArePasskeysAvailable';

const SettingsScreen = () => {
  const { t } = useTranslation('settings');
  const { data: account, isError, error, refetch } = useGetAccountQuery();
  const arePasskeysAvailable = useArePasskeysAvailable();

  return (
    <Screen isTabRoot title={t('title')} onRefresh={refetch}>
      {account ? (
        <AccountGroup account={account} />
      ) : (
        <LoadingState
          rowCount={2}
          errorTitle={t('loadError')}
          error={isError && error}
          onRetry={refetch}
        />
      )}
      <PreferenceGroup account={account} />
      <ListGroup>
        {arePasskeysAvailable && <PasskeysRow />}
        <ExportRow />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
        <DeleteAccountRow isTeamOwner={account?.role === 'owner'} />
      </ListGroup>
    </Screen>
  );
};

export default SettingsScreen;
