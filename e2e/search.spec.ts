import {expect, test} from '@playwright/test';

import {waitForSheet} from './support/navigation';
import {launchApp} from './support/phone';

test('finds a complex by its initial consonants', async ({page}) => {
  await launchApp(page, '/search');

  await page.getByRole('searchbox').fill('ㄴㄹㅁㅇ');

  await expect(page.getByRole('button', {name: /나루마을 아파트.*서울 송파구/})).toBeVisible();
});

test('shows a searched address on the map, where it can become the home', async ({page}) => {
  await launchApp(page, '/search');
  await page.getByRole('searchbox').fill('예시로 99 101동 1203호');

  await page.getByRole('button', {name: /^예시로 99/}).tap();
  await expect(page.getByTestId(/^map-address-/)).toBeInViewport();
  await waitForSheet(page);
  await page.getByRole('button', {name: 'Set as my home'}).tap();

  await expect(page.getByTestId(/^map-home-/)).toBeInViewport();
});
