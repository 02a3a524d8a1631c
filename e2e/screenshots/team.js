import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { pauseRequests } from '../support/requests';
import { openSettingsRow } from '../support/settings';
import { fillStudioPrompt, generateImages } from '../support/studio';
import { expireSubscription } from '../support/subscriptions';

const MEMBER_NAMES = ['bilal', 'hina', 'danish.abdul.rehman.siddiqui.accounts'];

test.use({ plan: 'business' });

test('team owner', async ({
  page,
  user,
  createUser,
  openApp,
  device,
  language,
  t,
  captureScreen,
}) => {
  for (const name of MEMBER_NAMES) {
    await user.addTeamMember(
      await createUser({ email: `${name}@${language}.example.com` }),
    );
  }
  await user.request('POST', '/team/invites', { email: 'sana@example.com' });
  const failRequests = await pauseRequests(page, '**/api/team');
  await openApp(user);
  await openSettingsRow(page, t, t('team:title'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('team-loading');

  await failRequests();
  await expect(page.getByText(t('team:loadError'))).toBeVisible();
  await captureScreen('team-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('retry') }).click();
  await page.getByRole('textbox').fill('omar@example.com');
  await captureScreen('team');

  await device.updateControls({ isOffline: true });
  await expect(page.getByRole('alert')).toHaveText(t('offline'));
  await captureScreen('team-offline');

  await device.updateControls({ isOffline: false });
  await getButton(page, t('team:invite.submit')).click();
  await expect(page.getByText(t('errors:seat_limit_reached'))).toBeVisible();
  await captureScreen('team-seat-limit');

  await page
    .getByRole('button', { name: t('team:remove.label', { email: 'bilal' }) })
    .click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen('team-remove');
});

test('team member', async ({
  page,
  user,
  createUser,
  openApp,
  t,
  captureScreen,
}) => {
  const member = await createUser();
  await user.addTeamMember(member);
  await openApp(member);
  await openSettingsRow(page, t, t('team:title'));
  await expect(page.getByText(t('team:teamOwner'))).toBeVisible();
  await captureScreen('team-member');
});

test('lapsed team', async ({
  page,
  user,
  database,
  openApp,
  t,
  captureScreen,
}) => {
  await expireSubscription(database, user.id);
  await openApp(user);
  await openSettingsRow(page, t, t('team:title'));
  await expect(page.getByText(t('team:inactive.title'))).toBeVisible();
  await captureScreen('team-lapsed');
});

test('team without credits', async ({
  page,
  user,
  database,
  openApp,
  t,
  captureScreen,
}) => {
  await database.query(
    'UPDATE balances SET credit_balance = 0 WHERE user_id = $1',
    [user.id],
  );
  await openApp(user);
  await fillStudioPrompt(page, t, 'image', 'Kites over Lahore');
  await generateImages(page, t, 1);
  await expect(
    page.getByText(t('plans:upgrade.credits.title')),
  ).toBeInViewport();
  await captureScreen('upgrade-business');
});
