import { expect, test } from './support/fixtures';
import { openTab } from './support/locators';
import { addVirtualAuthenticator } from './support/passkeys';
import { openSettingsRow } from './support/settings';

async function signOut(page, t) {
  await openSettingsRow(page, t, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
}

test('a new user chooses Urdu, signs in with a mailed code and has 50 credits', async ({
  page,
  openApp,
  mailbox,
}) => {
  const email = 'new.user@example.com';
  await openApp();

  await page.getByRole('radio', { name: 'اردو' }).click();
  await page.getByRole('textbox', { name: 'ای میل' }).fill(email);
  await page.getByRole('button', { name: 'مجھے کوڈ بھیجیں' }).click();
  await page
    .getByRole('textbox', { name: 'سائن اِن کوڈ' })
    .pressSequentially(await mailbox.waitForCode(email));

  await expect(
    page.getByRole('button', { name: '50 کریڈٹس باقی' }),
  ).toBeVisible();
});

test('signing out revokes the token', async ({ page, user, openApp, t }) => {
  await openApp(user);
  const revocation = page.waitForResponse('**/api/auth/session');

  await signOut(page, t);

  await revocation;
  await expect(user.getAccount()).rejects.toThrow(/401/);
});

test('a passkey added in Settings signs in without an address', async ({
  page,
  user,
  openApp,
  t,
}) => {
  await addVirtualAuthenticator(page);
  await openApp(user);
  await openSettingsRow(page, t, 'Passkeys');
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await expect(page.getByText('Not used yet')).toBeVisible();
  await page.reload();
  await signOut(page, t);

  await page.getByRole('button', { name: 'Sign in with a passkey' }).click();

  await openTab(page, t, 'Settings');
  await expect(page.getByText(user.email)).toBeVisible();
});
