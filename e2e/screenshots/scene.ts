import {expect, type Page, test} from '@playwright/test';
import type {TFunction} from 'i18next';

import {createI18n} from '@/i18n';

import type {DeviceState} from '../../dev/standIns/deviceState';
import {launchApp} from '../support/phone';
import {findControlProblems} from './auditControls';

// Lets sheets, camera moves and tile rasterization finish.
const SETTLE_DURATION_MS = 1000;

export interface SceneContext {
  page: Page;
  /** Translates into the language of the current variant. */
  t: TFunction;
  /** Starts the app with the language, theme and font scale of the current variant. */
  launch: (path: string, device?: Partial<DeviceState>) => Promise<void>;
}

/** `arrange` brings one screen into one state, and returns when that state is visible. */
export function defineScene(name: string, arrange: (context: SceneContext) => Promise<void>): void {
  test(name, async ({page}, {project}) => {
    const variant = project.metadata.device as Pick<DeviceState, 'language'>;
    await arrange({
      page,
      t: createI18n(variant.language).t,
      launch: (path, device) => launchApp(page, path, {...variant, ...device}),
    });
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({path: `build/screenshots/${project.name}/${name}.png`});

    expect(await findControlProblems(page)).toEqual([]);
  });
}
