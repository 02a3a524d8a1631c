import { CONVERSATIONS } from '../../dev/providers/content/conversations';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { openVoiceChat } from '../support/voice';

const TAP_DURATION_MS = 150;
const HOLD_DURATION_MS = 2000;

const speakWhileHolding = (page, t) =>
  getButton(page, t('voice:chat.holdToTalk')).click({
    delay: HOLD_DURATION_MS,
  });

test.beforeEach(async ({ user, openApp, providers, language }) => {
  providers.setTranscript(CONVERSATIONS.lahore[language].question);
  await openApp(user);
});

test('voice chat turn', async ({ page, t, providers, captureScreen }) => {
  const getStatus = status =>
    page.getByText(t(`voice:chat.statuses.${status}`));
  const voiceButton = page.getByRole('button', {
    name: t('voice:voices.selected', { name: '' }),
  });
  await openVoiceChat(page, t);
  await expect(voiceButton).toBeVisible();
  await captureScreen('voice-chat-idle');

  await voiceButton.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('voice-chat-picker');
  await getButton(page.getByRole('dialog'), t('close')).click();

  providers.setBehavior('speech', 'paused');
  await page.getByRole('radio', { name: t('voice:chat.handsFree') }).click();
  await expect(getStatus('listening')).toBeVisible();
  await captureScreen('voice-chat-listening');

  await expect(getStatus('processing')).toBeVisible();
  await captureScreen('voice-chat-processing');

  await getButton(page, t('voice:chat.transcript')).click();
  providers.setBehavior('speech', 'normal');
  await expect(getStatus('speaking')).toBeVisible();
  await expect(getButton(page, t('report'))).toBeVisible();
  await captureScreen('voice-chat-speaking');
});

test('voice chat failures', async ({
  page,
  t,
  providers,
  device,
  captureScreen,
}) => {
  const getFailure = code =>
    page.getByText(t(`voice:chat.failures.${code}.title`));
  await openVoiceChat(page, t);
  await getButton(page, t('voice:chat.holdToTalk')).click({
    delay: TAP_DURATION_MS,
  });
  await expect(getFailure('recording_too_short')).toBeVisible();
  await captureScreen('voice-chat-hint');

  providers.setBehavior('chat', 'failed');
  await speakWhileHolding(page, t);
  await expect(getFailure('reply_failed')).toBeVisible();
  await captureScreen('voice-chat-error');

  providers.setBehavior('chat', 'normal');
  providers.setBehavior('speech', 'failed');
  await speakWhileHolding(page, t);
  await expect(getFailure('speech_failed')).toBeVisible();
  await captureScreen('voice-chat-no-audio');

  await getButton(page, t('voice:chat.end')).click();
  await device.updateControls({ isOffline: true });
  await openVoiceChat(page, t);
  await getButton(page, t('voice:chat.transcript')).click();
  await captureScreen('voice-chat-offline');

  await getButton(page, t('voice:chat.end')).click();
  await device.updateControls({
    isOffline: false,
    deniedPermissions: ['microphone'],
  });
  await openVoiceChat(page, t);
  await expect(getButton(page, t('openSettings'))).toBeVisible();
  await captureScreen('voice-chat-denied');
});

test('dictation', async ({ page, t, providers, captureScreen }) => {
  await getButton(page, t('home:askAnything')).click();
  await getButton(page, t('chat:composer.dictate')).click();
  await expect(page.getByRole('timer')).toHaveText(/0:0[2-9]/);
  await captureScreen('dictation-recording');

  providers.setBehavior('transcription', 'paused');
  await getButton(page, t('voice:dictation.finish')).click();
  await expect(page.getByText(t('voice:dictation.transcribing'))).toBeVisible();
  await captureScreen('dictation-loading');

  providers.setTranscript('');
  providers.setBehavior('transcription', 'normal');
  await expect(getButton(page, t('retry'))).toBeVisible();
  await captureScreen('dictation-error');
});
