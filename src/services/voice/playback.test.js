import { waitFor } from '@testing-library/react-native';

import { createFakeAudioPlayer } from '../../../dev/testing/fakeAudio';
import { createSegmentQueue, playClip } from './playback';

describe('playClip', () => {
  test('stops the clip when the signal aborts', async () => {
    const { audioPlayer, getPlayingUri } = createFakeAudioPlayer();
    const controller = new AbortController();
    const playback = playClip(audioPlayer, { uri: 'a' }, controller.signal);

    controller.abort();
    await playback;

    expect(getPlayingUri()).toBeNull();
  });

  test('does not stop the clip that replaced it', async () => {
    const { audioPlayer, getPlayingUri } = createFakeAudioPlayer();
    const controller = new AbortController();
    const playback = playClip(audioPlayer, { uri: 'a' }, controller.signal);
    audioPlayer.play({ uri: 'b' });
    await playback;

    controller.abort();

    expect(getPlayingUri()).toBe('b');
  });
});

describe('createSegmentQueue', () => {
  test('downloads the next segment while the first one plays', async () => {
    const resolveUri = jest.fn(async url => url);
    const playUri = jest.fn(() => new Promise(() => {}));
    const queue = createSegmentQueue({ resolveUri, playUri });
    queue.addSegment('first');
    await waitFor(() => expect(playUri).toHaveBeenCalled());

    queue.addSegment('second');

    expect(resolveUri).toHaveBeenLastCalledWith('second');
    expect(playUri.mock.calls).toEqual([['first']]);
  });

  test('plays in order when a later download finishes first', async () => {
    const resolversByUrl = {};
    const playUri = jest.fn();
    const queue = createSegmentQueue({
      resolveUri: url =>
        new Promise(resolve => (resolversByUrl[url] = resolve)),
      playUri,
    });
    queue.addSegment('first');
    queue.addSegment('second');

    resolversByUrl.second('second');
    resolversByUrl.first('first');
    await queue.waitUntilPlayed();

    expect(playUri.mock.calls).toEqual([['first'], ['second']]);
  });

  test('plays only the segments that precede a failed download', async () => {
    const error = new Error('Download failed');
    const playUri = jest.fn();
    const queue = createSegmentQueue({
      resolveUri: async url => (url === 'second' ? Promise.reject(error) : url),
      playUri,
    });

    ['first', 'second', 'third'].forEach(queue.addSegment);

    await expect(queue.waitUntilPlayed()).rejects.toBe(error);
    expect(playUri.mock.calls).toEqual([['first']]);
  });
});
