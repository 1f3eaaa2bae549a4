import {defineConfig} from '@playwright/test';

import baseConfig from '../../playwright.config';

const SMALL_VIEWPORT = {width: 360, height: 740};
const LARGE_VIEWPORT = {width: 390, height: 844};

const variants = ['ko', 'en'].flatMap(language => [
  ...['light', 'dark'].flatMap(colorScheme =>
    [SMALL_VIEWPORT, LARGE_VIEWPORT].map(viewport => ({
      name: `${language}-${colorScheme}-${viewport.width}`,
      metadata: {device: {language, colorScheme}},
      use: {viewport},
    })),
  ),
  {
    name: `${language}-large-text-${SMALL_VIEWPORT.width}`,
    metadata: {device: {language, fontScale: 1.3}},
    use: {viewport: SMALL_VIEWPORT},
  },
]);

export default defineConfig({
  ...baseConfig,
  testDir: 'scenes',
  testMatch: '*.ts',
  outputDir: '../../build/playwright',
  fullyParallel: true,
  workers: '50%',
  use: {...baseConfig.use, deviceScaleFactor: 1.5},
  projects: variants,
});
