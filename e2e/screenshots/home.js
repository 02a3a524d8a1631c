import { expect, test } from '../support/fixtures';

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

  await page
    .getByRole('button', { name: t('home:tiles.video'), exact: true })
    .click();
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

test('home without an account', async ({
  page,
  user,
  openApp,
  t,
  captureScreen,
}) => {
  const pendingRoutes = [];
  await page.route('**/api/account', route => pendingRoutes.push(route));
  await openApp(user);
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen('home-loading');

  await Promise.all(pendingRoutes.map(route => route.abort()));
  await expect(page.getByText(t('account:balance.loadError'))).toBeVisible();
  await captureScreen('home-error');
});
