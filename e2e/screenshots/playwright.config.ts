import {defineConfig} from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'scenes',
  testMatch: '*.ts',
  outputDir: '../../build/playwright',
  fullyParallel: true,
  workers: '75%',
  use: {...baseConfig.use, deviceScaleFactor: 1.5},
  // Each project is named after its language.
  projects: [{name: 'ko'}, {name: 'en'}],
});
