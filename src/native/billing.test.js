import { Linking, Platform } from 'react-native';

import { unavailableBilling } from './billing';

test('lists the paid plans without prices', async () => {
  await expect(unavailableBilling.getPlans()).resolves.toEqual([
    { id: 'allinone', price: null },
    { id: 'business', price: null },
  ]);
});

test.each(['purchase', 'restore'])(
  'reports %s as unavailable',
  async method => {
    await expect(unavailableBilling[method]()).rejects.toMatchObject({
      code: 'purchases_unavailable',
    });
  },
);

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
])('on %s, openManage opens %s', async (os, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os);

  await unavailableBilling.openManage();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
