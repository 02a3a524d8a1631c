import { expect, test } from '../support/fixtures';
import { getButton, openTab } from '../support/locators';
import { pauseRequests } from '../support/requests';

test('home', async ({
  page,
  user,
  createUser,
  openApp,
  device,
  t,
  captureScreen,
}) => {
  await openApp(user);
  await expect(page.getByText(t('plans:badges.free'))).toBeVisible();
  await captureScreen('home');

  await getButton(page, t('home:tiles.video')).click();
  await expect(page.getByText(t('plans:upgrade.video.title'))).toBeInViewport();
  await captureScreen('upgrade-video');

  const owner = await createUser({ plan: 'business' });
  await owner.request('POST', '/team/invites', { email: user.email });
  await page.reload();
  await expect(page.getByText(t('team:received.title'))).toBeVisible();
  await captureScreen('home-invite');

  await page.getByRole('button', { name: t('team:received.decline') }).click();
  await expect(page.getByText(t('team:received.title'))).toBeHidden();
  await device.updateControls({ isOffline: true });
  await expect(page.getByText(t('offline'))).toBeVisible();
  await captureScreen('home-offline');
});

test('home and settings without an account', async ({
  page,
  user,
  openApp,
  t,
  captureScreen,
}) => {
  const failRequests = await pauseRequests(page, '**/api/account');
  await openApp(user);
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen('home-loading');

  await failRequests();
  await expect(page.getByText(t('account:balance.loadError'))).toBeVisible();
  await captureScreen('home-error');

  await openTab(page, t, 'Settings');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('settings-loading');

  await failRequests();
  await expect(page.getByText(t('settings:loadError'))).toBeVisible();
  await captureScreen('settings-error');
});
