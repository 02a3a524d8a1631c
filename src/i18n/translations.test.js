import fs from 'node:fs';
import path from 'node:path';

import openApiDocument from '../../server/openapi.json';
import { createI18n } from './createI18n';
import * as en from './locales/en';
import * as ur from './locales/ur';

const SOURCE_DIRECTORY = path.resolve(__dirname, '..');
const VARIANT_SUFFIX = /_(one|other|limit)$/;

/** Maps each `namespace:dotted.key` to its text. */
function flattenTexts(node, keyPath = []) {
  if (typeof node === 'string') {
    const [namespace, ...segments] = keyPath;
    return { [`${namespace}:${segments.join('.')}`]: node };
  }
  return Object.assign(
    {},
    ...Object.entries(node).map(([name, child]) =>
      flattenTexts(child, [...keyPath, name]),
    ),
  );
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(([, group]) => group);
}

function readSourceFiles() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => /(?<!\.test)\.js$/.test(fileName))
    .map(fileName => {
      const source = fs.readFileSync(
        path.join(SOURCE_DIRECTORY, fileName),
        'utf8',
      );
      const namespaces = listMatches(source, /useTranslation\('(\w+)'\)/g);
      return {
        fileName,
        source,
        namespaces: namespaces.length > 0 ? namespaces : ['common'],
      };
    });
}

function qualifyKey(key, namespaces) {
  return key.includes(':')
    ? [key]
    : namespaces.map(namespace => `${namespace}:${key}`);
}

const englishTexts = flattenTexts(en);
const urduTexts = flattenTexts(ur);
const definedKeys = Object.keys(englishTexts).map(key =>
  key.replace(VARIANT_SUFFIX, ''),
);
const sourceFiles = readSourceFiles();

test('English and Urdu have the same keys', () => {
  expect(Object.keys(urduTexts).sort()).toEqual(
    Object.keys(englishTexts).sort(),
  );
});

test('every namespace file is registered', () => {
  const fileNames = fs
    .readdirSync(path.join(__dirname, 'locales/en'))
    .filter(fileName => fileName.endsWith('.json'));

  expect(
    Object.keys(en)
      .map(namespace => `${namespace}.json`)
      .sort(),
  ).toEqual(fileNames.sort());
});

test('both languages use the same placeholders and tags', () => {
  const listPlaceholders = text =>
    listMatches(text, /(?:{{|<)(\w+)/g)
      .sort()
      .join();

  // A singular form may spell out its count in only one language.
  const mismatchedKeys = Object.keys(englishTexts).filter(
    key =>
      !key.endsWith('_one') &&
      listPlaceholders(englishTexts[key]) !== listPlaceholders(urduTexts[key]),
  );

  expect(mismatchedKeys).toEqual([]);
});

test('every error code of the server has a text', () => {
  const errorCodes = openApiDocument.components.schemas.ErrorCode.enum;

  expect(errorCodes.filter(code => !(code in en.errors))).toEqual([]);
});

test('every literal key in the source exists', () => {
  const isDefined = key =>
    definedKeys.some(
      definedKey => definedKey === key || definedKey.startsWith(`${key}.`),
    );

  const missingKeys = sourceFiles.flatMap(({ fileName, source, namespaces }) =>
    listMatches(source, /(?:\bt\(\s*'|i18nKey=")([^'"]+)/g)
      .filter(key => !qualifyKey(key, namespaces).some(isDefined))
      .map(key => `${fileName}: ${key}`),
  );

  expect(missingKeys).toEqual([]);
});

test('every key outside the error codes is used in the source', () => {
  // A template literal such as `tiles.${feature}` uses every key that it can produce.
  const keyPatterns = sourceFiles.flatMap(({ source, namespaces }) =>
    listMatches(source, /['"`]((?:[\w.:-]|\$\{[^}]+\})+)['"`]/g)
      .map(literal => literal.replace(/\$\{[^}]+\}/g, '*'))
      .filter(literal => /\w/.test(literal))
      .flatMap(literal => qualifyKey(literal, namespaces))
      .map(
        key =>
          new RegExp(
            `^${key.replaceAll('.', '\\.').replaceAll('*', '[^:]+')}($|\\.\\d)`,
          ),
      ),
  );

  const unusedKeys = definedKeys.filter(
    key =>
      !key.startsWith('errors:') &&
      !keyPatterns.some(pattern => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

test('formats numbers in Urdu with the digits 0-9', () => {
  expect(createI18n('ur').t('credits', { count: 1240 })).toBe('1,240 کریڈٹس');
});
