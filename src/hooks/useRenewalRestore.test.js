import { screen } from '@testing-library/react-native';

import { renderApp } from '../../dev/testing/renderApp';
import { ServiceError } from '../services/ServiceError';

let dateNowMock;

afterEach(() => dateNowMock?.mockRestore());

/** Renders an All-in-One account with 7 credits left, whose store holds a renewal. */
async function renderRenewableAccount() {
  const app = await renderApp({
    plan: 'allinone',
    seed: ({ api, account }) => api.setCreditBalance(account.id, 7),
  });
  await screen.findByText('7');
  app.services.billing.restore.mockImplementation(async userId => {
    dateNowMock.mockRestore();
    return app.api.issueReceipt({ userId, plan: 'allinone' });
  });
  return app;
}

async function endPaidPeriod(account) {
  const { periodEnd } = await account.getAccount();
  dateNowMock = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.parse(periodEnd) + 1);
}

test('does not contact the store during the paid period', async () => {
  const { device, services } = await renderRenewableAccount();

  await device.setAppState('active');

  expect(services.billing.restore).not.toHaveBeenCalled();
});

test('submits the renewal, without a notice, when the app opens after the period', async () => {
  const { account, device } = await renderRenewableAccount();
  await endPaidPeriod(account);

  await device.setAppState('active');

  expect(await screen.findByText('2,000')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('tries again at the next opening when the store is unreachable', async () => {
  const { account, device, services } = await renderRenewableAccount();
  services.billing.restore.mockRejectedValueOnce(
    new ServiceError('purchases_unavailable'),
  );
  await endPaidPeriod(account);
  await device.setAppState('active');

  await device.setAppState('active');

  expect(await screen.findByText('2,000')).toBeOnTheScreen();
});
