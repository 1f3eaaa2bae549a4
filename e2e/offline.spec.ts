import {expect, type Page, test} from '@playwright/test';

import {chooseHome, getButton, openTab, waitForSheet} from './support/navigation';
import {launchApp, updateDevice} from './support/phone';

const SYNC_TIME = new Date('2027-03-01T09:00:00+09:00');
const THIRTY_DAYS_LATER = new Date('2027-03-31T09:00:00+09:00');
const SYNC_BANNER = /Offline · last synced 2027\.03\.01 09:0\d/;

async function addFavoriteFromMapSheet(page: Page) {
  await page.getByTestId('map-project-saesol-elementary-school').tap();
  await waitForSheet(page);
  const detailResponse = page.waitForResponse('**/api/projects/saesol-elementary-school');
  await getButton(page, 'Add to favourites').tap();
  await detailResponse;
  await getButton(page, 'Close').tap();
}

async function restartOffline(page: Page, path: string) {
  // The cache is written in a timer, which Playwright's clock would otherwise run too late.
  await page.clock.runFor(1000);
  await page.clock.setSystemTime(THIRTY_DAYS_LATER);
  await launchApp(page, path, {isOnline: false});
}

test.beforeEach(({page}) => page.clock.setSystemTime(SYNC_TIME));

test('acceptance check 11: a favourite opens offline with its last synced time, and Search shows the banner', async ({
  page,
}) => {
  await launchApp(page, '/projects/saesol-elementary-school');
  await getButton(page, 'Add to favourites').tap();
  await restartOffline(page, '/my');

  await getButton(page, /새솔초등학교/).tap();

  await expect(page.getByRole('heading', {name: '새솔초등학교 신설'})).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText(SYNC_BANNER);
  await getButton(page, 'Back').tap();
  await openTab(page, 'Map');
  await getButton(page, 'Search').tap();
  await expect(page.getByRole('alert')).toHaveText('Search needs a connection');
});

test('keeps markers, details, the home and favorites readable after an offline cold start 30 days later', async ({
  page,
}) => {
  test.slow();
  await launchApp(page);
  await page.getByTestId('map-complex-hosu-park').tap();
  await page.getByTestId('distance-list').waitFor();
  await getButton(page, 'Back').tap();
  await addFavoriteFromMapSheet(page);
  await openTab(page, 'Updates');
  await page.getByTestId('change-list').waitFor();
  await openTab(page, 'My');
  await chooseHome(page, '나루마을 아파트');
  const homeCardText = await page.getByTestId('home-card').innerText();

  await restartOffline(page, '/complexes/hosu-park');

  await test.step('the last-viewed detail', async () => {
    await expect(page.getByTestId('distance-list')).toContainText('호수파크');
    await expect(page.getByRole('alert')).toHaveText(SYNC_BANNER);
  });
  await test.step('the map markers', async () => {
    await getButton(page, 'Back').tap();
    await expect(page.getByTestId('map-project-saesol-elementary-school')).toBeInViewport();
    await expect(page.getByRole('alert')).toHaveText(SYNC_BANNER);
  });
  await test.step('the changes feed', async () => {
    await openTab(page, 'Updates');
    await expect(page.getByTestId(/^change-row-/).first()).toBeVisible();
    await expect(page.getByRole('alert')).toHaveText(SYNC_BANNER);
  });
  await test.step('the home', async () => {
    await openTab(page, 'My');
    await expect(page.getByTestId('home-card')).toHaveText(homeCardText, {useInnerText: true});
    await expect(page.getByRole('alert')).toHaveText(SYNC_BANNER);
  });
  await test.step('the favorite whose detail was never opened', async () => {
    await getButton(page, /새솔초등학교/).tap();
    await expect(page.getByRole('heading', {name: '새솔초등학교 신설'})).toBeVisible();
    await expect(page.getByRole('alert')).toHaveText(SYNC_BANNER);
  });
});

test('refreshes cached data on reconnection, without a restart', async ({page}) => {
  await launchApp(page, '/updates');
  await page.getByTestId('change-list').waitFor();
  await restartOffline(page, '/updates');
  await expect(page.getByRole('alert')).toHaveText(SYNC_BANNER);

  const feedResponse = page.waitForResponse('**/api/changes?since=30d');
  await updateDevice(page, {isOnline: true});
  await feedResponse;

  await expect(page.getByRole('alert')).toHaveCount(0);
  await updateDevice(page, {isOnline: false});
  await expect(page.getByRole('alert')).toHaveText(/last synced 2027\.03\.31/);
});
