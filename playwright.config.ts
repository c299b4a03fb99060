import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  tsconfig: 'tsconfig.json',
  globalSetup: './test/browser/support/build.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium(), args: ['--disable-gpu']},
  },
});
