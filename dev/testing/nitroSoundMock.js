/** Creates a mock of the object that react-native-nitro-sound's `createSound` returns. */
export function createSoundMock() {
  const listeners = {};
  const registerListener = name => listener => {
    listeners[name] = listener;
  };
  const removeListener = name => () => delete listeners[name];

  return {
    listeners,
    startRecorder: jest.fn(async path => `file://${path}`),
    stopRecorder: jest.fn(async () => 'recorder already stopped'),
    startPlayer: jest.fn(async uri => uri),
    stopPlayer: jest.fn(async () => 'Player stopped'),
    pausePlayer: jest.fn(async () => 'Player paused'),
    resumePlayer: jest.fn(async () => 'Player resumed'),
    seekToPlayer: jest.fn(async timeMs => `Seeked to ${timeMs}ms`),
    addRecordBackListener: registerListener('recordBack'),
    removeRecordBackListener: removeListener('recordBack'),
    addPlayBackListener: registerListener('playBack'),
    removePlayBackListener: removeListener('playBack'),
    addPlaybackEndListener: registerListener('playbackEnd'),
    removePlaybackEndListener: removeListener('playbackEnd'),
  };
}
