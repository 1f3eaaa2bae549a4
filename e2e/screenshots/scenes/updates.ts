import {storeUserData} from '../../support/userData';
import {defineQueryStateScenes} from '../queryStateScenes';
import {SAMPLE_USER_DATA} from '../sampleUserData';
import {defineScene} from '../scene';

defineQueryStateScenes('updates', '/updates', page => page.getByTestId('change-list'));

defineScene('updates-with-home', async ({page, t, launch}) => {
  await storeUserData(page, SAMPLE_USER_DATA);
  await launch('/updates');
  await page.getByText(t('updates.homeRegion')).waitFor();
});

defineScene('updates-empty', async ({page, t, launch}) => {
  await page.route('**/api/changes?*', route =>
    route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await launch('/updates');
  await page.getByText(t('updates.empty')).waitFor();
});

for (const filter of ['favorites', 'home'] as const) {
  defineScene(`updates-without-${filter}`, async ({page, t, launch}) => {
    await launch('/updates');
    await page.getByTestId('change-list').waitFor();
    await page.getByRole('radio', {name: t(`updates.filter.${filter}`)}).tap();
  });
}
