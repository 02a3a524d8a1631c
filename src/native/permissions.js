import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const SCOPED_STORAGE_API_LEVEL = 29;

/** android/ and ios/ must declare each of these, and the notification permission. */
export const SYSTEM_PERMISSIONS = {
  android: {
    camera: PERMISSIONS.ANDROID.CAMERA,
    microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
    photoLibrary: PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
  },
  ios: {
    camera: PERMISSIONS.IOS.CAMERA,
    microphone: PERMISSIONS.IOS.MICROPHONE,
    photoLibrary: PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY,
  },
};

const STATUSES_BY_RESULT = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  [RESULTS.DENIED]: 'denied',
  [RESULTS.BLOCKED]: 'denied',
  [RESULTS.UNAVAILABLE]: 'unavailable',
};

/** With scoped storage, an app adds to the photo library without a permission. */
const isImplicitlyGranted = name =>
  name === 'photoLibrary' &&
  Platform.OS === 'android' &&
  Platform.Version >= SCOPED_STORAGE_API_LEVEL;

async function checkPermission(name) {
  if (isImplicitlyGranted(name)) {
    return 'granted';
  }
  const result =
    name === 'notifications'
      ? (await checkNotifications()).status
      : await check(SYSTEM_PERMISSIONS[Platform.OS][name]);
  return STATUSES_BY_RESULT[result];
}

async function requestPermission(name) {
  if (isImplicitlyGranted(name)) {
    return 'granted';
  }
  const result =
    name === 'notifications'
      ? (await requestNotifications(['alert', 'sound'])).status
      : await request(SYSTEM_PERMISSIONS[Platform.OS][name]);
  return STATUSES_BY_RESULT[result];
}

/** @type {import('../services/serviceTypes').PermissionService} */
export const permissions = {
  check: checkPermission,
  request: requestPermission,
  openSettings: () => openSettings('application'),
};
