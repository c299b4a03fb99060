const ESM_ONLY = '@noble|d3-|internmap';

module.exports = {
  // More would use up PostgreSQL's usual 100 connections.
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      moduleNameMapper: {
        '^@(core|features|navigation|shared)/(.*)$': '<rootDir>/src/$1/$2',
      },
      transform: {
        '\\.m?[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', {targets: {node: 'current'}}],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: [`node_modules/(?!${ESM_ONLY})`],
      setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
    },
    {
      displayName: 'components',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.tsx'],
      moduleNameMapper: {
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      },
      transformIgnorePatterns: [
        `node_modules/(?!@?react-native|@react-navigation|@gorhom|${ESM_ONLY})`,
      ],
      setupFiles: ['<rootDir>/test/support/setUpComponents.ts'],
    },
  ],
};
