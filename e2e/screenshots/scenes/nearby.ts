import type {DeviceState} from '../../../dev/standIns/deviceState';
import {updateDevice} from '../../support/phone';
import {defineScene} from '../scene';

const DEVICE_BY_MISSING_POSITION = {
  denied: {permission: 'denied'},
  disabled: {positionFix: 'disabled'},
  timeout: {positionFix: 'timeout'},
  'outside-korea': {position: {lat: 33.5902, lng: 130.4017}},
} satisfies Record<string, Partial<DeviceState>>;

defineScene('nearby', async ({page, launch}) => {
  await launch('/nearby');
  await page.getByRole('tablist').waitFor();
});

defineScene('nearby-housing-10-km', async ({page, t, launch}) => {
  await launch('/nearby');
  await page.getByRole('radio', {name: '10 km'}).tap();
  await page.getByRole('tab', {name: t('project.type.housing')}).tap();
});

defineScene('nearby-approximate-position', async ({page, launch}) => {
  await launch('/nearby', {positionFix: 'approximate'});
  await page.getByRole('tablist').waitFor();
});

defineScene('nearby-empty', async ({page, t, launch}) => {
  await launch('/nearby', {position: {lat: 37.2394, lng: 131.8697}});
  await page.getByRole('heading', {name: t('project.emptyList')}).waitFor();
});

for (const [name, device] of Object.entries(DEVICE_BY_MISSING_POSITION)) {
  defineScene(`nearby-${name}`, async ({page, t, launch}) => {
    await launch('/nearby', device);
    await page.getByRole('button', {name: t('nearby.setHome')}).waitFor();
  });
}

defineScene('nearby-blocked-with-home', async ({page, t, launch}) => {
  await launch('/complexes/naru-maeul');
  await page.getByRole('button', {name: t('common.home.set')}).tap();
  await launch('/nearby', {permission: 'blocked'});
  await page.getByRole('button', {name: t('nearby.useHome')}).waitFor();
});

defineScene('nearby-loading', async ({page, launch}) => {
  await launch('/nearby', {server: 'unresponsive'});
  await page.getByRole('progressbar').waitFor();
});

defineScene('nearby-error', async ({page, t, launch}) => {
  await launch('/nearby', {server: 'error'});
  await page.getByRole('heading', {name: t('common.state.error')}).waitFor();
});

defineScene('nearby-offline', async ({page, t, launch}) => {
  await launch('/nearby', {isOnline: false});
  await page.getByRole('heading', {name: t('common.state.offline')}).waitFor();
});

defineScene('nearby-offline-cached', async ({page, launch}) => {
  await launch('/nearby');
  await page.getByRole('tablist').waitFor();
  await updateDevice(page, {isOnline: false});
});
