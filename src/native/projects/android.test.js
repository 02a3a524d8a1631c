import {
  listProjectFiles,
  readAndroidManifest,
  readProjectFile,
  readXml,
} from '../../../dev/testing/nativeProjects';
import { COLORS } from '../../theme/colors';

const SOURCE_DIRECTORY = 'android/app/src';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;
const FILE_RESOURCE_REFERENCE = /@((?:drawable|xml)\/\w+)/g;

const xmlPaths = listProjectFiles(SOURCE_DIRECTORY)
  .filter(path => path.endsWith('.xml'))
  .map(path => `${SOURCE_DIRECTORY}/${path}`);

test.each(xmlPaths)('%s is well-formed XML', path => {
  expect(() => readXml(path)).not.toThrow();
});

test('every drawable and XML resource that is referred to exists', () => {
  const missingResources = xmlPaths
    .flatMap(path => [
      ...readProjectFile(path).matchAll(FILE_RESOURCE_REFERENCE),
    ])
    .map(([, resource]) => resource)
    // AppCompat provides the abc_ drawables.
    .filter(resource => !resource.startsWith('drawable/abc_'))
    .filter(
      resource => !xmlPaths.some(path => path.endsWith(`${resource}.xml`)),
    );

  expect(missingResources).toEqual([]);
});

test('release builds refuse cleartext traffic', () => {
  const { application } = readAndroidManifest();

  expect(application.usesCleartextTraffic).toBe('false');
  // A network security configuration would override the attribute.
  expect(application.networkSecurityConfig).toBeUndefined();
});

test('app data is excluded from backups', () => {
  expect(readAndroidManifest().application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('the %s colors match the theme', (colorScheme, directory) => {
  const { resources } = readXml(
    `${RESOURCE_DIRECTORY}/${directory}/colors.xml`,
  );
  const nativeColors = Object.fromEntries(
    resources.color.map(color => [color.name, color['#text']]),
  );

  expect(COLORS[colorScheme]).toMatchObject(nativeColors);
});
