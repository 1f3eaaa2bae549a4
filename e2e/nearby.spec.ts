import {expect, test} from '@playwright/test';

import {expectSortedByDistance, getDistanceList, scrollDistanceList} from './support/distanceList';
import {waitForSheet} from './support/navigation';
import {launchApp} from './support/phone';

test('acceptance check 2: an unknown-location project has no pin and is excluded from Nearby', async ({
  page,
}) => {
  const rowTestId = 'project-row-solbit-childrens-hospital';
  const sheet = page.getByRole('dialog');
  await launchApp(page);

  await page.getByRole('button', {name: /^Location unknown \d+/}).tap();
  await waitForSheet(page);
  await expect(sheet.getByTestId(rowTestId)).toBeVisible();
  await expect(page.getByTestId('map-project-saesol-elementary-school')).toBeAttached();
  await expect(page.getByTestId('map-project-solbit-childrens-hospital')).not.toBeAttached();
  await sheet.getByRole('button', {name: 'Close'}).tap();

  await page.getByRole('button', {name: 'Near me'}).tap();
  // The hospitals fit on one screen, so a missing row is not an effect of virtualization.
  await page.getByRole('tab', {name: 'Infrastructure'}).tap();
  await page.getByRole('checkbox', {name: /^Hospital \d/}).tap();
  await expect(page.getByRole('heading', {name: /^Hospital \d/})).toBeVisible();
  await expect(getDistanceList(page).getByTestId(rowTestId)).not.toBeAttached();
  await page.getByRole('button', {name: /^[1-9]\d* projects? with an unknown location/}).tap();
  await expect(sheet.getByTestId(rowTestId)).toBeVisible();
});

test('acceptance check 3: an approximate project shows ≈2.3 km and a shaded radius', async ({
  page,
}) => {
  await launchApp(page);

  await page.getByRole('button', {name: 'Near me'}).tap();
  await page.getByRole('tab', {name: 'Infrastructure'}).tap();
  await page.getByRole('checkbox', {name: /^Park \d/}).tap();
  const row = getDistanceList(page).getByTestId('project-row-handeul-park');
  await expect(row).toContainText('≈2.3 km');

  await row.tap();
  await page.getByRole('button', {name: 'Show on map'}).tap();
  await expect(page.getByTestId('map').getByTestId('map-project-handeul-park')).toBeInViewport();
  await expect(page.getByTestId('map').getByTestId('map-area-handeul-park')).toBeInViewport();
});

test('acceptance check 10: a denied permission offers the list around the home', async ({page}) => {
  await launchApp(page, '/complexes/naru-maeul', {permission: 'denied'});
  await page.getByRole('button', {name: 'Set as my home'}).tap();
  await page.getByRole('button', {name: 'Back'}).tap();

  await page.getByRole('button', {name: 'Near me'}).tap();
  await expect(
    page.getByText('Your location is used only to find projects near you'),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Use my home instead'}).tap();

  await expect(page.getByRole('heading', {name: 'Near 나루마을 아파트'})).toBeVisible();
  await expect(page.getByTestId('project-row-garam-transit-center')).toContainText('0.5 km');
  await expectSortedByDistance(page, {maxDistanceKm: 3});
});

test('the list appears on return from the settings', async ({page}) => {
  await launchApp(page, '/nearby', {permission: 'blocked'});

  await page.getByRole('button', {name: 'Open settings'}).tap();

  await expectSortedByDistance(page, {maxDistanceKm: 3});
});

test('a smaller radius shows its rows after a scroll to the end of a longer list', async ({
  page,
}) => {
  await launchApp(page, '/nearby');
  await page.getByRole('radio', {name: '10 km'}).tap();
  await scrollDistanceList(page, 'end');

  await page.getByRole('radio', {name: '1 km'}).tap();

  await expect(page.getByTestId('project-row-naru-2-redevelopment')).toBeInViewport();
});
