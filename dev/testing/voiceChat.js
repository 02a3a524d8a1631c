import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CONVERSATIONS } from '../providers/content/conversations';
import { findButton } from './queries';
import { renderScreen } from './renderApp';
import { SILENCE, SPEECH } from './soundLevels';

export const SPOKEN_TURN = CONVERSATIONS.lahore.en;

export const VOICE_TURN_ROUTE = 'POST /conversations/:id/voice-turns';

/** Opens Voice Chat, and adds the actions of a speaker to the result of `renderScreen`. */
export async function renderVoiceChat(options) {
  const app = await renderScreen('VoiceChat', options);
  const { api, device, user } = app;
  api.providers.setTranscript(SPOKEN_TURN.question);
  await findButton('Voice: Mehr');

  const holdButton = async () =>
    fireEvent(await findButton('Hold to talk'), 'pressIn');
  const releaseButton = async () =>
    fireEvent(await findButton('Let go to send'), 'pressOut');
  const waitForPlayback = () =>
    waitFor(() => expect(device.getPlayingUri()).not.toBeNull());

  return {
    ...app,
    holdButton,
    releaseButton,
    waitForPlayback,

    async speakWhileHolding() {
      await holdButton();
      await device.emitMicrophoneLevels(SPEECH, 2000);
      await releaseButton();
    },

    startHandsFree: () =>
      user.press(screen.getByRole('radio', { name: 'Hands-free' })),

    async speakAndPause() {
      await device.emitMicrophoneLevels(SPEECH, 2000);
      await device.emitMicrophoneLevels(SILENCE, 3000);
    },

    /** Resolves with the time at which the last segment ended. */
    async finishAllSegments() {
      await waitForPlayback();
      let endTime;
      while (device.getPlayingUri() !== null) {
        endTime = Date.now();
        await device.finishPlayback();
      }
      return endTime;
    },

    getTurnRequests: () =>
      api.requests.filter(({ path }) => path.endsWith('/voice-turns')),
  };
}
