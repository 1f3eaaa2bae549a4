import {expect} from '@playwright/test';

import {scrollDistanceList} from '../../support/distanceList';
import {updateDevice} from '../../support/phone';
import {defineScene, type SceneContext} from '../scene';

const PATH = '/complexes/naru-maeul';

/** Selects a tab while the tabs are sticky, which puts its first row at the top. */
async function openStickyTab({page, launch}: SceneContext, tabName: string): Promise<void> {
  await launch(PATH);
  await page
    .getByTestId(/^project-row-/)
    .first()
    .waitFor();
  await scrollDistanceList(page, 900);
  await expect(page.getByRole('heading', {name: '나루마을 아파트'})).toHaveCount(2);
  await page.getByRole('tab', {name: tabName}).tap();
}

defineScene('complex', async ({page, launch}) => {
  await launch(PATH);
  await page.getByRole('tablist').waitFor();
});

defineScene('complex-infrastructure', context =>
  openStickyTab(context, context.t('project.type.infra')),
);

defineScene('complex-subtype', async context => {
  const {page, t} = context;
  await openStickyTab(context, t('project.type.infra'));
  await page.getByRole('checkbox', {name: t('project.subtype.school')}).tap();
});

defineScene('complex-schedule', async context => {
  const {page, t} = context;
  await openStickyTab(context, t('project.allTypes'));
  await page.getByRole('radio', {name: t('nearby.list.view.schedule')}).tap();
});

defineScene('complex-ratio', async ({page, t, launch}) => {
  await launch(PATH);
  await page.getByRole('button', {name: t('complex.floorAreaRatio.name')}).tap();
});

defineScene('complex-missing-facts', async ({page, t, launch}) => {
  await launch('/complexes/gaon-mansion');
  await page.getByText(t('common.missingValue')).first().waitFor();
});

defineScene('complex-home', async ({page, t, launch}) => {
  await launch(PATH);
  await page.getByRole('button', {name: t('common.home.set')}).tap();
});

defineScene('complex-replace-home', async ({page, t, launch}) => {
  for (const path of ['/complexes/gaon-mansion', PATH]) {
    await launch(path);
    await page.getByRole('button', {name: t('common.home.set')}).tap();
  }
});

defineScene('complex-empty', async ({page, t, launch}) => {
  await launch('/complexes/seombaram');
  await page.getByRole('heading', {name: t('project.emptyList')}).waitFor();
});

defineScene('complex-loading', async ({page, launch}) => {
  await launch(PATH, {server: 'unresponsive'});
  await page.getByRole('progressbar').waitFor();
});

defineScene('complex-error', async ({page, t, launch}) => {
  await launch(PATH, {server: 'error'});
  await page.getByRole('heading', {name: t('common.state.error')}).waitFor();
});

defineScene('complex-offline', async ({page, t, launch}) => {
  await launch(PATH, {isOnline: false});
  await page.getByRole('heading', {name: t('common.state.offline')}).waitFor();
});

defineScene('complex-offline-cached', async ({page, launch}) => {
  await launch(PATH);
  await page.getByRole('tablist').waitFor();
  await updateDevice(page, {isOnline: false});
});

defineScene('complex-removed', async ({page, t, launch}) => {
  await launch('/complexes/removed');
  await page.getByRole('heading', {name: t('common.state.removed')}).waitFor();
});
