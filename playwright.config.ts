import {defineConfig} from '@playwright/test';

import {createEnvironment, formatLocalUrl} from './dev/runner/environment';
import {findChromium} from './e2e/support/chromium';

const testPreviewUrl = formatLocalUrl(createEnvironment(true).ports.preview);

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // The tests share one database, and some of them publish to it.
  workers: 1,
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    // PREVIEW_URL names a preview that is already running.
    baseURL: process.env.PREVIEW_URL ?? testPreviewUrl,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: 'npm run dev -- --e2e',
        url: `${testPreviewUrl}/main.js`,
        timeout: 600_000,
        gracefulShutdown: {signal: 'SIGINT', timeout: 10_000},
      },
});
