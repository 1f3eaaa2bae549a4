import {expect, type Page, test} from '@playwright/test';
import type {TFunction} from 'i18next';

import {createI18n, type Language} from '@/i18n';

import type {DeviceState} from '../../dev/standIns/deviceState';
import {launchApp, updateDevice} from '../support/phone';
import {findControlProblems} from './auditControls';

// Lets sheets and camera moves finish.
const SETTLE_DURATION_MS = 700;
// Map tiles are rasterized once the page is idle.
const IDLE_TIMEOUT_MS = 3000;

const SMALL_VIEWPORT = {width: 360, height: 740};
const LARGE_VIEWPORT = {width: 390, height: 844};
const VARIANTS = [
  {name: 'light-390', viewport: LARGE_VIEWPORT, device: {colorScheme: 'light'}},
  {name: 'dark-390', viewport: LARGE_VIEWPORT, device: {colorScheme: 'dark'}},
  {name: 'dark-360', viewport: SMALL_VIEWPORT, device: {colorScheme: 'dark'}},
  {name: 'light-360', viewport: SMALL_VIEWPORT, device: {colorScheme: 'light'}},
  {
    name: 'large-text-360',
    viewport: SMALL_VIEWPORT,
    device: {colorScheme: 'light', fontScale: 1.3},
  },
] as const;

export interface SceneContext {
  page: Page;
  /** Translates into the language of the current run. */
  t: TFunction;
  /** Starts the app in the language of the current run. */
  launch: (path: string, device?: Partial<DeviceState>) => Promise<void>;
}

/**
 * `arrange` brings one screen into one state, and returns when that state is visible. The state is
 * then captured and audited in each variant, without restarting the app.
 */
export function defineScene(name: string, arrange: (context: SceneContext) => Promise<void>): void {
  test(name, async ({page}, {project}) => {
    const language = project.name as Language;
    await arrange({
      page,
      t: createI18n(language).t,
      launch: (path, device) => launchApp(page, path, {language, ...device}),
    });

    for (const variant of VARIANTS) {
      await page.setViewportSize(variant.viewport);
      await updateDevice(page, variant.device);
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.evaluate(
        timeout => new Promise(resolve => requestIdleCallback(() => resolve(null), {timeout})),
        IDLE_TIMEOUT_MS,
      );
      await page.screenshot({path: `build/screenshots/${language}-${variant.name}/${name}.png`});
      expect.soft(await findControlProblems(page), variant.name).toEqual([]);
    }
  });
}
