import {getButton} from '../../support/navigation';
import {swipeElement, updateDevice} from '../../support/phone';
import {storeUserData} from '../../support/userData';
import {SAMPLE_USER_DATA} from '../sampleUserData';
import {defineScene} from '../scene';

const DEVICE_BY_SCENE_NAME = {
  my: {},
  'my-loading': {server: 'unresponsive'},
  'my-error': {server: 'error'},
  'my-offline': {isOnline: false},
} as const;

for (const [name, device] of Object.entries(DEVICE_BY_SCENE_NAME)) {
  defineScene(name, async ({page, launch}) => {
    await storeUserData(page, SAMPLE_USER_DATA);
    await launch('/my', device);
    await page.getByTestId('home-card').waitFor();
  });
}

defineScene('my-offline-cached', async ({page, launch}) => {
  await storeUserData(page, SAMPLE_USER_DATA);
  await launch('/my');
  await page
    .getByTestId('home-card')
    .filter({hasNot: page.getByRole('progressbar')})
    .waitFor();
  await updateDevice(page, {isOnline: false});
});

defineScene('my-empty', async ({page, t, launch}) => {
  await launch('/my');
  await page.getByText(t('my.favorites.emptyTitle')).waitFor();
});

defineScene('my-swiped', async ({page, launch}) => {
  await storeUserData(page, SAMPLE_USER_DATA);
  await launch('/my');
  await swipeElement(getButton(page, /호수파크/), {x: -100, y: 0});
});

for (const [name, labelKey] of [
  ['language', 'my.settings.language'],
  ['theme', 'my.settings.theme'],
  ['clear', 'my.clear.label'],
] as const) {
  defineScene(`my-${name}-sheet`, async ({page, t, launch}) => {
    await launch('/my');
    await page.getByRole('button', {name: t(labelKey)}).tap();
  });
}

for (const [name, titleKey] of [
  ['top', 'notice.title'],
  ['rules', 'notice.rules.title'],
  ['collection', 'notice.collectionTitle'],
  ['sources', 'notice.sources.title'],
] as const) {
  defineScene(`data-notice-${name}`, async ({page, t, launch}) => {
    await launch('/data-notice');
    await page
      .getByRole('heading', {name: t(titleKey)})
      .evaluate(heading => heading.scrollIntoView());
  });
}
