import { PERMISSIONS } from 'react-native-permissions';

import {
  readAndroidManifest,
  readInfoPlistStrings,
  readPlist,
  readProjectFile,
} from '../../../dev/testing/nativeProjects';
import { containsUrdu } from '../../utils/script';
import { SYSTEM_PERMISSIONS } from '../permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

describe('Android', () => {
  const requestedPermissions = [
    ...Object.values(SYSTEM_PERMISSIONS.android),
    'android.permission.POST_NOTIFICATIONS',
  ];
  const manifest = readAndroidManifest();
  const declaredPermissions = manifest['uses-permission']
    .filter(({ node }) => node !== 'remove')
    .map(({ name }) => name);

  test.each(requestedPermissions)('the manifest declares %s', permission => {
    expect(declaredPermissions).toContain(permission);
  });

  test('every other declared permission is granted without a prompt', () => {
    const otherPermissions = declaredPermissions.filter(
      permission => !requestedPermissions.includes(permission),
    );

    expect(otherPermissions.sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.VIBRATE',
    ]);
  });
});

describe('iOS', () => {
  const REQUIREMENTS = {
    [PERMISSIONS.IOS.CAMERA]: {
      handler: 'Camera',
      purposeKeys: ['NSCameraUsageDescription'],
    },
    [PERMISSIONS.IOS.MICROPHONE]: {
      handler: 'Microphone',
      purposeKeys: ['NSMicrophoneUsageDescription'],
    },
    [PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY]: {
      handler: 'PhotoLibraryAddOnly',
      // CameraRoll reads an asset back after it has added it.
      purposeKeys: [
        'NSPhotoLibraryAddUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ],
    },
  };
  const requirements = Object.values(REQUIREMENTS);
  const purposeKeys = requirements.flatMap(entry => entry.purposeKeys);
  const infoPlist = readPlist('Info.plist');

  test('REQUIREMENTS lists exactly the requested permissions', () => {
    expect(Object.keys(REQUIREMENTS)).toEqual(
      Object.values(SYSTEM_PERMISSIONS.ios),
    );
  });

  test('the Podfile compiles exactly the required handlers', () => {
    const [, handlerList] = readProjectFile('ios/Podfile').match(
      /^setup_permissions\(%w\[(.+)\]\)/m,
    );

    expect(handlerList.split(' ').sort()).toEqual(
      ['Notifications', ...requirements.map(({ handler }) => handler)].sort(),
    );
  });

  test('Info.plist has exactly the required purpose strings', () => {
    const declaredKeys = Object.keys(infoPlist).filter(key =>
      key.endsWith('UsageDescription'),
    );

    expect(new Set(declaredKeys)).toEqual(new Set(purposeKeys));
  });

  test.each(purposeKeys)('the English %s matches Info.plist', key => {
    expect(readInfoPlistStrings('en')[key]).toBe(infoPlist[key]);
  });

  test.each(purposeKeys)('%s is translated into Urdu', key => {
    expect(containsUrdu(readInfoPlistStrings('ur')[key])).toBe(true);
  });
});
