import type {Locator, Page} from '@playwright/test';

import {updateDevice} from '../support/phone';
import {defineScene} from './scene';

/** Defines the scene `name` for the screen at `path`, and one for each state of QueryContent. */
export function defineQueryStateScenes(
  name: string,
  path: string,
  getContent: (page: Page) => Locator,
): void {
  defineScene(name, async ({page, launch}) => {
    await launch(path);
    await getContent(page).first().waitFor();
  });

  defineScene(`${name}-loading`, async ({page, launch}) => {
    await launch(path, {server: 'unresponsive'});
    await page.getByRole('progressbar').waitFor();
  });

  defineScene(`${name}-error`, async ({page, t, launch}) => {
    await launch(path, {server: 'error'});
    await page.getByRole('heading', {name: t('common.state.error')}).waitFor();
  });

  defineScene(`${name}-offline`, async ({page, t, launch}) => {
    await launch(path, {isOnline: false});
    await page.getByRole('heading', {name: t('common.state.offline')}).waitFor();
  });

  defineScene(`${name}-offline-cached`, async ({page, launch}) => {
    await launch(path);
    await getContent(page).first().waitFor();
    await updateDevice(page, {isOnline: false});
  });
}
