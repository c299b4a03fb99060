import {join} from 'node:path';
import {transformAsync} from '@babel/core';
import type {InlineConfig, Plugin} from 'vite';

const repository = join(__dirname, '../..');

// Libraries ship a `.web` twin of some of their files. Our own source has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Babel is slow, so it sees only those of our files that can hold a worklet. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {include: /\.tsx?$/, exclude: /node_modules/},
      code: /react-native-(reanimated|worklets|gesture-handler)/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        cwd: repository,
        configFile: false,
        sourceMaps: true,
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? source, map: result?.map};
    },
  },
};

/** How the app's source becomes a web page. */
export const viteConfig = (
  mode: 'development' | 'production',
): InlineConfig => ({
  configFile: false,
  root: __dirname,
  mode,
  logLevel: 'warn',
  clearScreen: false,
  plugins: [worklets],
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  resolve: {
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {
        find: /^@(core|features|navigation|shared)\//,
        replacement: join(repository, 'src/$1/'),
      },
    ],
    extensions,
    // With Vite's usual "jsnext:main", moment's locales join another copy of it.
    mainFields: ['browser', 'module'],
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  build: {
    outDir: join(repository, 'build/preview'),
    emptyOutDir: true,
    minify: false,
    rolldownOptions: {
      checks: {moduleLevelDirective: false, pluginTimings: false},
    },
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
});
