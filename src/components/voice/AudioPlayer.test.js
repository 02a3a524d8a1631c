import { fireEvent, screen } from '@testing-library/react-native';

import { findButton } from '../../../dev/testing/queries';
import { renderScreen } from '../../../dev/testing/renderApp';

async function renderPlayer() {
  const app = await renderScreen('VoiceStudio', {
    params: { prompt: 'Welcome to our shop. '.repeat(8) },
  });
  await screen.findByRole('radio', { name: /Mehr/ });
  await app.user.press(await findButton(/Generate audio/));
  await findButton('Play');
  return app;
}

const getTimeline = () => screen.getByRole('slider');

test('shows the playback position', async () => {
  const { user, device } = await renderPlayer();
  await user.press(await findButton('Play'));

  await device.emitPlaybackProgress(3.2);

  expect(getTimeline()).toHaveAccessibilityValue({ text: /^0:03 of/ });
});

test('resumes a paused clip without restarting it', async () => {
  const { user, services } = await renderPlayer();
  await user.press(await findButton('Play'));
  await user.press(await findButton('Pause'));

  await user.press(await findButton('Play'));

  expect(services.audioPlayer.resume).toHaveBeenCalledTimes(1);
  expect(services.audioPlayer.play).toHaveBeenCalledTimes(1);
});

test('rewinds when the clip ends', async () => {
  const { user, device } = await renderPlayer();
  await user.press(await findButton('Play'));
  await device.emitPlaybackProgress(3.2);

  await device.finishPlayback();

  expect(getTimeline()).toHaveAccessibilityValue({ text: /^0:00 of/ });
});

test('a screen reader seeks in steps of 5 seconds', async () => {
  const { services } = await renderPlayer();

  await fireEvent(getTimeline(), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(services.audioPlayer.seekTo).toHaveBeenCalledWith(5);
});

test('stops when another screen opens', async () => {
  const { user, device, navigate } = await renderPlayer();
  await user.press(await findButton('Play'));

  await navigate('VoiceChat');

  expect(device.getPlayingUri()).toBeNull();
});

test('reports a clip that cannot be downloaded', async () => {
  const { user, device } = await renderPlayer();
  await device.setOnline(false);

  await user.press(await findButton('Play'));

  expect(await screen.findByText(/download didn't finish/)).toBeOnTheScreen();
});
