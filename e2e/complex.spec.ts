import {expect, type Page, test} from '@playwright/test';

import {calculateDistanceMeters} from '@/domain/distance';
import type {Complex, ComplexProjects} from '@/domain/types';

import {buildNearbyProject} from '../test/factories';
import {expectSortedByDistance, scrollDistanceList} from './support/distanceList';
import {launchApp} from './support/phone';

const API_OPTIONS = {headers: {'X-Install-Id': '3f2b8c1e-5d4a-4e6f-9a7b-1c2d3e4f5a6b'}};

test('acceptance check 7: a complex marker opens its ratios and its projects by distance', async ({
  page,
}) => {
  await launchApp(page);

  await page.getByTestId('map-complex-naru-maeul').tap();

  await expect(page.getByRole('button', {name: 'Floor area ratio'})).toContainText('276%');
  await expect(page.getByRole('button', {name: 'Coverage ratio'})).toContainText('16%');
  for (const typeName of ['Transport', 'Jobs', 'Infrastructure', 'Housing']) {
    await page.getByRole('tab', {name: typeName}).tap();
    await expect(page.getByRole('tab', {name: typeName, selected: true})).toBeVisible();
    await expectSortedByDistance(page, {maxDistanceKm: 3});
  }
});

test("the app's distances agree with the server's within 1 m", async ({request}) => {
  const complex: Complex = await (
    await request.get('/api/complexes/naru-maeul', API_OPTIONS)
  ).json();
  const response = await request.get('/api/complexes/naru-maeul/projects', API_OPTIONS);
  const {items}: ComplexProjects = await response.json();

  const differencesM = items.map(({location, distanceM}) =>
    Math.abs(calculateDistanceMeters(complex, location) - distanceM),
  );

  expect(differencesM.length).toBeGreaterThan(10);
  expect(Math.max(...differencesM)).toBeLessThan(1);
});

test.describe('with 500 projects', () => {
  async function scrollToLastRow(page: Page) {
    // The list grows as its rows are measured, so one scroll may stop short of the end.
    await expect(async () => {
      await scrollDistanceList(page, 'end');
      await expect(page.getByTestId('project-row-P-499')).toBeInViewport({timeout: 2000});
    }).toPass();
  }

  test.beforeEach(async ({page}) => {
    const items = Array.from({length: 500}, (_value, index) =>
      buildNearbyProject(index * 6, {id: `P-${index}`, subtype: index < 2 ? 'factory' : 'park'}),
    );
    await page.route('**/api/complexes/naru-maeul/projects', route =>
      route.fulfill({json: {items, unknownLocationProjects: []}}),
    );
    await launchApp(page, '/complexes/naru-maeul');
  });

  test('the list reaches its last row without mounting every row', async ({page}) => {
    await scrollToLastRow(page);

    expect(await page.getByTestId(/^project-row-/).count()).toBeLessThan(60);
  });

  test('a sticky tab shows its first row without moving on the screen', async ({page}) => {
    await scrollToLastRow(page);
    const jobsTab = page.getByRole('tab', {name: 'Jobs 2'});
    const initialY = (await jobsTab.boundingBox())?.y;

    await jobsTab.tap();

    await expect(page.getByTestId('project-row-P-0')).toBeInViewport({ratio: 1});
    expect((await jobsTab.boundingBox())?.y).toBe(initialY);
  });
});
