const DEVICE_LIBRARIES = {
  group: [
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-camera-roll/camera-roll',
    '@react-native-clipboard/clipboard',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@sayem314/react-native-keep-awake',
    'react-native-bootsplash',
    'react-native-fs',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-passkey',
    'react-native-permissions',
    'react-native-share',
    'react-native-video',
    'react-native-vision-camera',
  ],
  message: 'Only src/native/ imports device libraries. Call useServices().',
};
const NATIVE_ADAPTERS = {
  group: ['**/native/*'],
  message: 'Only entry points import src/native/. Call useServices().',
};
const DEVELOPMENT_MODULES = {
  group: ['**/dev/*', 'react-dom', 'react-native-web'],
  message: 'Release code must not import development or browser modules.',
};
const BARREL_MODULES = [
  {
    name: 'lucide-react-native',
    message: 'The index adds 2.3 MB. Import lucide-react-native/icons/<name>.',
  },
  {
    name: 'date-fns',
    message: 'The index adds 0.3 MB. Import date-fns/<function>.',
  },
];
const MISSING_IN_HERMES =
  'Node and Chromium provide this, but Hermes does not.';

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { paths: BARREL_MODULES, patterns }],
  };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  parserOptions: { ecmaVersion: 'latest' },
  globals: { TextDecoder: 'readonly', TextEncoder: 'readonly' },
  ignorePatterns: [
    '/android/',
    '/coverage/',
    '/ios/',
    '/out/',
    '/playwright-report/',
    '/server/',
    '/test-results/',
    '/vendor/',
  ],
  rules: {
    curly: 'error',
    ...restrictImports(DEVICE_LIBRARIES, NATIVE_ADAPTERS),
  },
  // For each file, the last matching override decides the import restrictions.
  overrides: [
    {
      files: ['index.js', 'App.js', 'src/**/*.js'],
      excludedFiles: ['*.test.js', 'dev/**'],
      rules: {
        ...restrictImports(
          DEVICE_LIBRARIES,
          NATIVE_ADAPTERS,
          DEVELOPMENT_MODULES,
        ),
        'no-restricted-globals': [
          'error',
          { name: 'crypto', message: MISSING_IN_HERMES },
          { name: 'document', message: 'A phone has no DOM.' },
          { name: '__DEV__', message: 'Pass stand-ins from dev/index.js.' },
        ],
        'no-restricted-properties': [
          'error',
          ...['PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
            property => ({
              object: 'Intl',
              property,
              message: MISSING_IN_HERMES,
            }),
          ),
          { property: 'crypto', message: MISSING_IN_HERMES },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Property[key.name=/^(margin|padding)(Left|Right)$/]',
            message: 'Use the Start or End property, which mirrors in Urdu.',
          },
        ],
      },
    },
    {
      files: ['./index.js'],
      rules: restrictImports(DEVICE_LIBRARIES, DEVELOPMENT_MODULES),
    },
    { files: ['dev/index.js'], rules: restrictImports(DEVICE_LIBRARIES) },
    {
      files: ['src/native/**/*.js'],
      rules: restrictImports(DEVELOPMENT_MODULES),
    },
    { files: ['src/native/**/*.test.js'], rules: restrictImports() },
    {
      files: ['{bench,dev,e2e,scripts}/**/*.{js,mjs}', '*.test.js'],
      env: { node: true },
    },
    {
      files: ['{dev/preview,e2e}/**/*.js'],
      env: { browser: true },
      globals: { PublicKeyCredential: 'readonly' },
    },
    { files: ['dev/testing/**/*.js', 'jest.setup.js'], env: { jest: true } },
  ],
};
