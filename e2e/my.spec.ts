import {expect, test} from '@playwright/test';
import {buildFavorite, buildHome} from '@test/factories';

import {chooseHome, getButton, openTab, waitForSheet} from './support/navigation';
import {launchApp, swipeElement} from './support/phone';
import {storeUserData} from './support/userData';

const SCHOOL = buildFavorite({refId: 'saesol-elementary-school', title: '새솔초등학교 신설'});

test('acceptance check 12: swiping away the only favourite leaves "Search to add."', async ({
  page,
}) => {
  await storeUserData(page, {favorites: [SCHOOL]});
  await launchApp(page, '/my');

  await swipeElement(getButton(page, /새솔초등학교/), {x: -190, y: 0});

  await expect(getButton(page, /새솔초등학교/)).toHaveCount(0);
  await expect(getButton(page, 'Search to add.')).toBeVisible();
});

test('deletes a favorite with the button that a short swipe reveals', async ({page}) => {
  await storeUserData(page, {favorites: [SCHOOL]});
  await launchApp(page, '/my');
  await swipeElement(getButton(page, /새솔초등학교/), {x: -100, y: 0});

  await page.getByTestId('delete-action').tap();

  await expect(page.getByText('0 / 200')).toBeVisible();
});

test('opens Nearby around a home that was set from an address', async ({page}) => {
  await launchApp(page, '/my');
  await chooseHome(page, '가람로 31');

  await getButton(page, /^가람로 31/).tap();

  await expect(page.getByRole('heading', {name: 'Near 가람로 31'})).toBeVisible();
});

test('returns the open map to its first view when all local data is cleared', async ({page}) => {
  await storeUserData(page, {
    home: buildHome(),
    favorites: [SCHOOL],
    lastCamera: {lat: 35.2, lng: 129.02, zoom: 14},
  });
  await launchApp(page);
  await page.getByRole('checkbox', {name: 'Infrastructure'}).tap();
  await openTab(page, 'My');

  await getButton(page, 'Clear all local data').tap();
  await waitForSheet(page);
  await getButton(page, 'Clear all').tap();

  await expect(page.getByText('Set your home')).toBeVisible();
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await openTab(page, 'Map');
  await expect(page.getByTestId('map-project-saesol-elementary-school')).toBeInViewport();
});
