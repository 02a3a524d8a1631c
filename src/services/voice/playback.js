/** Plays `clip` until it ends, another clip replaces it, or `signal` aborts. */
export async function playClip(audioPlayer, clip, signal) {
  if (signal.aborted) {
    return;
  }
  const stopClip = () => audioPlayer.stop();
  signal.addEventListener('abort', stopClip);
  try {
    await audioPlayer.play(clip);
  } finally {
    signal.removeEventListener('abort', stopClip);
  }
}

/**
 * Creates a queue that downloads each segment of a spoken reply as soon as it
 * is added, and plays the segments in order. The first failure ends playback
 * after the segments that precede it.
 *
 * @param {object} options
 * @param {(url: string) => Promise<string>} options.resolveUri
 * @param {(uri: string) => Promise<void>} options.playUri
 */
export function createSegmentQueue({ resolveUri, playUri }) {
  let lastPlayback = null;

  async function playSegment(url, previousPlayback) {
    const uriPromise = resolveUri(url);
    await Promise.allSettled([previousPlayback, uriPromise]);
    await previousPlayback;
    await playUri(await uriPromise);
  }

  return {
    isEmpty: () => lastPlayback === null,

    addSegment(url) {
      lastPlayback = playSegment(url, lastPlayback);
      // Marks a failure as handled until `waitUntilPlayed` reports it.
      Promise.allSettled([lastPlayback]);
    },

    waitUntilPlayed: async () => lastPlayback,
  };
}
