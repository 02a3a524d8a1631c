import { screen, waitFor } from '@testing-library/react-native';

import {
  findButton,
  getButton,
  getLayoutDirection,
  queryButton,
} from '../../../dev/testing/queries';
import { renderApp } from '../../../dev/testing/renderApp';

// The stand-in issues codes from 100000.
const WRONG_CODE = '000000';
const HOME_TITLE = "What's on your mind?";

async function renderCodeEntry(options) {
  const app = await renderApp({ isSignedIn: false, ...options });
  const { email } = app.account;
  await app.request('POST', '/auth/code', { email, language: 'en' });
  await app.navigate('CodeEntry', { email });
  return {
    ...app,
    getCode: () => app.api.getSignInCode(email),
    pasteCode: code =>
      app.user.paste(screen.getByLabelText('Sign-in code'), code),
  };
}

test('signs in on the sixth digit', async () => {
  const { user, getCode } = await renderCodeEntry();

  await user.type(screen.getByLabelText('Sign-in code'), getCode());

  expect(await screen.findByText(HOME_TITLE)).toBeOnTheScreen();
});

test('accepts a code pasted in Urdu digits', async () => {
  const { getCode, pasteCode } = await renderCodeEntry();

  await pasteCode(getCode().replace(/\d/g, digit => '۰۱۲۳۴۵۶۷۸۹'[digit]));

  expect(await screen.findByText(HOME_TITLE)).toBeOnTheScreen();
});

test('stays signed in after a restart', async () => {
  const { getCode, pasteCode, restartApp } = await renderCodeEntry();
  await pasteCode(getCode());
  await screen.findByText(HOME_TITLE);

  await restartApp();

  expect(screen.getByText(HOME_TITLE)).toBeOnTheScreen();
});

test('saves the selected language to an existing account', async () => {
  const { account, request, getCode, pasteCode } = await renderCodeEntry();
  await request('PATCH', '/account', { language: 'ur' });

  await pasteCode(getCode());

  await waitFor(async () =>
    expect(await account.getAccount()).toMatchObject({ language: 'en' }),
  );
});

test('displays and submits digits left to right under the Urdu UI', async () => {
  const { user, api } = await renderCodeEntry({ language: 'ur' });
  api.failRequests('POST /auth/verify', { status: 401, code: 'invalid_code' });

  await user.type(screen.getByLabelText('سائن اِن کوڈ'), '408615');

  await screen.findByRole('alert');
  const cells = screen.getAllByRole('heading', {
    name: /^\d$/,
    includeHiddenElements: true,
  });
  expect(cells.flatMap(cell => cell.children)).toEqual([...'408615']);
  expect(getLayoutDirection(cells[0])).toBe('ltr');
  expect(
    api.requests.find(({ path }) => path === '/auth/verify').body.code,
  ).toBe('408615');
});

test('reports a wrong code with a message and a haptic', async () => {
  const { services, pasteCode } = await renderCodeEntry();

  await pasteCode(WRONG_CODE);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This code is wrong or has expired.',
  );
  expect(services.haptics.trigger).toHaveBeenCalledWith('notificationError');
});

test('counts down before it offers a new code', async () => {
  await renderCodeEntry();

  expect(screen.getByText(/^Send a new code in 0:\d\d$/)).toBeOnTheScreen();
  expect(queryButton('Send a new code')).toBeNull();
});

test('signs in with a new code after a wrong one', async () => {
  const { user, getCode, pasteCode } = await renderCodeEntry();
  await pasteCode(WRONG_CODE);
  await user.press(await findButton('Send a new code'));
  await screen.findByText('We sent you a new code.');

  await pasteCode(getCode());

  expect(await screen.findByText(HOME_TITLE)).toBeOnTheScreen();
});

test('retries the same code after a network error', async () => {
  const { user, api, getCode, pasteCode } = await renderCodeEntry();
  api.dropRequests('POST /auth/verify', { count: 1 });
  await pasteCode(getCode());

  await user.press(await findButton('Retry'));

  expect(await screen.findByText(HOME_TITLE)).toBeOnTheScreen();
});

test('returns to Welcome to change the address', async () => {
  const { user, getCurrentRoute } = await renderCodeEntry();

  await user.press(getButton('Change'));

  expect(getCurrentRoute().name).toBe('Welcome');
});
