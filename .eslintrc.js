const {readdirSync} = require('node:fs');
const {join} = require('node:path');

// The only features that another feature may import.
const LEAF_FEATURES = [
  'applicants',
  'conditions',
  'forms',
  'institution',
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

// These work in Chromium or Node, so no test would catch them.
const NOT_ON_PHONES = {
  globals: [
    'Buffer',
    'FinalizationRegistry',
    'Iterator',
    'TextDecoder',
    'URL',
    'crypto',
    'structuredClone',
  ],
  statics: {
    AbortSignal: ['abort', 'any', 'timeout'],
    Error: ['isError'],
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
    Map: ['groupBy'],
    Math: ['sumPrecise'],
    Object: ['groupBy'],
    Promise: ['withResolvers'],
  },
  methods: [
    'formatToParts',
    'isDisjointFrom',
    'isSubsetOf',
    'isSupersetOf',
    'isWellFormed',
    'localeCompare',
    'symmetricDifference',
    'throwIfAborted',
    'toSorted',
    'toWellFormed',
  ],
  syntax: [
    // The methods of sets whose names zod also uses.
    'MemberExpression.callee[property.name=/^(union|intersection|difference)$/][object.name!="z"]',
    // Iterator helpers, as in `map.values().filter()`.
    'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(values|entries)$/]',
    // A typed array made from a set or an iterator comes out empty.
    'MemberExpression[object.name=/[0-9]Array$/][property.name="from"]',
    'Literal[regex.flags=/v/]',
    // Flags within a pattern, as in `(?i:a)`.
    'Literal[regex.pattern=/[(][?][ims-]+:/]',
  ],
};

const notOnPhones = use => ({
  ...use,
  message: 'On a phone, it is missing, incomplete or far slower.',
});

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
          ...NOT_ON_PHONES.globals.map(name => notOnPhones({name})),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            ...Object.entries(NOT_ON_PHONES.statics).flatMap(
              ([object, names]) => names.map(property => ({object, property})),
            ),
            ...NOT_ON_PHONES.methods.map(property => ({property})),
          ].map(notOnPhones),
        ],
        'no-restricted-syntax': [
          'error',
          ...NOT_ON_PHONES.syntax.map(selector => notOnPhones({selector})),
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
              notOnPhones({group: ['node:*']}),
            ],
          },
        ],
      },
    },
    {files: ['server/**', 'dev/**', 'test/**'], env: {node: true}},
    {files: ['dev/**', 'test/**'], env: {browser: true}},
  ],
};
