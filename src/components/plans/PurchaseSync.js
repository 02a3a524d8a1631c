import { usePurchaseSubmission } from '../../hooks/usePurchaseSubmission';
import { useRenewalRestore } from '../../hooks/useRenewalRestore';

/** Keeps the server's plan in step with the store, whichever screen is open. */
export const PurchaseSync = () => {
  useRenewalRestore();
  usePurchaseSubmission();
  return null;
};
