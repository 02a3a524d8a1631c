import { isPast } from 'date-fns/isPast';
import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useGetAccountQuery } from '../api/accountApi';
import { useServices } from '../context/ServicesContext';
import {
  selectRenewalDueAt,
  setPendingPurchase,
  setRenewalDueAt,
} from '../store/billingSlice';
import { usesTeamPlan } from '../utils/plans';
import { useAppStateListener } from './useAppStateListener';
import { useIsOnline } from './useIsOnline';

/** Asks the store for the renewed receipt when the app opens after the paid period has ended. */
export function useRenewalRestore() {
  const dispatch = useDispatch();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const { data: account } = useGetAccountQuery();
  const renewalDueAt = useSelector(selectRenewalDueAt);

  const userId = account?.id;
  const ownPeriodEnd =
    account && hasOwnSubscription(account) && account.periodEnd;

  useEffect(() => {
    if (ownPeriodEnd) {
      dispatch(setRenewalDueAt(ownPeriodEnd));
    }
  }, [ownPeriodEnd, dispatch]);

  const restoreDueRenewal = useCallback(async () => {
    if (!userId || !isOnline || !renewalDueAt || !isPast(renewalDueAt)) {
      return;
    }
    const [result] = await Promise.allSettled([billing.restore(userId)]);
    // An unreachable store leaves the renewal due, so the next opening tries again.
    if (result.status === 'rejected') {
      return;
    }
    dispatch(setRenewalDueAt(null));
    if (result.value) {
      dispatch(
        setPendingPurchase({ entitlement: result.value, isAutomatic: true }),
      );
    }
  }, [billing, dispatch, isOnline, renewalDueAt, userId]);

  useEffect(() => {
    restoreDueRenewal();
  }, [restoreDueRenewal]);

  useAppStateListener('active', restoreDueRenewal);
}

function hasOwnSubscription(account) {
  return account.plan !== 'free' && !usesTeamPlan(account);
}
