/** @typedef {import('../api/schema').components['schemas']['Creation']} Creation */

/** @param {Creation} creation */
export function isUnfinished({ status }) {
  return status === 'queued' || status === 'running';
}

/** @param {Creation} creation */
export function isRefunded({ status }) {
  return status === 'failed' || status === 'blocked';
}

/** @param {Creation[]} creations */
export function sumCosts(creations) {
  return creations.reduce((total, { cost }) => total + cost, 0);
}

/** Converts a ratio such as '16:9' to width divided by height. */
export function parseAspectRatio(aspectRatio) {
  const [width, height] = aspectRatio.split(':');
  return Number(width) / Number(height);
}

/** A 9:16 video is letterboxed, so that its controls fit on the screen. */
export function getFrameAspectRatio({ kind, params }) {
  const aspectRatio = parseAspectRatio(params.aspectRatio);
  return kind === 'video' ? Math.max(aspectRatio, 1) : aspectRatio;
}
