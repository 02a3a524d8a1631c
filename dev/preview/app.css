/* A phone with a notch and a home indicator. */
:root {
  --inset-top: 50px;
  --inset-bottom: 34px;
  --status-bar-margin: 32px;
}

/* A small Android phone with gesture navigation. */
@media (max-height: 699px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 16px;
    --status-bar-margin: 16px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
  -webkit-font-smoothing: antialiased;
}

/* Phones draw no focus ring around a text input. */
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  /* Black over light content and white over dark content. */
  backdrop-filter: grayscale(1) brightness(1.1) invert(1) contrast(100);
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  mask: url('./status-time.svg') left var(--status-bar-margin) top 58% no-repeat,
    url('./status-icons.svg') right var(--status-bar-margin) top 58% no-repeat;
}

.home-indicator {
  bottom: calc(var(--inset-bottom) / 4);
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

video {
  position: absolute;
  width: 100%;
  height: 100%;
}

.video-cover {
  object-fit: cover;
}

.video-contain {
  object-fit: contain;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* On a phone, a nested run in another font does not make its line taller. */
[dir='auto'] span {
  line-height: 0;
}

/* The system text size. fontScale.js sets the class and the custom properties. */
.scaled-text [style*='--font-size'] {
  --text-scale: min(var(--font-scale), var(--max-font-scale, infinity));
  font-size: calc(var(--font-size) * var(--text-scale)) !important;
  line-height: calc(var(--line-height) * var(--text-scale)) !important;
}

/* A phone does not draw truncated lines. A browser draws them in Nastaliq's padding. */
[style*='line-clamp'][style*='padding'] {
  clip-path: inset(0 0 0.8em);
}

/*
 * On a phone, a screen below another keeps its layout. Without one, its rows
 * measure zero and FlashList mounts every loaded item.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
