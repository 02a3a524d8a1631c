import { screen, waitFor } from '@testing-library/react-native';

import { pullToRefresh } from '../../../dev/testing/pullToRefresh';
import {
  findButton,
  getButton,
  queryButton,
} from '../../../dev/testing/queries';
import { renderApp } from '../../../dev/testing/renderApp';
import { setFontScale } from '../../../dev/testing/setFontScale';

describe('balance', () => {
  test('shows the plan and the remaining credits', async () => {
    await renderApp({
      plan: 'allinone',
      seed: ({ api, account }) => api.setCreditBalance(account.id, 1240),
    });

    expect(await findButton(/credits left/)).toHaveTextContent(
      /All-in-One.*1,240.*Resets to 2,000 on .*62%/,
    );
  });

  test('shows a skeleton until the account loads', async () => {
    await renderApp({ seed: ({ api }) => api.pauseRequests('GET /account') });

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  test('loads on Retry after a failure', async () => {
    const { user, seeded: restoreRequests } = await renderApp({
      seed: ({ api }) => api.dropRequests('GET /account'),
    });
    await screen.findByText("Couldn't load your credits");
    restoreRequests();

    await user.press(getButton('Retry'));

    expect(await screen.findByText('50')).toBeOnTheScreen();
  });

  test('stays readable offline', async () => {
    const { device } = await renderApp();
    await screen.findByText('50');

    await device.setOnline(false);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText('50')).toBeOnTheScreen();
  });
});

test.each([
  ['Ask anything', 'Chat'],
  ['Talk to Khayal', 'VoiceChat'],
  ['Chat', 'Chat'],
  ['Image', 'ImageStudio'],
  ['Video', 'VideoStudio'],
  ['Voice', 'VoiceChat'],
  ['Documents', 'Documents'],
  ['Camera', 'Camera'],
  ['Gallery', 'Gallery'],
  ['Prompts', 'Prompts'],
  ['Settings', 'Settings'],
  [/credits left/, 'Plans'],
])('"%s" opens %s', async (buttonName, expectedRouteName) => {
  const { user, getCurrentRoute } = await renderApp({ plan: 'allinone' });
  await screen.findByText('2,000');

  await user.press(getButton(buttonName));

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test('lays the tiles out in two columns at 200% text size', async () => {
  await setFontScale(2);

  await renderApp();

  expect(getButton('Documents').parent).toHaveStyle({ width: '50%' });
});

test('a pull refreshes the recent creations', async () => {
  const { account } = await renderApp({
    seed: app => app.account.createCreations({ kind: 'image', prompt: 'Chai' }),
  });
  const card = await findButton('Image · Chai');
  await account.createCreations({ kind: 'image', prompt: 'Kites' });

  await pullToRefresh(card);

  expect(await findButton('Image · Kites')).toBeOnTheScreen();
});

describe('team invite', () => {
  const renderInvite = () =>
    renderApp({
      seed: async ({ api, account }) => {
        const owner = await api.createUser({
          plan: 'business',
          email: 'ayesha@example.com',
        });
        await owner.request('POST', '/team/invites', { email: account.email });
      },
    });

  test('names the owner', async () => {
    await renderInvite();

    expect(await screen.findByText(/ayesha@example\.com/)).toBeOnTheScreen();
  });

  test('switches to the shared balance on acceptance', async () => {
    const { user } = await renderInvite();

    await user.press(await findButton('Join team'));

    expect(await screen.findByText('10,000')).toBeOnTheScreen();
  });

  test('disappears when declined, and leaves the plan unchanged', async () => {
    const { user } = await renderInvite();

    await user.press(await findButton('Decline'));

    await waitFor(() => expect(queryButton('Decline')).toBeNull());
    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  test('explains a refused acceptance', async () => {
    const { user, api } = await renderInvite();
    api.failRequests('POST /team/invites/:id/accept', {
      status: 409,
      code: 'already_in_team',
    });

    await user.press(await findButton('Join team'));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /already in a team/,
    );
  });
});
