import { expect, test } from './support/fixtures';
import { openSettingsRow } from './support/settings';

test('acceptance check 12: typing DELETE signs out and sets deletionRequestedAt', async ({
  page,
  user,
  openApp,
  database,
  t,
}) => {
  await openApp(user);
  await openSettingsRow(page, t, 'Delete my account and data');

  await page
    .getByRole('textbox', { name: 'Type DELETE to confirm' })
    .fill('DELETE');
  await page
    .getByRole('button', { name: 'Delete my account and data' })
    .click();

  await expect(
    page.getByRole('button', { name: 'Email me a code' }),
  ).toBeVisible();
  const { rows } = await database.query(
    'SELECT deletion_requested_at FROM users WHERE id = $1',
    [user.id],
  );
  expect(rows).toEqual([{ deletion_requested_at: expect.any(Date) }]);
});

test('a deletion on another device signs this one out', async ({
  page,
  user,
  openApp,
}) => {
  await openApp(user);
  await user.request('DELETE', '/account', { confirmation: 'حذف' });

  await page.reload();

  await expect(
    page.getByRole('button', { name: 'Email me a code' }),
  ).toBeVisible();
});

test('the export reaches the share sheet as a ZIP archive', async ({
  page,
  user,
  openApp,
  device,
  t,
}) => {
  await openApp(user);

  await openSettingsRow(page, t, 'Export my data');

  await expect
    .poll(device.getEvents)
    .toContainEqual(
      expect.objectContaining({ type: 'share', name: 'khayal-export.zip' }),
    );
});

test('buying All-in-One grants its credits', async ({
  page,
  user,
  openApp,
  t,
}) => {
  await openApp(user);
  await page.getByRole('button', { name: '50 credits left' }).click();

  await page.getByRole('button', { name: 'Get All-in-One' }).click();

  await expect(page.getByRole('radio', { checked: true })).toContainText(
    'Current plan',
  );
  await page.getByRole('button', { name: 'Back' }).click();
  await openSettingsRow(page, t, 'Credit history 2,000');
  await expect(page.getByText('+2,000')).toBeVisible();
});

test('a downgrade is scheduled for the end of the period', async ({
  page,
  createUser,
  openApp,
}) => {
  await openApp(await createUser({ plan: 'business' }));
  await page.getByRole('button', { name: '10,000 credits left' }).click();

  await page.getByRole('radio', { name: /^All-in-One/ }).click();
  await page.getByRole('button', { name: 'Switch to All-in-One' }).click();

  await expect(
    page.getByText(/Your plan changes to All-in-One on/),
  ).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Business/ })).toContainText(
    'Current plan',
  );
});

test('custom instructions are saved on the server', async ({
  page,
  user,
  openApp,
  t,
}) => {
  await openApp(user);
  await openSettingsRow(page, t, 'Custom instructions');

  await page.getByRole('textbox').fill('جواب مختصر رکھیں۔');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page.getByRole('button', { name: 'Custom instructions On' }),
  ).toBeVisible();
  expect(await user.getAccount()).toMatchObject({
    customInstructions: 'جواب مختصر رکھیں۔',
  });
});
