import path from 'node:path';
import { defineConfig } from 'vite';

import { createBabelPlugin } from './plugins/babel.mjs';
import { createOfflinePlugin } from './plugins/offline.mjs';

const PREVIEW_DIRECTORY = import.meta.dirname;
const CACHE_DIRECTORY = path.join(
  PREVIEW_DIRECTORY,
  '../../node_modules/.cache/preview',
);

// `.web.js` selects the browser builds of libraries. The app has no such file.
const extensions = ['.web.js', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => {
  const babelPlugin = createBabelPlugin(path.join(CACHE_DIRECTORY, 'babel'));

  return {
    root: PREVIEW_DIRECTORY,
    appType: 'mpa',
    cacheDir: path.join(CACHE_DIRECTORY, 'vite'),
    plugins: [babelPlugin, createOfflinePlugin()],
    define: { __DEV__: mode !== 'production', global: 'globalThis' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: { plugins: [babelPlugin], resolve: { extensions } },
    },
    build: {
      // Only tests load this build, so readable stack traces outweigh size.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        checks: { bundlerTimings: false, moduleLevelDirective: false },
        input: ['index.html', 'app.html'].map(fileName =>
          path.join(PREVIEW_DIRECTORY, fileName),
        ),
      },
    },
  };
});
