import { screen } from '@testing-library/react-native';

import {
  findButton,
  getButton,
  queryButton,
} from '../../../dev/testing/queries';
import { renderScreen } from '../../../dev/testing/renderApp';

const FULL_TEAM_NAMES = ['bilal', 'hina', 'danish', 'sana'];

describe('owner', () => {
  const getEmailField = () => screen.getByLabelText('Email address to invite');

  async function renderOwnerView(memberNames = []) {
    const app = await renderScreen('Team', {
      plan: 'business',
      seed: async ({ api, account }) => {
        for (const name of memberNames) {
          const member = await api.createUser({ email: `${name}@example.com` });
          await account.addTeamMember(member);
          await member.spendCredits(2);
        }
      },
    });
    await screen.findByText('Members');
    return app;
  }

  async function sendInvite(user, email) {
    await user.paste(getEmailField(), email);
    await user.press(getButton('Invite'));
  }

  async function removeBilal(user) {
    await user.press(getButton('Remove bilal@example.com'));
    await user.press(getButton('Remove member'));
  }

  test("sees the shared balance and each member's usage", async () => {
    await renderOwnerView(['bilal']);

    expect(screen.getByText('9,998')).toBeOnTheScreen();
    expect(screen.getByText('bilal@example.com').parent).toHaveTextContent(
      /2 credits used/,
    );
  });

  test('sends an invite, which holds a seat', async () => {
    const { user } = await renderOwnerView();

    await sendInvite(user, 'omar@example.com');

    expect(await screen.findByText('2 of 5 seats')).toBeOnTheScreen();
    expect(screen.getByText('omar@example.com').parent).toHaveTextContent(
      /Invited/,
    );
    expect(getEmailField()).toHaveDisplayValue('');
  });

  test('types the next address without a premature error', async () => {
    const { user } = await renderOwnerView();
    await sendInvite(user, 'omar@example.com');
    await screen.findByText('2 of 5 seats');

    await user.type(getEmailField(), 'sa');

    expect(screen.queryByText('Enter a full email address.')).toBeNull();
  });

  test('revokes an invite, which frees its seat', async () => {
    const { user } = await renderOwnerView();
    await sendInvite(user, 'omar@example.com');

    await user.press(await findButton('Cancel the invite to omar@example.com'));

    expect(await screen.findByText('1 of 5 seats')).toBeOnTheScreen();
  });

  test.each([
    ['omar', 'Enter a full email address.'],
    ['Bilal@example.com', 'This person is already a member or has an invite.'],
  ])('cannot invite "%s"', async (email, expectedMessage) => {
    const { user } = await renderOwnerView(['bilal']);

    await sendInvite(user, email);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('is told the seat limit, and keeps the typed address', async () => {
    const { user } = await renderOwnerView(FULL_TEAM_NAMES);

    await sendInvite(user, 'omar@example.com');

    expect(await screen.findByText('Seat limit reached')).toBeOnTheScreen();
    expect(getEmailField()).toHaveDisplayValue('omar@example.com');
  });

  test('no longer sees the seat limit after freeing a seat', async () => {
    const { user } = await renderOwnerView(FULL_TEAM_NAMES);
    await sendInvite(user, 'omar@example.com');
    await screen.findByText('Seat limit reached');

    await removeBilal(user);

    await screen.findByText('4 of 5 seats');
    expect(screen.queryByText('Seat limit reached')).toBeNull();
  });

  test('removes a member after a confirmation', async () => {
    const { user } = await renderOwnerView(['bilal']);

    await removeBilal(user);

    await screen.findByText('1 of 5 seats');
    expect(screen.queryByText('bilal@example.com')).toBeNull();
  });

  test('cannot remove themselves or leave', async () => {
    await renderOwnerView();

    expect(queryButton(/^(Remove|Leave)/)).toBeNull();
  });

  test('cannot invite while offline', async () => {
    const { device } = await renderOwnerView();

    await device.setOnline(false);

    expect(getButton('Invite')).toBeDisabled();
  });
});

describe('member', () => {
  async function renderMemberView() {
    const app = await renderScreen('Team', {
      seed: async ({ api, account }) => {
        const owner = await api.createUser({
          plan: 'business',
          email: 'ayesha@example.com',
        });
        await owner.addTeamMember(account);
        return owner;
      },
    });
    await screen.findByText('Team owner');
    return app;
  }

  test('sees the owner and the shared balance', async () => {
    await renderMemberView();

    expect(screen.getByText('ayesha@example.com')).toBeOnTheScreen();
    expect(screen.getByText('10,000')).toBeOnTheScreen();
  });

  test('can neither invite nor remove', async () => {
    await renderMemberView();

    expect(queryButton(/^(Invite|Remove)/)).toBeNull();
  });

  test('leaves the team and returns to the Free plan', async () => {
    const { user } = await renderMemberView();

    await user.press(getButton('Leave team'));
    await screen.findByText('Leave this team?');
    await user.press(getButton('Leave team'));

    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
  });

  test('no longer sees the cached team after being removed', async () => {
    const { account, device, seeded: owner } = await renderMemberView();
    await owner.request('DELETE', `/team/members/${account.id}`);

    await device.setAppState('active');

    expect(await screen.findByText("You're not in a team")).toBeOnTheScreen();
  });
});

test('loads on Retry after a failure', async () => {
  const { user } = await renderScreen('Team', {
    plan: 'business',
    seed: ({ api }) => api.dropRequests('GET /team', { count: 1 }),
  });

  await user.press(await findButton('Retry'));

  expect(await screen.findByText('1 of 5 seats')).toBeOnTheScreen();
});
