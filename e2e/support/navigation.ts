import {expect, type Locator, type Page} from '@playwright/test';

/** A string `name` must match exactly. The buttons of covered screens are not considered. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

/** The label of a tab with a dot continues after `name`. */
export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', {name: new RegExp(`^${name}(,|$)`)}).tap();
}

/**
 * Call this before a tap inside a sheet. A sheet rests below the screen while it measures itself,
 * and Playwright would take it as stable, scroll to it and tap just as it starts to move.
 */
export async function waitForSheet(page: Page): Promise<void> {
  await expect(page.getByRole('dialog')).toBeInViewport();
}

/** Sets the first home from the My tab, in English. `name` is a complex or an address. */
export async function chooseHome(page: Page, name: string): Promise<void> {
  await getButton(page, /^Set your home/).tap();
  await page.getByRole('searchbox').fill(name);
  await getButton(page, new RegExp(`^${name}`))
    .first()
    .tap();
  await page
    .getByTestId('home-card')
    .filter({hasText: /Housing\d/})
    .waitFor();
}
