import {PROJECT_TYPES} from '@/domain/classification';

import {setInitialCamera} from '../../support/map';
import {waitForSheet} from '../../support/navigation';
import {updateDevice} from '../../support/phone';
import {defineScene} from '../scene';

const CENTERS = {
  seoul: {lat: 37.507, lng: 127.094},
  busan: {lat: 35.163, lng: 129.06},
  rural: {lat: 36.855, lng: 127.436},
};

for (const [name, center] of Object.entries(CENTERS)) {
  for (const zoom of [7, 10, 12, 14, 16]) {
    defineScene(`map-${name}-zoom-${zoom}`, async ({page, launch}) => {
      await setInitialCamera(page, {...center, zoom});
      await launch('/');
      await page.getByTestId('map-symbols').waitFor();
      await page.waitForLoadState('networkidle');
    });
  }
}

defineScene('map-project-sheet', async ({page, t, launch}) => {
  await launch('/');
  for (const type of ['transport', 'jobs', 'housing'] as const) {
    await page.getByRole('checkbox', {name: t(`project.type.${type}`)}).tap();
  }
  await page.getByTestId('map-project-saesol-elementary-school').tap();
  await waitForSheet(page);
});

defineScene('map-address-sheet', async ({page, t, launch}) => {
  await launch('/search');
  await page.locator('input').fill('예시로 99');
  await page
    .getByRole('button', {name: /^예시로 99/})
    .first()
    .tap();
  await page.getByText(t('map.address.nearby')).waitFor();
});

defineScene('map-chooser', async ({page, launch}) => {
  await setInitialCamera(page, {lat: 37.5027, lng: 127.0938, zoom: 17});
  await launch('/');
  await page.getByTestId(/^map-cluster-naru-cluster/).tap();
  await waitForSheet(page);
});

defineScene('map-filters', async ({page, t, launch}) => {
  await launch('/');
  await page.getByRole('button', {name: t('map.filter.title')}).tap();
  await waitForSheet(page);
  await page.getByRole('checkbox', {name: t('project.stage.construction')}).tap();
});

defineScene('map-legend', async ({page, t, launch}) => {
  await launch('/');
  await page.getByRole('button', {name: t('map.legend.title')}).tap();
});

defineScene('map-list', async ({page, t, launch}) => {
  await launch('/');
  await page.getByRole('button', {name: t('map.list.button')}).tap();
  await page.getByText(t('map.list.order')).waitFor();
});

defineScene('map-list-zoomed-out', async ({page, t, launch}) => {
  await setInitialCamera(page, {...CENTERS.seoul, zoom: 10});
  await launch('/');
  await page.getByRole('button', {name: t('map.list.button')}).tap();
});

defineScene('map-unknown-location', async ({page, t, launch}) => {
  await launch('/');
  await page.getByRole('button', {name: t('project.precision.unknown')}).tap();
});

defineScene('map-no-types', async ({page, t, launch}) => {
  await launch('/');
  for (const type of PROJECT_TYPES) {
    await page.getByRole('checkbox', {name: t(`project.type.${type}`), exact: true}).tap();
  }
});

defineScene('map-empty', async ({page, t, launch}) => {
  await setInitialCamera(page, {lat: 37.5, lng: 130.87, zoom: 12});
  await launch('/');
  await page.getByText(t('map.state.zoomOut')).waitFor();
});

defineScene('map-loading', async ({page, launch}) => {
  await launch('/', {server: 'unresponsive'});
  await page.getByRole('progressbar').waitFor();
});

defineScene('map-error', async ({page, t, launch}) => {
  await launch('/', {server: 'error'});
  await page.getByText(t('common.state.error')).waitFor();
});

defineScene('map-offline', async ({page, launch}) => {
  await launch('/');
  await page.getByTestId('map-project-saesol-elementary-school').waitFor();
  await updateDevice(page, {isOnline: false});
});

defineScene('map-offline-uncached', async ({page, t, launch}) => {
  await launch('/', {isOnline: false});
  await page.getByText(t('map.state.offline')).waitFor();
});
