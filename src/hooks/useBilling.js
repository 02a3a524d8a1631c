import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useNotices } from '../context/NoticeContext';
import { useServices } from '../context/ServicesContext';
import { setPendingPurchase } from '../store/billingSlice';
import { useAsyncAction } from './useAsyncAction';
import { useIsOnline } from './useIsOnline';

/**
 * Returns the store's monthly prices by plan id: undefined while they load, and
 * without an entry for a plan that cannot be bought.
 */
export function usePlanPrices() {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [prices, setPrices] = useState();

  useEffect(() => {
    billing.getPlans().then(
      plans =>
        setPrices(
          Object.fromEntries(plans.map(({ id, price }) => [id, price])),
        ),
      () => setPrices(knownPrices => knownPrices ?? {}),
    );
  }, [billing, isOnline]);

  return prices;
}

/** Obtains entitlements from the store. `usePurchaseSubmission` takes them to the server. */
export function usePurchaseActions(userId) {
  const { t } = useTranslation('plans');
  const dispatch = useDispatch();
  const { billing } = useServices();
  const { showErrorToast } = useNotices();

  const queueEntitlement = entitlement =>
    dispatch(setPendingPurchase({ entitlement, isAutomatic: false }));

  const [purchasePlan, purchase] = useAsyncAction(async planId => {
    const entitlement = await billing.purchase(planId, userId);
    if (entitlement) {
      queueEntitlement(entitlement);
    }
  });

  const [restorePurchase, restore] = useAsyncAction(
    async () => {
      const entitlement = await billing.restore(userId);
      if (entitlement) {
        queueEntitlement(entitlement);
      } else {
        showErrorToast(t('nothingToRestore'));
      }
    },
    { onError: showErrorToast },
  );

  return { purchasePlan, purchase, restorePurchase, restore };
}

/** Returns a function that opens the store's subscription page. */
export function useManageSubscription() {
  const { billing } = useServices();
  const { showErrorToast } = useNotices();
  return () => billing.openManage().catch(showErrorToast);
}
