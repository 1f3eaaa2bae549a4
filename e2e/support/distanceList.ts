import {expect, type Locator, type Page} from '@playwright/test';

const LIST_TIMEOUT_MS = 30_000;

export function getDistanceList(page: Page): Locator {
  return page.getByTestId('distance-list').filter({visible: true});
}

export async function scrollDistanceList(page: Page, offset: number | 'end'): Promise<void> {
  await getDistanceList(page).evaluate((list, top) => {
    list.scrollTop = top === 'end' ? list.scrollHeight : top;
  }, offset);
}

/** Returns the distances of the rendered rows, top to bottom. Recycling changes their DOM order. */
function listRowDistancesKm(page: Page): Promise<number[]> {
  return getDistanceList(page)
    .getByTestId(/^project-row-/)
    .getByText(/^≈?\d+\.\d km$/)
    .evaluateAll(labels =>
      labels
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map(label => parseFloat(label.textContent.replace('≈', ''))),
    );
}

export async function expectSortedByDistance(
  page: Page,
  {maxDistanceKm}: {maxDistanceKm: number},
): Promise<void> {
  await expect(async () => {
    const distancesKm = await listRowDistancesKm(page);
    expect(distancesKm.length).toBeGreaterThan(1);
    expect(distancesKm).toEqual([...distancesKm].sort((first, second) => first - second));
    expect(distancesKm.at(-1)).toBeLessThanOrEqual(maxDistanceKm);
  }).toPass({timeout: LIST_TIMEOUT_MS});
}
