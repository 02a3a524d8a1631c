import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  getButton,
  getLayoutDirection,
  queryButton,
} from '../../../dev/testing/queries';
import { renderApp } from '../../../dev/testing/renderApp';
import { LEGAL_URLS } from '../../config/legal';

const renderWelcome = options => renderApp({ isSignedIn: false, ...options });

const listCodeRequests = api =>
  api.requests.filter(({ path }) => path === '/auth/code');

async function submitEmail(user, email) {
  await user.paste(screen.getByLabelText('Email'), email);
  await user.press(getButton('Email me a code'));
}

describe('language', () => {
  test('follows the device locale by default', async () => {
    await renderWelcome({ language: 'ur' });

    expect(screen.getByRole('radio', { name: 'اردو' })).toBeChecked();
  });

  test('changes direction without a restart or a lost draft', async () => {
    const { user } = await renderWelcome();
    await user.press(screen.getByRole('radio', { name: 'اردو' }));
    await user.paste(screen.getByLabelText('ای میل'), 'ayesha@');
    expect(getLayoutDirection(screen.getByLabelText('ای میل'))).toBe('rtl');

    await user.press(screen.getByRole('radio', { name: 'English' }));

    expect(getLayoutDirection(screen.getByLabelText('Email'))).toBe('ltr');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ayesha@');
  });

  test('keeps the email field left-to-right in Urdu', async () => {
    await renderWelcome({ language: 'ur' });

    expect(screen.getByLabelText('ای میل')).toHaveStyle({
      writingDirection: 'ltr',
    });
  });
});

describe('email', () => {
  test('requests a code for the normalized address', async () => {
    const { user, api } = await renderWelcome();

    await submitEmail(user, '\u200E Ayesha@Example.com ');

    await screen.findByText('Check your email');
    expect(listCodeRequests(api)).toMatchObject([
      { body: { email: 'ayesha@example.com', language: 'en' } },
    ]);
  });

  test.each(['', 'ayesha.example.com', 'ayesha@example'])(
    'refuses "%s" without a request',
    async email => {
      const { user, api } = await renderWelcome();

      await submitEmail(user, email);

      expect(await screen.findByRole('alert')).toHaveTextContent(
        'Enter a full email address.',
      );
      expect(listCodeRequests(api)).toEqual([]);
    },
  );

  test('explains the rate limit', async () => {
    const { user, api } = await renderWelcome();
    api.failRequests('POST /auth/code', { status: 429, code: 'rate_limited' });

    await submitEmail(user, 'ayesha@example.com');

    expect(
      await screen.findByText('Too many codes requested'),
    ).toBeOnTheScreen();
  });

  test('disables sending while the device is offline', async () => {
    const { device } = await renderWelcome();

    await device.setOnline(false);

    expect(screen.getByRole('alert')).toHaveTextContent("You're offline");
    expect(getButton('Email me a code')).toBeDisabled();
  });
});

describe('passkey', () => {
  test('signs in without an address', async () => {
    const { user, services, request } = await renderWelcome();
    await request('POST', '/account/passkeys', {
      credential: await services.passkeys.createCredential(),
    });

    await user.press(getButton('Sign in with a passkey'));

    expect(await screen.findByText("What's on your mind?")).toBeOnTheScreen();
  });

  test('shows no error when the prompt is cancelled', async () => {
    const { user, services } = await renderWelcome();
    services.passkeys.getAssertion.mockResolvedValue(null);

    await user.press(getButton('Sign in with a passkey'));

    await waitFor(() =>
      expect(getButton('Sign in with a passkey')).not.toBeBusy(),
    );
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('explains a passkey that the server does not know', async () => {
    const { user } = await renderWelcome();

    await user.press(getButton('Sign in with a passkey'));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /isn't linked to an account/,
    );
  });

  test('is not offered when the server has no passkey configuration', async () => {
    await renderWelcome({
      seed: ({ api }) => {
        api.catalog.capabilities.passkeys = false;
      },
    });

    await waitFor(() =>
      expect(queryButton('Sign in with a passkey')).toBeNull(),
    );
  });
});

describe('legal notice', () => {
  const configuredUrls = { ...LEGAL_URLS };

  afterEach(() => Object.assign(LEGAL_URLS, configuredUrls));

  test('is absent without both addresses', async () => {
    Object.assign(LEGAL_URLS, {
      terms: 'https://example.com/terms',
      privacyPolicy: null,
    });

    await renderWelcome();

    expect(screen.queryByText(/By continuing/)).toBeNull();
  });

  test('opens the configured page', async () => {
    Object.assign(LEGAL_URLS, {
      terms: 'https://example.com/terms',
      privacyPolicy: 'https://example.com/privacy',
    });
    Linking.openURL.mockResolvedValue();
    const { user } = await renderWelcome();

    await user.press(screen.getByRole('link', { name: 'Privacy Policy' }));

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/privacy');
  });
});

test('explains that the session has ended after the server rejects the token', async () => {
  await renderApp({ services: { token: 'revoked-token' } });

  expect(
    await screen.findByText('Your session has ended. Sign in again.'),
  ).toBeOnTheScreen();
});
