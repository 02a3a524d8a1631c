import sharp from 'sharp';

/** A repaint changes anti-aliased edges by up to this much, out of 255. */
const ANTI_ALIASING_TOLERANCE = 32;

/** Resolves with one grey level per pixel. Every text element has `dir="auto"`. */
async function capturePixels(page, textOverflow) {
  const png = await page.screenshot({
    animations: 'disabled',
    style: `[dir='auto'] { overflow: ${textOverflow} !important; }`,
  });
  return sharp(png).greyscale().raw().toBuffer();
}

/** Counts the pixels that are lost when text is clipped to its view, as it is on a phone. */
export async function countClippedPixels(page) {
  const unclippedPixels = await capturePixels(page, 'visible');
  const clippedPixels = await capturePixels(page, 'clip');
  return unclippedPixels.filter(
    (greyLevel, pixelIndex) =>
      Math.abs(greyLevel - clippedPixels[pixelIndex]) > ANTI_ALIASING_TOLERANCE,
  ).length;
}
