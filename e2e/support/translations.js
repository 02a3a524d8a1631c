import fs from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';

import { resolveProjectPath } from '../../dev/stack/paths';

function readNamespaces(language) {
  const directory = resolveProjectPath(`src/i18n/locales/${language}`);
  return Object.fromEntries(
    fs
      .readdirSync(directory)
      .filter(fileName => fileName.endsWith('.json'))
      .map(fileName => [
        path.parse(fileName).name,
        JSON.parse(fs.readFileSync(path.join(directory, fileName), 'utf8')),
      ]),
  );
}

/** Resolves with i18next's `t` over the app's texts in `language`. */
export function createTranslator(language) {
  return createInstance().init({
    lng: language,
    resources: { [language]: readNamespaces(language) },
    defaultNS: 'common',
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`Translation key "${key}" is missing in "${language}"`);
    },
  });
}
