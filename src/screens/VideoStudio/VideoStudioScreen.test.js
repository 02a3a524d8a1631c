import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../dev/testing/renderApp';

/** Submits a video whose job runs until the test changes the provider's behavior. */
async function startVideoJob() {
  const app = await renderScreen('VideoStudio', {
    plan: 'allinone',
    params: { prompt: 'A desert caravan' },
  });
  app.api.providers.setBehavior('video', 'paused');
  await app.user.press(
    await screen.findByRole('button', { name: /^Generate video/ }),
  );
  await screen.findByRole('button', { name: 'Back to Home' });
  return app;
}

test('doubles the cost for a 10 s video', async () => {
  const { user } = await renderScreen('VideoStudio', { plan: 'allinone' });

  await user.press(await screen.findByRole('radio', { name: '10 seconds' }));

  expect(
    screen.getByRole('button', { name: 'Generate video, 80 credits' }),
  ).toBeOnTheScreen();
});

test('plays the finished video', async () => {
  const { user, api } = await startVideoJob();
  api.providers.setBehavior('video', 'normal');
  await screen.findByTestId('video-view');

  await user.press(screen.getByRole('button', { name: 'Play' }));

  expect(screen.getByTestId('video-view')).toHaveProp('isPaused', false);
});

test('posts no notification for a video that finishes on screen', async () => {
  const { api, services } = await startVideoJob();

  api.providers.setBehavior('video', 'normal');

  await screen.findByTestId('video-view');
  expect(services.notifications.show).not.toHaveBeenCalled();
});

test('opens the video from the banner on another screen', async () => {
  const { user, api, navigate, getCurrentRoute } = await startVideoJob();
  await navigate('Home');
  api.providers.setBehavior('video', 'normal');

  await user.press(await screen.findByText('Watch'));

  expect(getCurrentRoute().name).toBe('CreationDetail');
});

test('opens the video from the system notification', async () => {
  const { api, device, services, navigate } = await startVideoJob();
  await navigate('Home');
  api.providers.setBehavior('video', 'normal');
  await screen.findByText('Your video is ready');
  const [notification] = services.notifications.show.mock.lastCall;

  await device.pressNotification(notification.data);

  expect(await screen.findByTestId('video-view')).toBeOnTheScreen();
});

test('announces a video that finished before a relaunch', async () => {
  const { api, restartApp } = await startVideoJob();
  const restorePolling = api.dropRequests('GET /creations/:id');
  api.providers.setBehavior('video', 'normal');

  await restartApp();
  restorePolling();

  expect(await screen.findByText('Your video is ready')).toBeOnTheScreen();
});

test('announces the refund of a video that fails on another screen', async () => {
  const { api, navigate } = await startVideoJob();
  await navigate('Home');

  api.providers.setBehavior('video', 'failed');

  expect(await screen.findByText('40 credits were refunded')).toBeOnTheScreen();
});
