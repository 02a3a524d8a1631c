import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useManageSubscription } from '../../hooks/useBilling';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { selectPendingPurchase } from '../../store/billingSlice';
import { getPlanChange } from '../../utils/plans';
import { BilingualText } from '../common/BilingualText';
import { Button } from '../common/Button';
import { ErrorAlert } from '../common/ErrorAlert';
import { InlineAlert } from '../common/InlineAlert';

const PURCHASABLE_CHANGES = ['upgrade', 'downgrade', 'personal'];

/** Explains what choosing `selectedPlanId` does, and offers to buy it. */
export const PurchaseFooter = ({
  account,
  catalog,
  selectedPlanId,
  prices,
  purchase,
  onPurchase,
}) => {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const manageSubscription = useManageSubscription();
  const isActivating = useSelector(selectPendingPurchase) !== null;

  const change = getPlanChange(catalog, account, selectedPlanId);
  const needsPurchase = PURCHASABLE_CHANGES.includes(change);
  // A server without billing would refuse the receipt of a completed payment.
  const isForSale =
    catalog.capabilities.billing && Boolean(prices?.[selectedPlanId]);
  const isStoreUnavailable =
    needsPurchase && prices !== undefined && !isForSale;
  const textValues = {
    plan: t(`names.${selectedPlanId}`),
    date: formatDate(account.periodEnd),
  };

  return (
    <>
      <ErrorAlert error={purchase.error} />
      {isActivating ? (
        <InlineAlert
          tint="primary"
          icon={Hourglass}
          title={t('activating.title')}
          description={t('activating.description')}
        />
      ) : (
        <BilingualText variant="caption" color="textMuted" align="center">
          {isStoreUnavailable
            ? t('errors:purchases_unavailable')
            : t(`notes.${change}`, textValues)}
        </BilingualText>
      )}
      {needsPurchase && (
        <Button
          label={
            change === 'downgrade'
              ? t('switchPlan', textValues)
              : t('getPlan', textValues)
          }
          isDisabled={!isOnline || !isForSale}
          isLoading={purchase.isRunning || isActivating}
          onPress={onPurchase}
        />
      )}
      <Button
        label={t('manage')}
        variant={needsPurchase ? 'ghost' : 'secondary'}
        size={needsPurchase ? 'small' : 'large'}
        onPress={manageSubscription}
      />
    </>
  );
};
