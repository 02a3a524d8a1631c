import { getControls, subscribeToControls } from '../controls';
import { recordSystemEvent } from '../systemEvents';

const MEDIA_CONSTRAINTS = {
  camera: { video: true },
  microphone: { audio: true },
};

const grantedNames = new Set(['notifications', 'photoLibrary']);

const isDeniedByControls = name =>
  getControls().deniedPermissions.includes(name);

async function checkPermission(name) {
  const isGranted = grantedNames.has(name) && !isDeniedByControls(name);
  return isGranted ? 'granted' : 'denied';
}

async function requestPermission(name) {
  if (grantedNames.has(name) || isDeniedByControls(name)) {
    return checkPermission(name);
  }
  try {
    const stream = await navigator.mediaDevices.getUserMedia(
      MEDIA_CONSTRAINTS[name],
    );
    stream.getTracks().forEach(track => track.stop());
    grantedNames.add(name);
    return 'granted';
  } catch (error) {
    return error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
  }
}

/**
 * The control panel represents the phone's settings. Its next change emits the
 * event from which react-native-web derives a return to the foreground.
 */
async function openSettings() {
  recordSystemEvent('openSettings');
  const unsubscribe = subscribeToControls(() => {
    unsubscribe();
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

export const permissions = {
  check: checkPermission,
  request: requestPermission,
  openSettings,
};
