import fs from 'node:fs';

import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';

import { resolveProjectPath } from '../stack/paths';

const IS_XML_VALIDATED = true;
const STRINGS_ENTRY = /^"(\w+)" = "([^"]+)";$/gm;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

export const readProjectFile = relativePath =>
  fs.readFileSync(resolveProjectPath(relativePath), 'utf8');

/** Returns the paths below `directory`, relative to it. */
export const listProjectFiles = directory =>
  fs.readdirSync(resolveProjectPath(directory), { recursive: true });

/** Attributes become properties without their prefix: `android:name` is `name`. */
export const readXml = relativePath =>
  xmlParser.parse(readProjectFile(relativePath), IS_XML_VALIDATED);

export const readAndroidManifest = () =>
  readXml('android/app/src/main/AndroidManifest.xml').manifest;

export const readPlist = fileName =>
  plist.parse(readProjectFile(`ios/Khayal/${fileName}`));

export function readInfoPlistStrings(language) {
  const source = readProjectFile(
    `ios/Khayal/${language}.lproj/InfoPlist.strings`,
  );
  return Object.fromEntries(
    [...source.matchAll(STRINGS_ENTRY)].map(([, key, value]) => [key, value]),
  );
}

export const readXcodeProject = () =>
  xcode
    .project(resolveProjectPath('ios/Khayal.xcodeproj/project.pbxproj'))
    .parseSync();

/** Returns the names of the files that Xcode copies into the app. */
export function listXcodeResources() {
  const project = readXcodeProject();
  const buildFiles = project.pbxBuildFileSection();
  return project
    .pbxResourcesBuildPhaseObj()
    .files.map(({ value: id }) => buildFiles[id].fileRef_comment);
}
