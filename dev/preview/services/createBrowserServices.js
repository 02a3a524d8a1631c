import { createMediaCache } from '../../../src/services/createMediaCache';
import { createFakeBilling } from '../../FakeBilling';
import { getControls } from '../controls';
import { recordSystemEvent } from '../systemEvents';
import { createAudioPlayer } from './audioPlayer';
import { CameraView } from './CameraView';
import { files } from './files';
import { mediaStore } from './mediaStore';
import { networkStatus } from './networkStatus';
import { notifications } from './notifications';
import { passkeys } from './passkeys';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { createRecorder } from './recorder';
import { clipboard, mediaLibrary, sharing } from './sharing';
import { VideoView } from './VideoView';

const TOKEN_KEY = 'khayal.token';

const storage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

/** @returns {import('../../../src/services/serviceTypes').Services} */
export function createBrowserServices() {
  return {
    apiBaseUrl: '/api',
    audioPlayer: createAudioPlayer(),
    billing: createFakeBilling({
      standInUrl: '/stand-ins',
      chooseOutcome: () => getControls().billingOutcome,
      onManage: () => recordSystemEvent('openManage'),
    }),
    CameraView,
    clipboard,
    deviceLocale: {
      getLanguage: () => (navigator.language.startsWith('ur') ? 'ur' : 'en'),
    },
    files,
    haptics: { trigger: () => {} },
    mediaCache: createMediaCache(mediaStore),
    mediaLibrary,
    networkStatus,
    notifications,
    passkeys,
    permissions,
    pickers,
    recorder: createRecorder(),
    sharing,
    splashScreen: { hide: async () => {} },
    storage,
    tokenStore: {
      getToken: () => storage.getItem(TOKEN_KEY),
      saveToken: token => storage.setItem(TOKEN_KEY, token),
      clearToken: () => storage.removeItem(TOKEN_KEY),
    },
    VideoView,
  };
}
