import { screen, waitFor } from '@testing-library/react-native';

import { findButton } from '../../../dev/testing/queries';
import { FAN_NOISE, SILENCE, SPEECH } from '../../../dev/testing/soundLevels';
import { renderVoiceChat } from '../../../dev/testing/voiceChat';

const ECHO_DURATION_MS = 300;

async function renderHandsFree() {
  const app = await renderVoiceChat();
  await app.startHandsFree();
  return app;
}

test('speech with a 1.5 s pause is one turn', async () => {
  const { device, waitForPlayback, getTurnRequests } = await renderHandsFree();

  await device.emitMicrophoneLevels(SPEECH, 2000);
  await device.emitMicrophoneLevels(SILENCE, 1500);
  await device.emitMicrophoneLevels(SPEECH, 2000);
  expect(device.isRecording()).toBe(true);
  await device.emitMicrophoneLevels(SILENCE, 4000);

  await waitForPlayback();
  expect(getTurnRequests()).toHaveLength(1);
});

test('listens again after the reply', async () => {
  const { device, speakAndPause, finishAllSegments } = await renderHandsFree();
  await speakAndPause();

  await finishAllSegments();

  await waitFor(() => expect(device.isRecording()).toBe(true));
});

test('keeps the microphone closed until 300 ms after playback', async () => {
  const { services, speakAndPause, finishAllSegments } =
    await renderHandsFree();
  await speakAndPause();
  let restartTime;
  services.recorder.start.mockImplementation(async () => {
    restartTime = Date.now();
  });

  const playbackEndTime = await finishAllSegments();

  await waitFor(() => expect(restartTime).toBeDefined());
  expect(restartTime - playbackEndTime).toBeGreaterThan(ECHO_DURATION_MS);
});

test.each([
  ['silence', SILENCE],
  ['fan noise', FAN_NOISE],
])('%s sends nothing and shows a hint', async (_, levelsDb) => {
  const { device, getTurnRequests } = await renderHandsFree();

  await device.emitMicrophoneLevels(levelsDb, 11_000);

  expect(screen.getByRole('alert')).toHaveTextContent(/didn't hear anything/);
  expect(getTurnRequests()).toEqual([]);
});

test('interrupting the reply starts the next turn', async () => {
  const { user, device, speakAndPause, waitForPlayback } =
    await renderHandsFree();
  await speakAndPause();
  await waitForPlayback();

  await user.press(await findButton('Stop'));

  await waitFor(() => expect(device.isRecording()).toBe(true));
});

test.each(['Mute', 'End', 'Studio'])(
  '%s closes the microphone',
  async buttonName => {
    const { user, device } = await renderHandsFree();
    expect(device.isRecording()).toBe(true);

    await user.press(await findButton(buttonName));

    expect(device.isRecording()).toBe(false);
  },
);

test('leaving the foreground closes the microphone', async () => {
  const { device } = await renderHandsFree();

  await device.setAppState('background');

  expect(device.isRecording()).toBe(false);
});

test('a replay closes the microphone', async () => {
  const { user, device, speakAndPause, finishAllSegments } =
    await renderHandsFree();
  await user.press(await findButton('Transcript'));
  await speakAndPause();
  await finishAllSegments();
  await waitFor(() => expect(device.isRecording()).toBe(true));

  await user.press(await findButton('Replay'));

  expect(device.isRecording()).toBe(false);
});
