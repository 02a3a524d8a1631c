import {
  listProjectFiles,
  listXcodeResources,
  readPlist,
} from '../../../dev/testing/nativeProjects';
import { FONT_FAMILIES } from '../../theme/typography';

const expectedFonts = new Set(
  Object.values(FONT_FAMILIES)
    .flatMap(entry =>
      typeof entry === 'string' ? entry : Object.values(entry),
    )
    .map(fontFamily => `${fontFamily}.ttf`),
);

test.each([
  ['assets/fonts', listProjectFiles('assets/fonts')],
  [
    'the Android project',
    listProjectFiles('android/app/src/main/assets/fonts'),
  ],
  ['the Xcode project', listXcodeResources()],
  ['UIAppFonts', readPlist('Info.plist').UIAppFonts],
])('%s has exactly the fonts of the theme', (_, fileNames) => {
  const fonts = fileNames.filter(fileName => fileName.endsWith('.ttf'));

  expect(new Set(fonts)).toEqual(expectedFonts);
});
