import axios from 'axios';

import { runWithErrorCode, ServiceError } from '../src/services/ServiceError';

export const SAMPLE_PLANS = [
  { id: 'allinone', price: 'Rs 1,500' },
  { id: 'business', price: 'Rs 6,000' },
];

/**
 * Creates a `BillingService` that grants plans without payment. The stand-in
 * server at `standInUrl` signs the receipts, so the app never holds the secret.
 *
 * @param {object} options
 * @param {string} options.standInUrl
 * @param {(planId: string) => Promise<'success' | 'cancel' | 'refusal'>} options.chooseOutcome
 * @param {() => void} options.onManage
 * @returns {import('../src/services/serviceTypes').BillingService}
 */
export function createFakeBilling({ standInUrl, chooseOutcome, onManage }) {
  const requestEntitlement = request =>
    runWithErrorCode('purchases_unavailable', async () => {
      const response = await axios({ baseURL: standInUrl, ...request });
      return response.data;
    });

  return {
    getPlans: async () => SAMPLE_PLANS,

    async purchase(planId, userId) {
      const outcome = await chooseOutcome(planId);
      if (outcome === 'cancel') {
        return null;
      }
      if (outcome === 'refusal') {
        throw new ServiceError('purchase_refused');
      }
      return requestEntitlement({
        method: 'POST',
        url: '/receipts',
        data: { userId, plan: planId },
      });
    },

    restore: userId => requestEntitlement({ url: `/receipts/${userId}` }),

    openManage: async () => onManage(),
  };
}
