import { expect, test } from '../support/fixtures';

test('welcome', async ({ page, openApp, device, t, captureScreen }) => {
  await openApp();
  const emailField = page.getByLabel(t('signIn:email'), { exact: true });
  await captureScreen('welcome');

  await emailField.fill('ayesha.example.com');
  await emailField.press('Enter');
  await expect(page.getByText(t('invalidEmail'))).toBeVisible();
  await captureScreen('welcome-invalid');

  await page.route('**/api/auth/code', route =>
    route.fulfill({ status: 429, json: { code: 'rate_limited' } }),
  );
  await emailField.fill('ayesha@example.com');
  await emailField.press('Enter');
  await expect(page.getByText(t('signIn:rateLimit.title'))).toBeVisible();
  await captureScreen('welcome-rate-limited');

  await device.updateControls({ isOffline: true });
  await page.reload();
  await expect(page.getByText(t('offline'))).toBeVisible();
  await captureScreen('welcome-offline');
});

test('code entry', async ({ page, openApp, device, t, captureScreen }) => {
  await openApp();
  await page
    .getByLabel(t('signIn:email'), { exact: true })
    .fill('ayesha@example.com');
  await page.getByRole('button', { name: t('signIn:sendCode') }).click();
  const codeField = page.getByLabel(t('signIn:code.label'));
  await codeField.fill('4829');
  await captureScreen('code-entry');

  await codeField.fill('482917');
  await expect(page.getByText(t('errors:invalid_code'))).toBeVisible();
  await captureScreen('code-entry-wrong');

  await device.updateControls({ isOffline: true });
  await captureScreen('code-entry-offline');
});
