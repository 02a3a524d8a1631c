import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openSettingsRow } from './support/settings';
import { expireSubscription } from './support/subscriptions';

const SEAT_LIMIT = 5;

test.use({ plan: 'business' });

async function sendInvite(page, email) {
  await page
    .getByRole('textbox', { name: 'Email address to invite' })
    .fill(email);
  await getButton(page, 'Invite').click();
}

test('acceptance check 11: a sixth member is refused with "Seat limit reached"', async ({
  page,
  user,
  createUser,
  openApp,
  t,
}) => {
  for (let memberCount = 1; memberCount < SEAT_LIMIT; memberCount++) {
    await user.addTeamMember(await createUser());
  }
  await openApp(user);
  await openSettingsRow(page, t, 'Team');

  await sendInvite(page, 'sixth@example.com');

  await expect(page.getByRole('alert')).toContainText('Seat limit reached');
  expect(await user.request('GET', '/team')).toMatchObject({ invites: [] });
});

test('an invited user accepts on Home and gets the shared balance', async ({
  page,
  user,
  createUser,
  openApp,
}) => {
  const invitee = await createUser();
  await user.request('POST', '/team/invites', { email: invitee.email });
  await openApp(invitee);

  await page.getByRole('button', { name: 'Join team' }).click();

  await expect(
    page.getByRole('button', { name: '10,000 credits left' }),
  ).toBeVisible();
});

test('an invite sends a mail', async ({ page, user, openApp, mailbox, t }) => {
  await openApp(user);
  await openSettingsRow(page, t, 'Team');

  await sendInvite(page, 'colleague@example.com');

  await expect
    .poll(() => mailbox.listMessages('colleague@example.com')[0]?.text)
    .toContain(user.email);
});

test('a removed member drops to Free', async ({
  page,
  user,
  createUser,
  openApp,
  t,
}) => {
  const member = await createUser();
  await user.addTeamMember(member);
  await openApp(user);
  await openSettingsRow(page, t, 'Team');

  await page.getByRole('button', { name: `Remove ${member.email}` }).click();
  await page.getByRole('button', { name: 'Remove member' }).click();

  await expect(page.getByText('1 of 5 seats')).toBeVisible();
  expect(await member.getAccount()).toMatchObject({
    plan: 'free',
    teamId: null,
  });
});

test('a lapsed team keeps its members and offers renewal instead of invites', async ({
  page,
  user,
  createUser,
  database,
  openApp,
  t,
}) => {
  await user.addTeamMember(await createUser());
  await expireSubscription(database, user.id);
  await openApp(user);

  await openSettingsRow(page, t, 'Team');

  await expect(page.getByText('2 of 5 seats')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Renew Business' }),
  ).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
});
