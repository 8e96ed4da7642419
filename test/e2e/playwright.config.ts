import {defineConfig} from '@playwright/test';
import {getChromiumOptions} from '../../dev/browser/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './servePreview.ts',
  outputDir: '../../build/e2e',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    launchOptions: getChromiumOptions(),
  },
});
