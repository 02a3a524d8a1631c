import { expect, test } from '../support/fixtures';
import { pauseRequests } from '../support/requests';
import { openSettingsRow } from '../support/settings';

test('plans', async ({ page, user, openApp, device, t, captureScreen }) => {
  const purchaseButton = page.getByRole('button', {
    name: t('plans:getPlan', { plan: t('plans:names.allinone') }),
  });
  await openApp(user);
  await openSettingsRow(page, t, user.email);
  await expect(purchaseButton).toBeEnabled();
  await captureScreen('plans');

  await device.updateControls({ isOffline: true });
  await expect(purchaseButton).toBeDisabled();
  await captureScreen('plans-offline');

  await device.updateControls({ isOffline: false, billingOutcome: 'refusal' });
  await purchaseButton.click();
  await expect(page.getByText(t('errors:purchase_refused'))).toBeVisible();
  await captureScreen('plans-refused');

  await device.updateControls({ billingOutcome: 'success' });
  await page.route('**/api/account/entitlement', route => route.abort());
  await purchaseButton.click();
  await expect(page.getByText(t('plans:activating.title'))).toBeVisible();
  await captureScreen('plans-activating');

  await page.unrouteAll();
  await expect(purchaseButton).toBeHidden();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen('plans-current');

  await page.getByRole('button', { name: t('plans:costsTitle') }).click();
  await page
    .getByText(t('plans:costs.voiceClone'), { exact: true })
    .scrollIntoViewIfNeeded();
  await captureScreen('plans-costs');
});

test.describe(() => {
  test.use({ plan: 'allinone' });

  test('credit history', async ({
    page,
    user,
    providers,
    openApp,
    device,
    t,
    captureScreen,
  }) => {
    providers.setBehavior('video', 'failed');
    await user.createCreations({ kind: 'video' });
    await user.sendMessage('Hello');
    await user.createCreations({ kind: 'image', params: { imageCount: 4 } });
    const failRequests = await pauseRequests(page, '**/api/account/ledger*');
    await openApp(user);
    await openSettingsRow(page, t, t('account:history.title'));
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen('credit-history-loading');

    await failRequests();
    await expect(page.getByText(t('account:history.loadError'))).toBeVisible();
    await captureScreen('credit-history-error');

    await page.unrouteAll();
    await page.getByRole('button', { name: t('retry') }).click();
    await expect(page.getByText('+2,000')).toBeVisible();
    await captureScreen('credit-history');

    await device.updateControls({ isOffline: true });
    await expect(page.getByRole('alert')).toHaveText(t('offline'));
    await captureScreen('credit-history-offline');
  });
});

test('plans without a catalog', async ({
  page,
  user,
  openApp,
  t,
  captureScreen,
}) => {
  const failRequests = await pauseRequests(page, '**/api/catalog');
  await openApp(user);
  await openSettingsRow(page, t, user.email);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('plans-loading');

  await failRequests();
  await expect(page.getByText(t('plans:loadError'))).toBeVisible();
  await captureScreen('plans-error');
});
