import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { useGetTeamQuery } from '../../api/teamApi';
import { Badge } from '../../components/common/Badge';
import { BilingualText } from '../../components/common/BilingualText';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { InviteForm } from '../../components/team/InviteForm';
import { MemberList } from '../../components/team/MemberList';
import { Membership } from '../../components/team/Membership';
import { TeamBalance } from '../../components/team/TeamBalance';
import { useAccountPlan } from '../../hooks/useAccountPlan';
import { findPlan } from '../../utils/plans';

const TeamScreen = ({ navigation }) => {
  const { t } = useTranslation('team');
  const accountPlan = useAccountPlan();
  const teamQuery = useGetTeamQuery();

  // After a removal the cached team remains, and the server answers 404.
  const hasNoTeam = teamQuery.error?.code === 'not_found';
  const team = hasNoTeam ? undefined : teamQuery.data;

  const refresh = () =>
    Promise.all([teamQuery.refetch(), accountPlan.refetch()]);

  const renderContent = () => {
    if (hasNoTeam) {
      return (
        <EmptyState
          icon={Users}
          title={t('empty.title')}
          description={t('empty.description')}
          action={{
            label: t('plans:upgrade.seePlans'),
            onPress: () => navigation.navigate('Plans'),
          }}
        />
      );
    }
    if (team && accountPlan.plan) {
      return (
        <TeamDetails
          team={team}
          account={accountPlan.account}
          catalog={accountPlan.catalog}
        />
      );
    }
    return (
      <LoadingState
        errorTitle={t('loadError')}
        error={teamQuery.isError ? teamQuery.error : accountPlan.error}
        onRetry={refresh}
      />
    );
  };

  return (
    <Screen
      title={t('title')}
      headerActions={
        team?.isActive && (
          <Badge tint="primary" label={t('plans:names.business')} />
        )
      }
      onRefresh={refresh}
    >
      {renderContent()}
    </Screen>
  );
};

const TeamDetails = ({ team, account, catalog }) => {
  const { t } = useTranslation('team');
  const isOwner = team.ownerId === account.id;
  const usedSeatCount = team.members.length + team.invites.length;

  return (
    <>
      <TeamBalance
        team={team}
        monthlyCredits={findPlan(catalog, 'business').monthlyCredits}
        isOwner={isOwner}
      />
      {isOwner && team.isActive && (
        <InviteForm hasFreeSeat={usedSeatCount < team.seatLimit} />
      )}
      {isOwner ? (
        <MemberList team={team} usedSeatCount={usedSeatCount} />
      ) : (
        <Membership team={team} />
      )}
      <BilingualText variant="caption" color="textMuted" align="center">
        {t('privacyNote')}
      </BilingualText>
    </>
  );
};

export default TeamScreen;
