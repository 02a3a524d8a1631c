import {
  listProjectFiles,
  listXcodeResources,
  readPlist,
  readXcodeProject,
  readXml,
} from '../../../dev/testing/nativeProjects';
import { LANGUAGE_OPTIONS } from '../../constants/languages';

const XML_FILE_NAME = /\.(entitlements|plist|storyboard|xcprivacy)$/;

const sourcePaths = listProjectFiles('ios/Khayal').map(
  path => `Khayal/${path}`,
);

test.each(sourcePaths.filter(path => XML_FILE_NAME.test(path)))(
  '%s is well-formed XML',
  path => {
    expect(() => readXml(`ios/${path}`)).not.toThrow();
  },
);

test('every source file of the Xcode project exists', () => {
  const referencedPaths = Object.values(
    readXcodeProject().pbxFileReferenceSection(),
  )
    .map(({ path }) => path)
    .filter(path => path?.startsWith('Khayal/'));

  expect(sourcePaths).toEqual(expect.arrayContaining(referencedPaths));
});

test.each(['InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
  'the app contains %s',
  fileName => {
    expect(listXcodeResources()).toContain(fileName);
  },
);

test('Info.plist lists the languages of the app', () => {
  expect(readPlist('Info.plist').CFBundleLocalizations).toEqual(
    LANGUAGE_OPTIONS.map(({ value }) => value),
  );
});

test('release builds refuse cleartext traffic', () => {
  expect(readPlist('Info.plist').NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});
