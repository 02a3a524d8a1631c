import { Linking, Platform } from 'react-native';

import { ServiceError } from '../services/ServiceError';

const PAID_PLAN_IDS = ['allinone', 'business'];

const SUBSCRIPTION_PAGE_URLS = {
  android: 'https://play.google.com/store/account/subscriptions',
  ios: 'https://apps.apple.com/account/subscriptions',
};

async function rejectAsUnavailable() {
  throw new ServiceError('purchases_unavailable');
}

/**
 * The binding of a build without store billing: it lists the plans without
 * prices and sells none.
 *
 * @type {import('../services/serviceTypes').BillingService}
 */
export const unavailableBilling = {
  getPlans: async () => PAID_PLAN_IDS.map(id => ({ id, price: null })),
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  openManage: () => Linking.openURL(SUBSCRIPTION_PAGE_URLS[Platform.OS]),
};
