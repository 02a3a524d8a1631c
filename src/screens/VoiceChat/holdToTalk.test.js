import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findButton } from '../../../dev/testing/queries';
import { SILENCE, SPEECH } from '../../../dev/testing/soundLevels';
import {
  renderVoiceChat,
  SPOKEN_TURN,
  VOICE_TURN_ROUTE,
} from '../../../dev/testing/voiceChat';

test('speaks the reply to a held recording for one credit', async () => {
  const { account, speakWhileHolding } = await renderVoiceChat();

  await speakWhileHolding();

  expect(await screen.findByText('Khayal is speaking')).toBeVisible();
  expect((await account.getAccount()).creditBalance).toBe(49);
});

test('returns to idle with a closed microphone after the last segment', async () => {
  const { device, speakWhileHolding, finishAllSegments } =
    await renderVoiceChat();
  await speakWhileHolding();

  await finishAllSegments();

  expect(await screen.findByText('Ready when you are')).toBeVisible();
  expect(device.isRecording()).toBe(false);
});

test('triggers a haptic on press and on release', async () => {
  const { services, speakWhileHolding } = await renderVoiceChat();

  await speakWhileHolding();

  expect(services.haptics.trigger.mock.calls).toEqual([
    ['impactMedium'],
    ['impactLight'],
  ]);
});

test('silence does not end a held recording', async () => {
  const { device, holdButton } = await renderVoiceChat();
  await holdButton();

  await device.emitMicrophoneLevels(SPEECH, 2000);
  await device.emitMicrophoneLevels(SILENCE, 15_000);

  expect(device.isRecording()).toBe(true);
});

test('sends a held recording before it exceeds 120 seconds', async () => {
  const { device, holdButton } = await renderVoiceChat();
  await holdButton();

  await device.emitMicrophoneLevels(SPEECH, 119_500);

  expect(await screen.findByText('Khayal is speaking')).toBeVisible();
});

test('a tap shows a hint and sends nothing', async () => {
  const { holdButton, releaseButton, getTurnRequests } =
    await renderVoiceChat();

  await holdButton();
  await releaseButton();

  expect(screen.getByRole('alert')).toHaveTextContent(/Keep holding/);
  expect(getTurnRequests()).toEqual([]);
});

test('a screen reader starts and sends a turn with two activations', async () => {
  const { device } = await renderVoiceChat();
  const event = { nativeEvent: { actionName: 'activate' } };

  await fireEvent(
    await findButton('Hold to talk'),
    'accessibilityAction',
    event,
  );
  await device.emitMicrophoneLevels(SPEECH, 2000);
  await fireEvent(
    await findButton('Let go to send'),
    'accessibilityAction',
    event,
  );

  expect(await screen.findByText('Khayal is speaking')).toBeVisible();
});

test("VoiceOver's double tap starts a turn", async () => {
  await renderVoiceChat();

  await fireEvent(await findButton('Hold to talk'), 'accessibilityTap');

  expect(await findButton('Let go to send')).toBeVisible();
});

test('Stop silences the reply and plays no further segment', async () => {
  const { user, device, services, speakWhileHolding, waitForPlayback } =
    await renderVoiceChat();
  await speakWhileHolding();
  await waitForPlayback();

  await user.press(await findButton('Stop'));

  expect(device.getPlayingUri()).toBeNull();
  expect(services.audioPlayer.play).toHaveBeenCalledTimes(1);
});

test('Stop ends a reply that is still being written', async () => {
  const { api, user, speakWhileHolding } = await renderVoiceChat();
  api.providers.setBehavior('chat', 'paused');
  await user.press(await findButton('Transcript'));
  await speakWhileHolding();
  await screen.findByText(SPOKEN_TURN.question);

  await user.press(await findButton('Stop'));

  expect(await findButton('Report')).toBeVisible();
});

test('Stop during the upload returns to idle without an error', async () => {
  const { api, user, speakWhileHolding, getTurnRequests } =
    await renderVoiceChat();
  api.pauseRequests(VOICE_TURN_ROUTE);
  await speakWhileHolding();
  await waitFor(() => expect(getTurnRequests()).toHaveLength(1));

  await user.press(await findButton('Stop'));

  expect(await findButton('Hold to talk')).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('sends the selected voice with the turn', async () => {
  const { user, speakWhileHolding, waitForPlayback, getTurnRequests } =
    await renderVoiceChat();
  await user.press(await findButton('Voice: Mehr'));
  await user.press(await screen.findByRole('radio', { name: /Sahil/ }));

  await speakWhileHolding();
  await waitForPlayback();

  expect(getTurnRequests()[0].body.voiceId).toBe('sahil');
});

test('deletes the recording when the screen closes', async () => {
  const { user, services, speakWhileHolding, waitForPlayback } =
    await renderVoiceChat();
  await speakWhileHolding();
  await waitForPlayback();

  await user.press(await findButton('End'));

  const { uri } = await services.recorder.stop.mock.results[0].value;
  expect(services.files.deleteFile).toHaveBeenCalledWith(uri);
});
