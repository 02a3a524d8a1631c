import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { transformAsync, version as babelVersion } from '@babel/core';

// These packages publish untransformed JSX or worklets.
const UNTRANSFORMED_PACKAGES =
  /node_modules\/(@gorhom|react-native-(reanimated|worklets|gesture-handler|keyboard-controller|circular-progress))\//;

const BABEL_PLUGINS = [
  ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
  'react-native-worklets/plugin',
];

const { version: workletsVersion } = createRequire(import.meta.url)(
  'react-native-worklets/package.json',
);

function needsTransform(filename) {
  const isVirtualModule = filename.startsWith('\0');
  if (isVirtualModule || !filename.endsWith('.js')) {
    return false;
  }
  return (
    !filename.includes('node_modules') || UNTRANSFORMED_PACKAGES.test(filename)
  );
}

function computeCacheKey(source, filename) {
  const toolchain = [babelVersion, workletsVersion, BABEL_PLUGINS];
  return createHash('sha256')
    .update(JSON.stringify([toolchain, process.env.NODE_ENV, filename, source]))
    .digest('hex');
}

/** Compiles JSX and worklets, and caches each result in `cacheDirectory`. */
export function createBabelPlugin(cacheDirectory) {
  mkdirSync(cacheDirectory, { recursive: true });

  return {
    name: 'jsx-and-worklets',
    enforce: 'pre',
    async transform(source, filename) {
      if (!needsTransform(filename)) {
        return null;
      }
      const cacheKey = computeCacheKey(source, filename);
      const cachePath = path.join(cacheDirectory, cacheKey);
      if (existsSync(cachePath)) {
        return JSON.parse(await readFile(cachePath, 'utf8'));
      }

      const { code, map } = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: BABEL_PLUGINS,
      });
      // The rename is atomic, so a concurrent build never reads a partial file.
      const temporaryPath = `${cachePath}.${randomUUID()}`;
      await writeFile(temporaryPath, JSON.stringify({ code, map }));
      await rename(temporaryPath, cachePath);
      return { code, map };
    },
  };
}
