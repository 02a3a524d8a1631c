import { Platform } from 'react-native';
import { check, request, requestNotifications } from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function setPlatform(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios', '18.0');
});

test.each([
  ['ios', '18.0', 'camera', 'ios.permission.CAMERA'],
  ['ios', '18.0', 'microphone', 'ios.permission.MICROPHONE'],
  ['ios', '18.0', 'photoLibrary', 'ios.permission.PHOTO_LIBRARY_ADD_ONLY'],
  ['android', 35, 'camera', 'android.permission.CAMERA'],
  ['android', 35, 'microphone', 'android.permission.RECORD_AUDIO'],
  ['android', 28, 'photoLibrary', 'android.permission.WRITE_EXTERNAL_STORAGE'],
])('on %s %s, requests %s as %s', async (os, version, name, expected) => {
  setPlatform(os, version);

  await permissions.request(name);

  expect(request).toHaveBeenCalledWith(expected);
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('maps the result %s to %s', async (result, expected) => {
  request.mockResolvedValueOnce(result);

  await expect(permissions.request('camera')).resolves.toBe(expected);
});

test('grants the photo library without a prompt under scoped storage', async () => {
  setPlatform('android', 29);

  await expect(permissions.request('photoLibrary')).resolves.toBe('granted');
  expect(request).not.toHaveBeenCalled();
});

test('requests notifications through their own function', async () => {
  requestNotifications.mockResolvedValueOnce({ status: 'blocked' });

  await expect(permissions.request('notifications')).resolves.toBe('denied');
});

test('check never prompts', async () => {
  check.mockResolvedValueOnce('denied');

  await expect(permissions.check('microphone')).resolves.toBe('denied');
  expect(request).not.toHaveBeenCalled();
});
