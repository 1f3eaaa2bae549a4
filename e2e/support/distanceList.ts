import type {Locator, Page} from '@playwright/test';

export function getDistanceList(page: Page): Locator {
  return page.getByTestId('distance-list').filter({visible: true});
}

export async function scrollDistanceList(page: Page, offset: number | 'end'): Promise<void> {
  await getDistanceList(page).evaluate((list, top) => {
    list.scrollTop = top === 'end' ? list.scrollHeight : top;
  }, offset);
}

/** Returns the distances of the rendered rows, top to bottom. Recycling changes their DOM order. */
export function listRowDistancesKm(page: Page): Promise<number[]> {
  return getDistanceList(page)
    .getByTestId(/^project-row-/)
    .getByText(/^≈?\d+\.\d km$/)
    .evaluateAll(labels =>
      labels
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map(label => parseFloat(label.textContent.replace('≈', ''))),
    );
}
