import { resolveProjectPath } from '../../dev/stack/paths';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
const NARROW_PHONE = { width: 360, height: 800 };
// Consecutive variants share a theme or a size, which reduces re-rendering.
const VARIANTS = [
  { name: 'light.390', colorScheme: 'light', viewport: LARGE_PHONE },
  { name: 'dark.390', colorScheme: 'dark', viewport: LARGE_PHONE },
  { name: 'dark.360', colorScheme: 'dark', viewport: SMALL_PHONE },
  { name: 'light.360', colorScheme: 'light', viewport: SMALL_PHONE },
  {
    name: 'large-text',
    colorScheme: 'light',
    viewport: NARROW_PHONE,
    fontScale: 2,
  },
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

async function applyVariant(page, { colorScheme, viewport, fontScale = 1 }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate(
    controls => window.previewDevice.updateControls(controls),
    { fontScale },
  );
  await page.evaluate(waitForStableLayout, {
    stableFrameCount: 12,
    maxFrameCount: 60,
  });
}

/**
 * Saves the page's current state in each variant whose name matches
 * `SCREENSHOT_VARIANTS`, as `out/screenshots/<baseName>.<variant>.png`.
 */
export async function captureVariants(page, baseName) {
  const variantPattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
  for (const variant of VARIANTS) {
    if (variantPattern.test(variant.name)) {
      await applyVariant(page, variant);
      await page.screenshot({
        path: resolveProjectPath(
          `out/screenshots/${baseName}.${variant.name}.png`,
        ),
      });
    }
  }
  await applyVariant(page, VARIANTS[0]);
}
