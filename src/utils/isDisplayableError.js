import { getErrorCode, isPaymentRequired } from '../api/errors';

/** A cancellation needs no message, and a 402 opens the upgrade sheet instead. */
export function isDisplayableError(error) {
  return (
    Boolean(error) &&
    getErrorCode(error) !== 'cancelled' &&
    !isPaymentRequired(error)
  );
}
