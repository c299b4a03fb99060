const aliases = [
  'module-resolver',
  {
    cwd: __dirname,
    alias: {
      '@core': './src/core',
      '@features': './src/features',
      '@navigation': './src/navigation',
      '@shared': './src/shared',
    },
  },
];

const buildSettings = [
  'transform-inline-environment-variables',
  {include: ['VEREDA_SERVER_URL', 'VEREDA_MAP_PLATFORMS']},
];

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    aliases,
    buildSettings,
    // zod uses `export * as`, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
