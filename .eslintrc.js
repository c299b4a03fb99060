const {readdirSync} = require('node:fs');
const {join} = require('node:path');

// The only features that another feature may import.
const LEAF_FEATURES = [
  'applicants',
  'conditions',
  'forms',
  'notes',
  'sync',
  'visits',
];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@react-native-firebase/*',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-image-crop-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-quick-*',
  'react-native-signature-canvas',
  'react-native-webview',
];

const importDirections = [
  {
    target: ['./src', './domain', './server', './index.js'],
    from: ['./dev', './test'],
  },
  {target: './domain', from: ['./src', './server']},
  {target: './server', from: './src'},
  {target: './src', from: './server'},
  {
    target: ['./src/core', './src/shared'],
    from: ['./src/features', './src/navigation'],
  },
  {target: './src/core', from: './src/shared'},
  {target: './src/shared', from: './src/core'},
  {target: './src/features', from: './src/navigation'},
  {
    target: ['./src/features', './src/navigation', './src/shared'],
    from: './src/core/device/native',
  },
  ...readdirSync(join(__dirname, 'src/features')).map(feature => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [...new Set([feature, ...LEAF_FEATURES])],
    message: 'Features meet through navigation.',
  })),
];

const missingInHermes = 'Hermes does not have it.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'dist/', 'test-results/'],
  settings: {
    'import/resolver': {typescript: true},
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/ignore': ['node_modules'],
  },
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', {zones: importDirections}],
    'no-void': ['error', {allowAsStatement: true}],
    'react-native/no-color-literals': 'error',
    'react-native/no-unused-styles': 'error',
  },
  overrides: [
    {
      files: ['src/**', 'domain/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          {name: '__DEV__', message: 'An entry point hands in what differs.'},
          ...['Buffer', 'TextDecoder', 'crypto', 'structuredClone'].map(
            name => ({name, message: missingInHermes}),
          ),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            {object: 'AbortSignal', property: 'timeout'},
            {object: 'Intl', property: 'DisplayNames'},
            {object: 'Intl', property: 'ListFormat'},
            {object: 'Intl', property: 'PluralRules'},
            {object: 'Intl', property: 'RelativeTimeFormat'},
            {object: 'Intl', property: 'Segmenter'},
            {object: 'Intl', property: 'supportedValuesOf'},
            {property: 'formatToParts'},
            {property: 'toSorted'},
          ].map(use => ({...use, message: missingInHermes})),
        ],
      },
    },
    {
      files: ['src/**', 'domain/**'],
      excludedFiles: ['src/core/device/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {group: DEVICE_LIBRARIES, message: 'Go through the Device.'},
              {group: ['node:*'], message: missingInHermes},
            ],
          },
        ],
      },
    },
    {files: ['server/**', 'dev/**', 'test/**'], env: {node: true}},
    {files: ['dev/**', 'test/**'], env: {browser: true}},
  ],
};
