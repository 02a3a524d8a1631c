import { Screen } from '../../components/common/Screen';
import { CreditBalanceCard } from '../../components/credits/CreditBalanceCard';
import { RecentCreations } from '../../components/gallery/RecentCreations';
import { AskBar } from '../../components/home/AskBar';
import { FeatureGrid } from '../../components/home/FeatureGrid';
import { HomeHeader } from '../../components/home/HomeHeader';
import { InviteCard } from '../../components/team/InviteCard';
import { useAccountPlan } from '../../hooks/useAccountPlan';

const HomeScreen = () => {
  const accountPlan = useAccountPlan();
  const { account, plan, refetch } = accountPlan;

  return (
    <Screen isTabRoot header={<HomeHeader />} onRefresh={refetch}>
      {account?.pendingInvites.map(invite => (
        <InviteCard
          key={invite.id}
          invite={invite}
          isTeamOwner={account.role === 'owner'}
        />
      ))}
      <CreditBalanceCard {...accountPlan} />
      <AskBar />
      <FeatureGrid isVideoLocked={plan?.includesVideo === false} />
      <RecentCreations />
    </Screen>
  );
};

export default HomeScreen;
