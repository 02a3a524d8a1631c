import { screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  findButton,
  getButton,
  queryButton,
} from '../../../dev/testing/queries';
import { renderScreen } from '../../../dev/testing/renderApp';
import { ServiceError } from '../../services/ServiceError';

describe('passkeys', () => {
  async function renderPasskeySheet() {
    const app = await renderScreen('Settings');
    await app.user.press(getButton('Passkeys'));
    await screen.findByText('No passkeys yet');
    return app;
  }

  test('lists an added passkey', async () => {
    const { user } = await renderPasskeySheet();

    await user.press(getButton('Add a passkey'));

    expect(await screen.findByText('Not used yet')).toBeOnTheScreen();
  });

  test('shows no error when the prompt is cancelled', async () => {
    const { user, services } = await renderPasskeySheet();
    services.passkeys.createCredential.mockResolvedValue(null);

    await user.press(getButton('Add a passkey'));

    await waitFor(() => expect(getButton('Add a passkey')).not.toBeBusy());
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('explains that the phone already has one', async () => {
    const { user, services } = await renderPasskeySheet();
    services.passkeys.createCredential.mockRejectedValue(
      new ServiceError('passkey_exists'),
    );

    await user.press(getButton('Add a passkey'));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /already has a passkey/,
    );
  });

  test('removes a passkey after a confirmation', async () => {
    const { user } = await renderPasskeySheet();
    await user.press(getButton('Add a passkey'));

    await user.press(await findButton(/^Remove the passkey/));
    await user.press(getButton('Remove passkey'));

    expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
  });

  test('are not offered on a phone without support', async () => {
    await renderScreen('Settings', {
      seed: ({ services }) =>
        services.passkeys.isSupported.mockReturnValue(false),
    });

    expect(queryButton('Passkeys')).toBeNull();
  });
});

describe('export', () => {
  test('hands the authorized archive to the share sheet', async () => {
    const { user, api, account, services } = await renderScreen('Settings');

    await user.press(getButton('Export my data'));

    expect(services.sharing.shareDownload).toHaveBeenCalledWith({
      url: `${api.baseUrl}/account/export`,
      headers: { Authorization: `Bearer ${account.token}` },
      name: 'khayal-export.zip',
      type: 'application/zip',
    });
  });

  test('ignores a second press during the download', async () => {
    const { user, services } = await renderScreen('Settings');
    services.sharing.shareDownload.mockReturnValue(new Promise(() => {}));
    await user.press(getButton('Export my data'));

    await user.press(getButton(/Preparing/));

    expect(services.sharing.shareDownload).toHaveBeenCalledTimes(1);
  });

  test('reports a failed download', async () => {
    const { user, services } = await renderScreen('Settings');
    services.sharing.shareDownload.mockRejectedValue(
      new ServiceError('download_failed'),
    );

    await user.press(getButton('Export my data'));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /download didn't finish/,
    );
  });
});

describe('deletion', () => {
  const DELETE_LABEL = 'Delete my account and data';

  async function renderDeletionSheet(confirmation) {
    const app = await renderScreen('Settings');
    await app.user.press(getButton(DELETE_LABEL));
    await app.user.paste(
      screen.getByLabelText('Type DELETE to confirm'),
      confirmation,
    );
    return app;
  }

  test.each(['', 'DELET'])(
    'is disabled by the confirmation "%s"',
    async confirmation => {
      await renderDeletionSheet(confirmation);

      expect(getButton(DELETE_LABEL)).toBeDisabled();
    },
  );

  test.each([
    ['delete ', 'DELETE'],
    ['حذف', 'حذف'],
  ])(
    'accepts the confirmation "%s" and signs out',
    async (typedText, confirmation) => {
      const { user, api } = await renderDeletionSheet(typedText);

      await user.press(getButton(DELETE_LABEL));

      expect(await findButton('Email me a code')).toBeOnTheScreen();
      expect(
        api.requests.find(({ method }) => method === 'DELETE'),
      ).toMatchObject({ path: '/account', body: { confirmation } });
    },
  );

  test('keeps the session when the request fails', async () => {
    const { user, api, account, services } = await renderDeletionSheet(
      'DELETE',
    );
    api.dropRequests('DELETE /account');

    await user.press(getButton(DELETE_LABEL));

    expect(await screen.findByText('Check your connection.')).toBeOnTheScreen();
    expect(await services.tokenStore.getToken()).toBe(account.token);
  });

  test('makes room for its button while the keyboard is open', async () => {
    await useKeyboardState.withImplementation(
      selector => selector({ isVisible: true }),
      () => renderDeletionSheet(''),
    );

    expect(screen.getByText('Delete your account?')).toBeOnTheScreen();
    expect(screen.queryByText(/will be erased/)).toBeNull();
  });

  test("links to the store's subscription page", async () => {
    const { user, services } = await renderDeletionSheet('');

    await user.press(screen.getByRole('link', { name: 'Manage subscription' }));

    expect(services.billing.openManage).toHaveBeenCalledTimes(1);
  });
});
