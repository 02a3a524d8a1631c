import { ServiceError } from '../../../src/services/ServiceError';

export function createAudioPlayer() {
  let playback = null;

  async function stop() {
    playback?.audio.pause();
    playback?.resolve('stopped');
    playback = null;
  }

  async function resume() {
    const { audio, reject } = playback ?? {};
    await audio?.play().catch(error => {
      // `AbortError` means that `pause` was called before playback started.
      if (error.name !== 'AbortError') {
        reject(new ServiceError('playback_failed', { cause: error }));
      }
    });
  }

  function play({ uri, onProgress }) {
    stop();
    return new Promise((resolve, reject) => {
      const audio = new Audio(uri);
      audio.ontimeupdate = () => {
        if (playback?.audio === audio) {
          onProgress?.(audio.currentTime);
        }
      };
      audio.onended = () => resolve('ended');
      audio.onerror = () =>
        reject(new ServiceError('playback_failed', { cause: audio.error }));
      playback = { audio, resolve, reject };
      resume();
    });
  }

  return {
    play,
    pause: async () => playback?.audio.pause(),
    resume,
    async seekTo(positionSeconds) {
      if (playback) {
        playback.audio.currentTime = positionSeconds;
      }
    },
    stop,
  };
}
