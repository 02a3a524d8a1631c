// Simulates the system text size. react-native-web always reports a `fontScale`
// of 1, and ignores `maxFontSizeMultiplier`.
import { Dimensions } from 'react-native';

import { getControls, subscribeToControls } from './controls';

const TEXT_SELECTOR = '[dir="auto"], [style*="font-size"]';

/** Applies the `fontScale` control to `Dimensions` and to all text inside `rootElement`. */
export function simulateFontScale(rootElement) {
  const { get: getDimensions, addEventListener } = Dimensions;
  let scaledWindow;

  const applyFontScale = () => {
    const { fontScale } = getControls();
    scaledWindow = { ...getDimensions('window'), fontScale };
    rootElement.style.setProperty('--font-scale', fontScale);
  };
  applyFontScale();
  subscribeToControls(applyFontScale);
  addEventListener('change', applyFontScale);

  Dimensions.get = dimension =>
    dimension === 'window' ? scaledWindow : getDimensions(dimension);
  Dimensions.addEventListener = (eventType, listener) => {
    const notifyListener = () =>
      listener({ window: scaledWindow, screen: getDimensions('screen') });
    const resizeSubscription = addEventListener(eventType, notifyListener);
    const unsubscribeFromControls = subscribeToControls(notifyListener);
    return {
      remove() {
        resizeSubscription.remove();
        unsubscribeFromControls();
      },
    };
  };

  const observer = new MutationObserver(() => {
    // Without the class, the computed styles are the unscaled ones.
    rootElement.classList.remove('scaled-text');
    if (scaledWindow.fontScale !== 1) {
      rootElement.querySelectorAll(TEXT_SELECTOR).forEach(exposeTextMetrics);
      rootElement.classList.add('scaled-text');
      observer.takeRecords();
    }
  });
  observer.observe(rootElement, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
}

/** Sets the custom properties from which app.css computes the scaled metrics. */
function exposeTextMetrics(element) {
  const { style } = element;
  const { fontSize, lineHeight } = getComputedStyle(element);
  style.setProperty('--font-size', fontSize);
  style.setProperty('--line-height', lineHeight);
  style.setProperty('--max-font-scale', findMaxFontScale(element));
}

/** `maxFontSizeMultiplier` does not reach the DOM, so it is read from the element's React fiber. */
function findMaxFontScale(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber$'),
  );
  let fiber = element[fiberKey];
  while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps.maxFontSizeMultiplier ?? '';
}
