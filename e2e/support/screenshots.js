import { resolveProjectPath } from '../../dev/stack/paths';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
// Consecutive variants differ in one property, which halves the re-rendering.
const VARIANTS = [
  { colorScheme: 'light', viewport: LARGE_PHONE },
  { colorScheme: 'dark', viewport: LARGE_PHONE },
  { colorScheme: 'dark', viewport: SMALL_PHONE },
  { colorScheme: 'light', viewport: SMALL_PHONE },
];

/**
 * Runs in the page. Resolves once fonts and images have loaded and the DOM has
 * stopped changing, or after `maxFrameCount` frames on an animated screen.
 */
async function waitForStableLayout({ stableFrameCount, maxFrameCount }) {
  let unchangedFrameCount = 0;
  const observer = new MutationObserver(() => {
    unchangedFrameCount = 0;
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  for (
    let frameIndex = 0;
    frameIndex < maxFrameCount && unchangedFrameCount < stableFrameCount;
    frameIndex++
  ) {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    if ([...document.images].every(image => image.complete)) {
      unchangedFrameCount++;
    }
  }
  observer.disconnect();
}

async function applyVariant(page, { colorScheme, viewport }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate(waitForStableLayout, {
    stableFrameCount: 12,
    maxFrameCount: 60,
  });
}

/**
 * Saves the page's current state in each theme and size that matches
 * `SCREENSHOT_VARIANTS`, as `out/screenshots/<baseName>.<theme>.<width>.png`.
 */
export async function captureVariants(page, baseName) {
  const variantPattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
  for (const variant of VARIANTS) {
    const variantName = `${variant.colorScheme}.${variant.viewport.width}`;
    if (variantPattern.test(variantName)) {
      await applyVariant(page, variant);
      await page.screenshot({
        path: resolveProjectPath(
          `out/screenshots/${baseName}.${variantName}.png`,
        ),
      });
    }
  }
  await applyVariant(page, VARIANTS[0]);
}
