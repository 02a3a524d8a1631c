import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useSubmitEntitlementMutation } from '../api/creditsApi';
import { useNotices } from '../context/NoticeContext';
import {
  selectPendingPurchase,
  setPendingPurchase,
} from '../store/billingSlice';
import { useFormatters } from './useFormatters';
import { useIsOnline } from './useIsOnline';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const REFUSED_RECEIPT_STATUS = 422;

/** Submits the pending purchase, with exponential backoff, until the server accepts or refuses its receipt. */
export function usePurchaseSubmission() {
  const { t } = useTranslation('plans');
  const dispatch = useDispatch();
  const { showToast, showErrorToast } = useNotices();
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const pendingPurchase = useSelector(selectPendingPurchase);
  const [submitEntitlement] = useSubmitEntitlementMutation();

  const describeAcceptedPurchase = (planId, account) => {
    const plan = t(`names.${planId}`);
    if (account.plan === planId) {
      return t('purchase.active', { plan });
    }
    return account.nextPlan === planId
      ? t('purchase.scheduled', { plan, date: formatDate(account.periodEnd) })
      : t('purchase.confirmed');
  };

  const settlePurchase = useEffectEvent(({ data: account, error }) => {
    const { entitlement, isAutomatic } = pendingPurchase;
    dispatch(setPendingPurchase(null));
    if (isAutomatic) {
      return;
    }
    if (error) {
      showErrorToast(error);
    } else {
      showToast(describeAcceptedPurchase(entitlement.plan, account));
    }
  });

  useEffect(() => {
    if (!pendingPurchase || !isOnline) {
      return undefined;
    }
    let isCancelled = false;
    let retryTimer;

    const submitPurchase = async retryDelayMs => {
      const result = await submitEntitlement(pendingPurchase.entitlement);
      if (isCancelled) {
        return;
      }
      if (result.error && result.error.status !== REFUSED_RECEIPT_STATUS) {
        const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        retryTimer = setTimeout(
          () => submitPurchase(nextDelayMs),
          retryDelayMs,
        );
      } else {
        settlePurchase(result);
      }
    };

    submitPurchase(FIRST_RETRY_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [pendingPurchase, isOnline, submitEntitlement]);
}
