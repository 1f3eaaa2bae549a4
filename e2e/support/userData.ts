import type {Page} from '@playwright/test';

/** Stores the value of each persisted atom in `valuesByKey`, for the next launch. */
export async function storeUserData(
  page: Page,
  valuesByKey: Record<string, unknown>,
): Promise<void> {
  await page.goto('/notices/');
  await page.evaluate(entries => {
    for (const [key, value] of entries) {
      localStorage.setItem(`sample/user/${key}`, JSON.stringify({version: 1, value}));
    }
  }, Object.entries(valuesByKey));
}
