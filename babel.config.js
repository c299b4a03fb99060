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

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    aliases,
    // zod uses `export * as`, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
