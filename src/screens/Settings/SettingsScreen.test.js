import { screen, waitFor } from '@testing-library/react-native';

import {
  findButton,
  getButton,
  getLayoutDirection,
  queryButton,
} from '../../../dev/testing/queries';
import { renderScreen } from '../../../dev/testing/renderApp';
import { COLORS } from '../../theme/colors';

async function selectOption(user, rowName, optionName) {
  await user.press(await findButton(rowName));
  await user.press(screen.getByRole('radio', { name: optionName }));
}

describe('account', () => {
  test.each([
    [/Business plan/, 'Plans'],
    [/^Credit history/, 'CreditHistory'],
    ['Team', 'Team'],
    [/^Custom instructions/, 'CustomInstructions'],
  ])('the row %s opens %s', async (rowName, expectedRouteName) => {
    const { user, getCurrentRoute } = await renderScreen('Settings', {
      plan: 'business',
    });

    await user.press(await findButton(rowName));

    expect(getCurrentRoute().name).toBe(expectedRouteName);
  });

  test('has no Team row without a team', async () => {
    const { account } = await renderScreen('Settings');

    await screen.findByText(account.email);
    expect(queryButton('Team')).toBeNull();
  });

  test('leaves sign-out available when it cannot be loaded', async () => {
    await renderScreen('Settings', {
      seed: ({ api }) => api.dropRequests('GET /account'),
    });

    await screen.findByText("Couldn't load your account");
    expect(getButton('Sign out')).toBeEnabled();
  });
});

describe('language', () => {
  test('switches the open screen to right-to-left Urdu', async () => {
    const { user } = await renderScreen('Settings');

    await selectOption(user, /^Language/, 'اردو');

    expect(
      getLayoutDirection(screen.getByRole('heading', { name: 'ترتیبات' })),
    ).toBe('rtl');
  });

  test('is saved to the account', async () => {
    const { user, account } = await renderScreen('Settings');

    await selectOption(user, /^Language/, 'اردو');

    await waitFor(async () =>
      expect(await account.getAccount()).toMatchObject({ language: 'ur' }),
    );
  });

  test('survives a restart without a network', async () => {
    const { user, api, restartApp } = await renderScreen('Settings');
    api.dropRequests('*');
    await selectOption(user, /^Language/, 'اردو');

    await restartApp();

    expect(screen.getByRole('tab', { name: 'ہوم' })).toBeSelected();
  });
});

test('applies the dark theme', async () => {
  const { user } = await renderScreen('Settings');

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: COLORS.dark.text,
  });
});

describe('reply language', () => {
  test('is saved to the account', async () => {
    const { user, account } = await renderScreen('Settings');

    await selectOption(user, /^Reply language/, /^Roman Urdu/);

    await waitFor(async () =>
      expect(await account.getAccount()).toMatchObject({
        replyLanguage: 'ur-Latn',
      }),
    );
    expect(await screen.findByText('Roman Urdu')).toBeOnTheScreen();
  });

  test('rolls back with a notice when saving fails', async () => {
    const { user, api } = await renderScreen('Settings');
    api.dropRequests('PATCH /account');

    await selectOption(user, /^Reply language/, /^Roman Urdu/);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /wasn't changed/,
    );
    expect(getButton(/^Reply language/)).toHaveTextContent(/Automatic/);
  });
});

test('signs out after a confirmation and removes the token', async () => {
  const { user, services } = await renderScreen('Settings');

  await user.press(getButton('Sign out'));
  await screen.findByText('Sign out of Khayal?');
  await user.press(getButton('Sign out'));

  expect(await findButton('Email me a code')).toBeOnTheScreen();
  expect(await services.tokenStore.getToken()).toBeNull();
});
