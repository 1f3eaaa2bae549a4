import {expect, type Locator, type Page, test} from '@playwright/test';

import {getMapCenter, performGesture, recordDataRequests} from './support/map';
import {waitForSheet} from './support/navigation';
import {launchApp} from './support/phone';

const PAN_FRAME_COUNT = 10;

function getSchoolPin(page: Page): Locator {
  return page.getByTestId('map-project-saesol-elementary-school');
}

async function getBottomEdge(element: Locator): Promise<number> {
  return element.evaluate(node => Math.round(node.getBoundingClientRect().bottom));
}

async function panUp(page: Page): Promise<void> {
  await performGesture(page, PAN_FRAME_COUNT, progress => [{x: 0, y: -160 * progress}]);
  // The count changes once the camera rests.
  await expect(page.getByRole('button', {name: 'List 15'})).toBeHidden();
}

test.beforeEach(async ({page}) => {
  await launchApp(page);
  await page.getByRole('button', {name: 'List 15'}).waitFor();
  await page.getByTestId('map-complex-naru-maeul').waitFor();
});

test('acceptance check 1: only jobs markers remain when every other type is off', async ({
  page,
}) => {
  for (const name of ['Transport', 'Infrastructure', 'Housing']) {
    await page.getByRole('checkbox', {name}).tap();
  }

  const markers = page.getByTestId('map').getByRole('button');
  await expect(markers.and(page.locator(':not([aria-label*=", Jobs, "])'))).toHaveCount(0);
  await expect(page.getByTestId('map-project-urban-industrial-complex')).toBeInViewport();
  await expect(page.getByTestId('map-project-naru-cluster-6')).toBeInViewport();
});

test('acceptance check 6: a tap on a line opens Line Detail without a sheet', async ({page}) => {
  const center = await getMapCenter(page);

  // 한빛선 passes 37.4988, 127.0820, away from its name and its stations.
  await page.touchscreen.tap(center.x - 140, center.y + 120);

  await expect(page).toHaveURL('/lines/hanbit-line');
  await expect(page.getByRole('heading', {name: '한빛선'}).first()).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('moves a tapped pin above its sheet', async ({page}) => {
  const pin = page.getByTestId('map-project-onnuri-hospital');
  const sheet = page.getByRole('dialog');

  await pin.tap();

  await expect(sheet.getByRole('button', {name: 'View details'})).toBeInViewport({ratio: 1});
  const sheetTop = await sheet.evaluate(node => window.innerHeight - node.clientHeight);
  await expect.poll(() => getBottomEdge(pin)).toBeLessThan(sheetTop - 80);
});

test('opens a sheet again after a tap on its backdrop closed it', async ({page}) => {
  const resetButton = page.getByRole('button', {name: 'Reset'});
  await page.getByRole('button', {name: 'Filters'}).tap();
  await waitForSheet(page);
  await resetButton.tap({trial: true});
  await page.touchscreen.tap(200, 30);
  await expect(resetButton).toBeHidden();

  await page.getByRole('button', {name: 'Filters'}).tap();

  await expect(resetButton).toBeInViewport();
});

test('restores the filters after a restart', async ({page}) => {
  await page.getByRole('checkbox', {name: 'Housing'}).tap();
  await page.getByRole('button', {name: 'Filters'}).tap();
  await waitForSheet(page);
  await page.getByRole('checkbox', {name: 'Confirmed'}).tap();
  await expect(page.getByRole('checkbox', {name: 'Confirmed'})).toBeChecked();

  await page.reload();

  await expect(getSchoolPin(page)).toBeVisible();
  await expect(page.getByRole('checkbox', {name: 'Housing'})).not.toBeChecked();
  await expect(page.getByRole('button', {name: 'Filters, 1 active'})).toBeVisible();
});

test('restores the camera after a restart', async ({page}) => {
  await panUp(page);
  const expectedEdge = await getBottomEdge(getSchoolPin(page));

  await page.reload();

  expect(await getBottomEdge(getSchoolPin(page))).toBeCloseTo(expectedEdge, -1);
});

test('sends no request for a type toggle', async ({page}) => {
  const requestUrls = recordDataRequests(page);

  await page.getByRole('checkbox', {name: 'Infrastructure'}).tap();
  await expect(getSchoolPin(page)).toBeHidden();
  await page.getByRole('checkbox', {name: 'Infrastructure'}).tap();
  await expect(getSchoolPin(page)).toBeVisible();

  expect(requestUrls).toEqual([]);
});

test('sends no request for a pan within loaded cells', async ({page}) => {
  const requestUrls = recordDataRequests(page);

  await panUp(page);

  await expect(page.getByRole('button', {name: /^List \d+$/})).toBeVisible();
  expect(requestUrls).toEqual([]);
});
