import { expect, test } from '../support/fixtures';
import { addVirtualAuthenticator } from '../support/passkeys';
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
  await captureSheet(t('settings:signOut.label'), 'settings-sign-out');
  await captureSheet(t('account:deletion.label'), 'settings-deletion');

  await device.updateControls({ isOffline: true });
  await expect(page.getByRole('alert')).toHaveText(t('offline'));
  await captureScreen('settings-offline');
});

test('passkeys', async ({ page, user, openApp, t, captureScreen }) => {
  await addVirtualAuthenticator(page);
  await openApp(user);
  await openSettingsRow(page, t, t('account:passkeys.title'));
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

  providers.setBehavior('moderation', 'blocked');
  await page.getByRole('button', { name: t('save') }).click();
  await expect(page.getByText(t('errors:content_blocked'))).toBeVisible();
  await captureScreen('instructions-blocked');
});
