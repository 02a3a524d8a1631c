import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../utils/formatNumber';
import { Avatar } from '../common/Avatar';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SettingsRow } from './SettingsRow';

export const AccountGroup = ({ account }) => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar email={account.email} />}
        title={account.email}
        titleLineCount={1}
        subtitle={t(`plans:fullNames.${account.plan}`)}
        hasChevron
        onPress={() => navigation.navigate('Plans')}
      />
      <SettingsRow
        icon={History}
        title={t('account:history.title')}
        value={formatNumber(account.creditBalance)}
        onPress={() => navigation.navigate('CreditHistory')}
      />
      {account.teamId && (
        <SettingsRow
          icon={Users}
          title={t('team:title')}
          onPress={() => navigation.navigate('Team')}
        />
      )}
    </ListGroup>
  );
};
