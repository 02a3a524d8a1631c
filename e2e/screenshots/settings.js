import { expect, test } from '../support/fixtures';
import { addVirtualAuthenticator } from '../support/passkeys';
import { pauseRequests } from '../support/requests';
import { openSettingsRow } from '../support/settings';

test.use({ plan: 'allinone' });

test('settings', async ({ page, user, openApp, device, t, captureScreen }) => {
  const captureSheet = async (rowName, screenName) => {
    await page.getByRole('button', { name: new RegExp(`^${rowName}`) }).click();
    await expect(page.getByRole('dialog')).toBeInViewport();
    await captureScreen(screenName);
    await page
      .getByRole('button', { name: t('dismiss') })
      .click({ position: { x: 20, y: 20 } });
  };

  await openApp(user);
  await page.getByRole('tab', { name: t('tabs.Settings') }).click();
  await expect(page.getByText(user.email)).toBeVisible();
  await captureScreen('settings');

  await captureSheet(t('settings:language'), 'settings-language');
  await captureSheet(
    t('settings:replyLanguage.title'),
    'settings-reply-language',
  );
  await captureSheet(t('voice:voices.default'), 'settings-default-voice');
  await captureSheet(t('settings:signOut.label'), 'settings-sign-out');
  await captureSheet(t('account:deletion.label'), 'settings-deletion');

  await device.updateControls({ isOffline: true });
  await expect(page.getByRole('alert')).toHaveText(t('offline'));
  await captureScreen('settings-offline');
});

test('passkeys', async ({ page, user, openApp, t, captureScreen }) => {
  await addVirtualAuthenticator(page);
  const failRequests = await pauseRequests(page, '**/api/**/passkeys');
  await openApp(user);
  await openSettingsRow(page, t, t('account:passkeys.title'));
  await expect(page.getByRole('progressbar')).toBeInViewport();
  await captureScreen('passkeys-loading');

  await failRequests();
  await expect(page.getByText(t('account:passkeys.loadError'))).toBeVisible();
  await captureScreen('passkeys-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('retry') }).click();
  await expect(
    page.getByText(t('account:passkeys.empty.title')),
  ).toBeInViewport();
  await captureScreen('passkeys-empty');

  await page.getByRole('button', { name: t('account:passkeys.add') }).click();
  await expect(page.getByText(t('account:passkeys.neverUsed'))).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen('passkeys');
});

test('custom instructions', async ({
  page,
  user,
  providers,
  openApp,
  device,
  t,
  captureScreen,
}) => {
  await openApp(user);
  await openSettingsRow(page, t, t('settings:instructions.title'));
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen('instructions-empty');

  await page
    .getByRole('button', { name: t('settings:instructions.examples.0') })
    .click();
  await page
    .getByRole('button', { name: t('settings:instructions.examples.2') })
    .click();
  await captureScreen('instructions');

  await device.updateControls({ isOffline: true });
  await captureScreen('instructions-offline');
  await device.updateControls({ isOffline: false });

  providers.setBehavior('moderation', 'blocked');
  await page.getByRole('button', { name: t('save') }).click();
  await expect(page.getByText(t('errors:content_blocked'))).toBeVisible();
  await captureScreen('instructions-blocked');

  await page.getByRole('button', { name: t('back'), exact: true }).click();
  await expect(page.getByText(t('discard.title'))).toBeInViewport();
  await captureScreen('instructions-discard');
});
