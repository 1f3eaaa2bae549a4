import {expect, type Page, type Request, test} from '@playwright/test';
import {buildHome} from '@test/factories';

import type {Home} from '@/domain/userData';

import {chooseHome, getButton, openTab, waitForSheet} from './support/navigation';
import {launchApp} from './support/phone';
import {storeUserData} from './support/userData';

const CELL_SIZE_DEGREES = 0.125;
/** Any latitude or longitude of Korea that has decimals. */
const COORDINATE_PATTERN = /(?<![\d.])(3[3-8]|12[4-9]|13[01])\.\d+/g;

function recordRequests(page: Page): Request[] {
  const requests: Request[] = [];
  page.on('request', request => requests.push(request));
  return requests;
}

function serializeRequest(request: Request): string {
  const headers = Object.entries(request.headers()).filter(([name]) => name !== 'user-agent');
  return JSON.stringify([decodeURIComponent(request.url()), headers, request.postData()]);
}

/** The app uploads its pending analytics events when its AppState changes. */
async function uploadEvents(page: Page) {
  const response = page.waitForResponse('**/api/events');
  await openTab(page, 'Regions');
  await page.getByRole('heading', {name: 'Regions'}).waitFor();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  expect((await response).status()).toBe(204);
}

async function goBack(page: Page, screenCount: number) {
  for (let index = 0; index < screenCount; index++) {
    await getButton(page, /^(Back|Close)$/)
      .first()
      .tap();
  }
}

async function visitEveryScreen(page: Page) {
  await chooseHome(page, '나루마을 아파트');
  await getButton(page, /^나루마을 아파트/).tap();
  await getButton(page, 'Add to favourites').tap();
  await getButton(page, /^한빛선/).tap();
  await getButton(page, 'Add to favourites').tap();
  await goBack(page, 2);
  await getButton(page, 'Data notice').tap();
  await goBack(page, 1);

  await openTab(page, 'Updates');
  await page.getByRole('radio', {name: 'Favourites'}).tap();
  await page.getByRole('radio', {name: '3 km from home'}).tap();

  await openTab(page, 'Regions');
  await getButton(page, '서울 송파구').tap();
  await getButton(page, 'Compare').tap();
  await waitForSheet(page);
  await getButton(page, '강동구').tap();
  await page.getByRole('group', {name: '서울 강동구'}).waitFor();
  await goBack(page, 2);

  await openTab(page, 'Map');
  await getButton(page, 'Go to my home').tap();
  await getButton(page, 'Near me').tap();
  await page.getByRole('radio', {name: '10 km'}).tap();
  await page
    .getByTestId(/^project-row-/)
    .first()
    .tap();
  await getButton(page, /\(예시\)/)
    .first()
    .tap();
  await page.locator('iframe').waitFor();
  await goBack(page, 3);
}

test("sends neither the user's nor the home's coordinates in a tour of every screen", async ({
  page,
  baseURL,
}) => {
  test.slow();
  const requests = recordRequests(page);
  const socketMessages: unknown[] = [];
  page.on('websocket', socket => socket.on('framesent', frame => socketMessages.push(frame)));
  await launchApp(page, '/my', {position: {lat: 37.50731, lng: 127.09417}});

  await visitEveryScreen(page);
  await uploadEvents(page);

  const coordinates = requests
    .flatMap(request => serializeRequest(request).match(COORDINATE_PATTERN) ?? [])
    .map(Number);
  expect(coordinates).toContain(127.125);
  expect(coordinates.filter(degrees => degrees % CELL_SIZE_DEGREES !== 0)).toEqual([]);
  expect(new Set(requests.map(request => new URL(request.url()).origin))).toEqual(
    new Set([baseURL]),
  );
  expect(socketMessages).toEqual([]);
});

/** Starts the app with `home` already stored, and uses everything that depends on the home. */
async function recordLaunchWithHome(page: Page, home: Home) {
  await storeUserData(page, {home});
  const requests = recordRequests(page);
  await launchApp(page);
  await page.getByTestId('map-complex-hosu-park').waitFor();
  await openTab(page, 'My');
  await page
    .getByTestId('home-card')
    .filter({hasText: /Housing\d/})
    .waitFor();
  await openTab(page, 'Regions');
  await getButton(page, home.regionLabel).waitFor();
  await openTab(page, 'Updates');
  await page.getByRole('radio', {name: '3 km from home'}).tap();
  await uploadEvents(page);

  const apiRequests = requests.filter(request => request.url().includes('/api/'));
  return {
    urls: new Set(apiRequests.map(request => request.url())),
    events: apiRequests.flatMap(request => request.postDataJSON()?.events ?? []),
  };
}

test('sends identical requests after a restart for two homes in one grid cell', async ({page}) => {
  test.slow();
  const songpaHome = buildHome({complexId: 'naru-maeul', lat: 37.5122, lng: 127.0832});
  const seongbukHome = buildHome({
    label: '솔빛로 5',
    complexId: null,
    lat: 37.6012,
    lng: 127.0213,
    regionCode: '1129000000',
    regionLabel: '서울 성북구',
  });

  const songpaRequests = await recordLaunchWithHome(page, songpaHome);
  await page.goto('/notices/');
  await page.evaluate(() => localStorage.clear());
  const seongbukRequests = await recordLaunchWithHome(page, seongbukHome);

  expect(seongbukRequests).toEqual(songpaRequests);
});
