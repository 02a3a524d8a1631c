import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

// The library has one flag, which the recorder and the player share.
const activeTags = new Set();

/**
 * Suspends the screen timeout until `allowScreenSleep(tag)`. A locked screen
 * sends the app to the background, which ends recording and playback.
 */
export function keepScreenAwake(tag) {
  activeTags.add(tag);
  activateKeepAwake();
}

export function allowScreenSleep(tag) {
  activeTags.delete(tag);
  if (activeTags.size === 0) {
    deactivateKeepAwake();
  }
}
