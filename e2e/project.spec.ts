import {expect, test} from '@playwright/test';

import {launchApp} from './support/phone';

test('acceptance check 4: the timeline shows a date, the current stage and the targets', async ({
  page,
}) => {
  await launchApp(page, '/search');
  await page.getByRole('searchbox').fill('한들문화예술');

  await page.getByTestId('project-row-handeul-arts-center').tap();

  await expect(page.getByTestId('stage-planned')).toContainText('2022.03.10');
  await expect(page.getByTestId('stage-confirmed')).toHaveAccessibleName(/current stage/);
  await expect(page.getByTestId('stage-construction')).toContainText('target 2026');
  await expect(page.getByTestId('stage-completed')).toContainText('no target published');
});

test('acceptance check 5: the detail counts the months without news', async ({page}) => {
  await launchApp(page, '/projects/garam-5-reconstruction');

  await expect(page.getByText('14 months without news')).toBeVisible();
});

test('acceptance check 9: the procedure shows durations, the ongoing step and the next', async ({
  page,
}) => {
  await launchApp(page, '/projects/garam-5-reconstruction');

  const steps = page.getByTestId('procedure-step');
  await expect(steps).toHaveText([/33 months/, /43 months/, /ongoing/, /next step/, '착공']);
  await expect(steps.nth(2)).toHaveCSS('background-color', 'rgb(247, 235, 250)');
});

test('opens a source notice in the in-app browser', async ({page}) => {
  await launchApp(page, '/projects/riverside-park');

  await page.getByRole('button', {name: /착공 안내/}).tap();

  await expect(page.frameLocator('iframe').getByRole('heading')).toContainText('착공 안내');
});
