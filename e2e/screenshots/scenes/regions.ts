import {getButton} from '../../support/navigation';
import {storeUserData} from '../../support/userData';
import {defineQueryStateScenes} from '../queryStateScenes';
import {SAMPLE_USER_DATA} from '../sampleUserData';
import {defineScene} from '../scene';

const DETAIL_PATH = '/regions/1171000000';
const COMPARE_PATH = '/compare/1171000000/1174000000';

defineQueryStateScenes('regions', '/regions', page => getButton(page, '송파구'));
defineQueryStateScenes('region-detail', DETAIL_PATH, page => page.getByTestId('count-table'));
defineQueryStateScenes('region-compare', COMPARE_PATH, page => page.getByTestId('count-table'));

defineScene('regions-with-cities', async ({page, launch}) => {
  await storeUserData(page, SAMPLE_USER_DATA);
  await launch('/regions');
  await page.getByRole('tab', {name: '경기'}).tap();
});

defineScene('regions-picking-two', async ({page, t, launch}) => {
  await launch('/regions');
  await getButton(page, t('regions.picker.startCompare')).tap();
  await getButton(page, '강동구').tap();
});

defineScene('region-detail-cell', async ({page, launch}) => {
  await launch(DETAIL_PATH);
  await page.getByTestId('count-table').getByRole('button').last().tap();
});

defineScene('region-detail-empty', async ({page, t, launch}) => {
  await launch('/regions/4794000000');
  await getButton(page, t('regions.list.pickAnother')).scrollIntoViewIfNeeded();
});

defineScene('region-detail-removed', async ({page, t, launch}) => {
  await launch('/regions/2811000000');
  await page.getByText(t('common.state.removed')).waitFor();
});

defineScene('region-compare-picker', async ({page, t, launch}) => {
  await launch(COMPARE_PATH);
  await getButton(page, t('regions.compare.change', {name: '서울 강동구'})).tap();
});

defineScene('region-compare-same-region', async ({page, t, launch}) => {
  await launch('/compare/1171000000/1171000000');
  await page.getByText(t('regions.compare.sameRegion')).waitFor();
});
