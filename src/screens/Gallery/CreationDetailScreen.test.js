import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../dev/testing/renderApp';

async function openImageDetail() {
  const app = await renderScreen('Gallery', {
    seed: ({ account }) =>
      account.createCreations({ kind: 'image', prompt: 'Kites' }),
  });
  const pressButton = async name =>
    app.user.press(await screen.findByRole('button', { name }));
  await pressButton('Image · Kites');
  return { ...app, pressButton, image: app.seeded[0] };
}

async function submitReport({ user, pressButton }) {
  await pressButton('Report');
  await user.press(await screen.findByRole('radio', { name: 'Violence' }));
  await pressButton('Send report');
}

test('confirms that the image was saved', async () => {
  const { pressButton } = await openImageDetail();

  await pressButton('Save');

  expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
});

test('offers "Open settings" when photo access is denied', async () => {
  const { pressButton, services } = await openImageDetail();
  services.mediaLibrary.save.mockRejectedValue({ code: 'permission_denied' });

  await pressButton('Save');
  await pressButton('Open settings');

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

test('shares the cached file with its type', async () => {
  const { pressButton, services } = await openImageDetail();

  await pressButton('Share');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      uri: expect.any(String),
      name: expect.stringMatching(/^khayal-\w+\.jpg$/),
      type: 'image/jpeg',
    }),
  );
});

test('opens the studio with the reused prompt', async () => {
  const { pressButton } = await openImageDetail();

  await pressButton('Reuse prompt');

  expect(await screen.findByDisplayValue('Kites')).toBeOnTheScreen();
});

test('removes a deleted image from the Gallery and the media cache', async () => {
  const { pressButton, services, image } = await openImageDetail();

  await pressButton('Delete');
  await screen.findByText('Delete this image?');
  await pressButton('Delete');

  expect(await screen.findByText('Nothing created yet')).toBeOnTheScreen();
  expect(services.mediaCache.remove).toHaveBeenCalledWith(image.fileUrl);
});

test('says that an image was already reported', async () => {
  const app = await openImageDetail();
  app.api.failRequests('POST /reports', {
    status: 409,
    code: 'duplicate_report',
  });

  await submitReport(app);

  expect(await screen.findByText(/already reported/i)).toBeOnTheScreen();
});

test('keeps the report form when sending fails', async () => {
  const app = await openImageDetail();
  app.api.dropRequests('POST /reports');

  await submitReport(app);

  await screen.findByRole('alert');
  expect(screen.getByRole('radio', { name: 'Violence' })).toBeChecked();
});

test('replaces a cached image that the server no longer has', async () => {
  const { user, request, seeded } = await renderScreen('Gallery', {
    seed: ({ account }) =>
      account.createCreations({ kind: 'image', prompt: 'Kites' }),
  });
  const tile = await screen.findByRole('button', { name: 'Image · Kites' });
  await request('DELETE', `/creations/${seeded[0].id}`);

  await user.press(tile);

  expect(
    await screen.findByText('This is no longer available.'),
  ).toBeOnTheScreen();
});
