import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../dev/testing/renderApp';

const createImage = account =>
  account.createCreations({ kind: 'image', prompt: 'Kites' });

test('lists only the creations of the selected kind', async () => {
  const { user } = await renderScreen('Gallery', {
    seed: async ({ account }) => {
      await createImage(account);
      await account.createCreations({ kind: 'audio', prompt: 'Welcome' });
    },
  });
  await screen.findByRole('button', { name: 'Image · Kites' });

  await user.press(screen.getByRole('button', { name: 'Audio' }));

  await screen.findByRole('button', { name: 'Audio · Welcome' });
  expect(screen.queryByRole('button', { name: 'Image · Kites' })).toBeNull();
});

test('marks a failed creation as refunded', async () => {
  await renderScreen('Gallery', {
    seed: ({ api, account }) => {
      api.providers.setBehavior('image', 'failed');
      return createImage(account);
    },
  });

  expect(await screen.findByText('Failed · refunded')).toBeOnTheScreen();
});

test('updates the tile of a job that was started on another device', async () => {
  const app = await renderScreen('Gallery', {
    seed: ({ api, account }) => {
      api.providers.setBehavior('image', 'paused');
      return account.startCreations({ kind: 'image', prompt: 'Kites' });
    },
  });
  await screen.findByText('Creating');

  app.api.providers.setBehavior('image', 'normal');

  expect(
    await screen.findByRole('button', { name: 'Image · Kites' }),
  ).toBeOnTheScreen();
});

test('loads the list again on Retry', async () => {
  const { user, seeded: restoreRequests } = await renderScreen('Gallery', {
    seed: ({ api }) => api.dropRequests('GET /creations'),
  });
  await screen.findByText("Couldn't load the Gallery");
  restoreRequests();

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Nothing created yet')).toBeOnTheScreen();
});
