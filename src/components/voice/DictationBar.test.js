import { screen } from '@testing-library/react-native';

import { findButton } from '../../../dev/testing/queries';
import { renderScreen } from '../../../dev/testing/renderApp';
import { SPEECH } from '../../../dev/testing/soundLevels';

const TRANSCRIPT = 'a leave application';

async function startDictation(options) {
  const app = await renderScreen('Chat', options);
  app.api.providers.setTranscript(TRANSCRIPT);
  await app.user.press(await findButton('Dictate'));
  await app.device.emitMicrophoneLevels(SPEECH, 4200);
  return app;
}

test('shows the elapsed time', async () => {
  await startDictation();

  expect(screen.getByRole('timer')).toHaveTextContent('0:04');
});

test('appends the transcript to the editable draft', async () => {
  const { user } = await startDictation({ params: { initialText: 'Write' } });

  await user.press(await findButton('Finish dictation'));

  expect(await screen.findByDisplayValue(`Write ${TRANSCRIPT}`)).toBeVisible();
});

test('cancelling discards the recording', async () => {
  const { user, device, services } = await startDictation();

  await user.press(await findButton('Cancel dictation'));

  expect(device.isRecording()).toBe(false);
  expect(services.recorder.stop).not.toHaveBeenCalled();
});

test('leaving the foreground transcribes what was said so far', async () => {
  const { device } = await startDictation();

  await device.setAppState('background');

  expect(await screen.findByDisplayValue(TRANSCRIPT)).toBeVisible();
});

test('Retry uploads the same recording after a network failure', async () => {
  const { api, user } = await startDictation();
  api.dropRequests('POST /transcriptions', { count: 1 });
  await user.press(await findButton('Finish dictation'));

  await user.press(await findButton('Retry'));

  expect(await screen.findByDisplayValue(TRANSCRIPT)).toBeVisible();
});

test('Retry records again after a recording without speech', async () => {
  const { api, user, device } = await startDictation();
  api.providers.setTranscript('');
  await user.press(await findButton('Finish dictation'));
  await screen.findByText(/didn't hear any speech/);

  await user.press(await findButton('Retry'));

  expect(device.isRecording()).toBe(true);
});

test('a denied microphone shows the explanation with Open settings', async () => {
  await startDictation({
    seed: ({ device }) => device.setPermission('microphone', 'denied'),
  });

  expect(await findButton('Open settings')).toBeOnTheScreen();
});
