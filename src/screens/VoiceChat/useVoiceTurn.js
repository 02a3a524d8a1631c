import { useEffect, useEffectEvent, useReducer } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useRecorder } from '../../hooks/useRecorder';
import { useScreenExit } from '../../hooks/useScreenExit';
import {
  buildErrorEvent,
  buildFailEvent,
  buildReplyEvent,
  createSubmission,
} from '../../services/voice/turnEvents';
import { INITIAL_TURN, reduceTurn } from '../../services/voice/turnMachine';

// Output latency and reverberation keep a reply audible for up to 300 ms.
const ECHO_COOLDOWN_MS = 400;

const NO_SPEECH_TIMEOUT_SECONDS = 10;

/** Connects the turn state machine to the microphone and to `exchangeTurn`. */
export function useVoiceTurn({
  isHandsFree,
  maxDurationSeconds,
  exchangeTurn,
}) {
  const [{ phase, submission, failure }, sendEvent] = useReducer(
    reduceTurn,
    INITIAL_TURN,
  );
  const loudness = useSharedValue(0);

  const handleProgress = progress => {
    loudness.set(progress.loudness);
    const hasTimedOut =
      !progress.hasSpeech &&
      progress.elapsedSeconds >= NO_SPEECH_TIMEOUT_SECONDS;
    if (isHandsFree && progress.hasSpeechEnded) {
      finishRecording();
    } else if (isHandsFree && hasTimedOut) {
      sendEvent(buildFailEvent({ code: 'no_speech' }));
    }
  };

  const finishRecording = useRecorder({
    isRecording: phase === 'listening',
    maxDurationSeconds,
    onProgress: handleProgress,
    onFinish: file =>
      sendEvent({ type: 'SUBMIT', submission: createSubmission({ file }) }),
    onError: error => sendEvent(buildFailEvent(error)),
  });

  const runSubmission = useEffectEvent(async signal => {
    const sendUnlessAborted = event => {
      if (!signal.aborted) {
        sendEvent(event);
      }
    };
    try {
      const reply = await exchangeTurn(submission, {
        signal,
        onPlay: () => sendUnlessAborted({ type: 'PLAY' }),
      });
      sendUnlessAborted(buildReplyEvent(reply));
    } catch (error) {
      sendUnlessAborted(buildErrorEvent(error, submission));
    }
  });

  useEffect(() => {
    if (submission === null) {
      return undefined;
    }
    const controller = new AbortController();
    runSubmission(controller.signal);
    return () => controller.abort();
  }, [submission]);

  useEffect(() => {
    if (phase !== 'cooldown') {
      return undefined;
    }
    const nextEvent = { type: isHandsFree ? 'LISTEN' : 'STOP' };
    const timer = setTimeout(() => sendEvent(nextEvent), ECHO_COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [phase, isHandsFree]);

  const finishListening = () => {
    if (phase === 'listening') {
      finishRecording();
    } else {
      // The release preceded the render that starts the recorder.
      sendEvent(buildFailEvent({ code: 'recording_too_short' }));
    }
  };

  const stopTurn = () => sendEvent({ type: 'STOP' });
  useScreenExit(stopTurn);

  // The cooldown is too brief for an appearance of its own.
  const statusAfterCooldown = isHandsFree ? 'listening' : 'idle';

  return {
    status: phase === 'cooldown' ? statusAfterCooldown : phase,
    isReplying: submission !== null,
    failure,
    loudness,
    startListening: () => sendEvent({ type: 'LISTEN' }),
    finishListening,
    interruptReply: () => sendEvent({ type: 'FINISH' }),
    retryTurn: () =>
      sendEvent({ type: 'SUBMIT', submission: failure.retrySubmission }),
    stopTurn,
  };
}
