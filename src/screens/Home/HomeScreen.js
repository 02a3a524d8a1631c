import {
  ALL_KINDS,
  useGetCreationsInfiniteQuery,
} from '../../api/creationsApi';
import { Screen } from '../../components/common/Screen';
import { CreditBalanceCard } from '../../components/credits/CreditBalanceCard';
import { RecentCreations } from '../../components/gallery/RecentCreations';
import { AskBar } from '../../components/home/AskBar';
import { FeatureGrid } from '../../components/home/FeatureGrid';
import { HomeHeader } from '../../components/home/HomeHeader';
import { InviteCard } from '../../components/team/InviteCard';
import { useAccountPlan } from '../../hooks/useAccountPlan';
import { usePagedList } from '../../hooks/usePagedList';

const HomeScreen = () => {
  const accountPlan = useAccountPlan();
  const { account, plan } = accountPlan;
  const creations = usePagedList(useGetCreationsInfiniteQuery(ALL_KINDS));

  const handleRefresh = () =>
    Promise.all([accountPlan.refetch(), creations.refresh()]);

  return (
    <Screen isTabRoot header={<HomeHeader />} onRefresh={handleRefresh}>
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
      <RecentCreations creations={creations.items} />
    </Screen>
  );
};

export default HomeScreen;
