import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';

import { createMediaCache } from '../services/createMediaCache';
import { createSerialQueue } from '../utils/createSerialQueue';
import { createAudioPlayer } from './audioPlayer';
import { CameraView } from './CameraView';
import { deviceLocale } from './deviceLocale';
import { deleteExpiredTemporaryFiles, files } from './fileSystem';
import { mediaLibrary } from './mediaLibrary';
import { mediaStore } from './mediaStore';
import { createNetworkStatus } from './networkStatus';
import { createNotifications } from './notifications';
import { passkeys } from './passkeys';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { createRecorder } from './recorder';
import { sharing } from './sharing';
import { createTokenStore } from './tokenStore';
import { VideoView } from './VideoView';

/** @returns {import('../services/serviceTypes').Services} */
export function createDeviceServices({ apiBaseUrl, billing }) {
  const storage = createAsyncStorage('khayal');
  // On iOS, recording and playback reconfigure one audio session.
  const enqueueAudioOperation = createSerialQueue();

  deleteExpiredTemporaryFiles().catch(error =>
    console.warn('Expired temporary file deletion failed', error),
  );

  return {
    apiBaseUrl,
    audioPlayer: createAudioPlayer(enqueueAudioOperation),
    billing,
    CameraView,
    clipboard: { copyText: text => Clipboard.setString(text) },
    deviceLocale,
    files,
    haptics: { trigger: type => HapticFeedback.trigger(type) },
    mediaCache: createMediaCache(mediaStore),
    mediaLibrary,
    networkStatus: createNetworkStatus(apiBaseUrl),
    notifications: createNotifications(),
    passkeys,
    permissions,
    pickers,
    recorder: createRecorder(enqueueAudioOperation),
    sharing,
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
    storage: {
      getItem: key => storage.getItem(key),
      setItem: (key, value) => storage.setItem(key, value),
      removeItem: key => storage.removeItem(key),
    },
    tokenStore: createTokenStore(storage),
    VideoView,
  };
}
