import { screen } from '@testing-library/react-native';

import { findButton } from '../../../dev/testing/queries';
import { renderScreen } from '../../../dev/testing/renderApp';
import {
  renderVoiceChat,
  SPOKEN_TURN,
  VOICE_TURN_ROUTE,
} from '../../../dev/testing/voiceChat';
import { ServiceError } from '../../services/ServiceError';

const renderWithDeniedMicrophone = () =>
  renderScreen('VoiceChat', {
    seed: ({ device }) => device.setPermission('microphone', 'denied'),
  });

test('a recording without speech shows a hint and offers no Retry', async () => {
  const { api, speakWhileHolding } = await renderVoiceChat();
  api.providers.setTranscript('');

  await speakWhileHolding();

  expect(await screen.findByText("I didn't hear anything")).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('Retry resends a failed upload with the same idempotency key', async () => {
  const { api, user, speakWhileHolding, waitForPlayback, getTurnRequests } =
    await renderVoiceChat();
  api.dropRequests(VOICE_TURN_ROUTE, { count: 1 });
  await speakWhileHolding();

  await user.press(await findButton('Retry'));

  await waitForPlayback();
  const [firstKey, secondKey] = getTurnRequests().map(
    ({ headers }) => headers['idempotency-key'],
  );
  expect(secondKey).toBe(firstKey);
});

test('Retry after a failed reply regenerates it without a second upload', async () => {
  const { api, user, speakWhileHolding, waitForPlayback, getTurnRequests } =
    await renderVoiceChat();
  api.providers.setBehavior('chat', 'failed', { count: 1 });
  await speakWhileHolding();

  await user.press(await findButton('Retry'));

  await waitForPlayback();
  expect(getTurnRequests()).toHaveLength(1);
});

test('a blocked reply states the refund', async () => {
  const { api, speakWhileHolding } = await renderVoiceChat();
  api.providers.setBehavior('chat', 'blocked');

  await speakWhileHolding();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /can't be created.*refunded/,
  );
});

test('shows the text with a notice when only synthesis fails', async () => {
  const { api, speakWhileHolding } = await renderVoiceChat();
  api.providers.setBehavior('speech', 'failed');

  await speakWhileHolding();

  expect(await screen.findByText(SPOKEN_TURN.reply)).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be spoken/);
});

test('shows the text when a segment cannot be downloaded', async () => {
  const { services, speakWhileHolding } = await renderVoiceChat();
  services.mediaCache.resolveUri.mockRejectedValue(
    new ServiceError('download_failed'),
  );

  await speakWhileHolding();

  expect(await screen.findByText(SPOKEN_TURN.reply)).toBeOnTheScreen();
});

test('reports a microphone that cannot start', async () => {
  const { services, holdButton } = await renderVoiceChat();
  services.recorder.start.mockRejectedValue(
    new ServiceError('recording_failed'),
  );

  await holdButton();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Recording didn't work/,
  );
});

test('an empty balance opens the upgrade sheet', async () => {
  const { api, account, speakWhileHolding } = await renderVoiceChat();
  api.setCreditBalance(account.id, 0);

  await speakWhileHolding();

  expect(await screen.findByText('Not enough credits')).toBeOnTheScreen();
});

test('disables the talk button while offline', async () => {
  const { device } = await renderVoiceChat();

  await device.setOnline(false);

  expect(await findButton('Hold to talk')).toBeDisabled();
});

test('is unavailable without a transcription provider', async () => {
  await renderScreen('VoiceChat', {
    seed: ({ api }) => {
      api.catalog.capabilities.transcription = false;
    },
  });

  expect(await screen.findByText('Not available right now')).toBeVisible();
});

test('a denied microphone offers Open settings', async () => {
  const { user, services } = await renderWithDeniedMicrophone();

  await user.press(await findButton('Open settings'));

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

test('recovers when the microphone is allowed in the settings', async () => {
  const { device } = await renderWithDeniedMicrophone();
  await screen.findByText('Microphone access is off');

  device.setPermission('microphone', 'granted');
  await device.setAppState('active');

  expect(await findButton('Hold to talk')).toBeEnabled();
});
