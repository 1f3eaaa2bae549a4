import {expect, test} from '@playwright/test';

import {getButton, waitForSheet} from './support/navigation';
import {launchApp} from './support/phone';

const CELL_LABEL = /^Size [SABC], /;

test('acceptance check 8: two districts compare as two tables of integers, without a total', async ({
  page,
}) => {
  await launchApp(page, '/regions');
  await getButton(page, 'Compare two').tap();

  await getButton(page, '송파구').tap();
  await getButton(page, '강동구').tap();
  await getButton(page, 'Compare').tap();

  for (const name of ['서울 송파구', '서울 강동구']) {
    const table = page.getByRole('group', {name});
    await expect(table).toBeInViewport({ratio: 1});
    await expect(table.getByText(/\d/)).toHaveText(Array(16).fill(/^\d+$/));
  }
  await expect(page.getByText(/total|rank|winner/i)).toHaveCount(0);
});

test('lists as many projects as the pressed cell counts', async ({page}) => {
  await launchApp(page, '/regions/1171000000');
  const cell = getButton(page, /^Size B, Confirmed, /);
  const projectCount = Number(await cell.textContent());

  await cell.tap();

  await expect(page.getByRole('tab', {name: `All ${projectCount}`})).toBeInViewport();
  await expect(page.getByTestId(/^project-row-/)).toHaveCount(projectCount);
  await expect(page.getByTestId(/^project-row-/)).toHaveText(
    Array(projectCount).fill(/Confirmed.*Size B/),
  );
});

test('shows the same counts for a province in Region Detail and in Compare', async ({page}) => {
  await launchApp(page, '/regions/4100000000');
  await expect(page.getByLabel(CELL_LABEL)).toHaveCount(16);
  const detailCounts = await page.getByLabel(CELL_LABEL).allTextContents();

  await getButton(page, 'Compare').tap();
  await waitForSheet(page);
  await getButton(page, 'All 수원시').tap();

  await expect(page.getByRole('group', {name: '경기도'}).getByLabel(CELL_LABEL)).toHaveText(
    detailCounts,
  );
});
