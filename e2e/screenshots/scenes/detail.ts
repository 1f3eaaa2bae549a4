import type {Page} from '@playwright/test';

import {updateDevice} from '../../support/phone';
import {defineScene} from '../scene';

const PATH_BY_SCENE = {
  'project-renewal': '/projects/garam-5-reconstruction',
  'project-school': '/projects/saesol-elementary-school',
  'project-unknown-location': '/projects/solbit-childrens-hospital',
  'project-passed-target': '/projects/handeul-park',
  'project-cancelled': '/projects/gaon-logistics-complex',
  'project-long-title': '/projects/long-title',
  line: '/lines/hanbit-line',
  'line-without-nodes': '/lines/dasom-expressway',
};

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', {name, exact: true}).evaluate(node => node.scrollIntoView());
}

for (const [name, path] of Object.entries(PATH_BY_SCENE)) {
  defineScene(name, async ({page, launch}) => {
    await launch(path);
    await page.getByTestId('stage-planned').waitFor();
  });
}

defineScene('project-history', async ({page, t, launch}) => {
  await launch('/projects/riverside-park');
  await scrollToHeading(page, t('detail.change.historyTitle'));
});

defineScene('line-branch', async ({page, t, launch}) => {
  await launch('/lines/nuri-line');
  await scrollToHeading(page, t('detail.line.sections'));
});

defineScene('project-loading', async ({page, launch}) => {
  await launch('/projects/riverside-park', {server: 'unresponsive'});
  await page.getByRole('progressbar').waitFor();
});

defineScene('project-error', async ({page, t, launch}) => {
  await launch('/projects/riverside-park', {server: 'error'});
  await page.getByRole('heading', {name: t('common.state.error')}).waitFor();
});

defineScene('project-removed', async ({page, t, launch}) => {
  await launch('/projects/withdrawn');
  await page.getByText(t('common.state.removed')).waitFor();
});

defineScene('project-offline-uncached', async ({page, t, launch}) => {
  await launch('/projects/riverside-park', {isOnline: false});
  await page.getByRole('heading', {name: t('common.state.offline')}).waitFor();
});

defineScene('project-offline-cached', async ({page, launch}) => {
  await launch('/projects/riverside-park');
  await page.getByTestId('stage-planned').waitFor();
  await updateDevice(page, {isOnline: false});
});

defineScene('source', async ({page, launch}) => {
  await launch('/projects/riverside-park');
  await page.getByTestId('source-row').first().tap();
  await page.frameLocator('iframe').getByRole('heading').waitFor();
});

defineScene('source-error', async ({page, t, launch}) => {
  await launch('/projects/riverside-park');
  await page.getByTestId('stage-planned').waitFor();
  await updateDevice(page, {server: 'error'});
  await page.getByTestId('source-row').first().tap();
  await page.getByText(t('browser.loadFailed')).waitFor();
});

defineScene('source-document', async ({page, t, launch}) => {
  await page.route('**/api/projects/riverside-park', async route => {
    const project = await (await route.fetch()).json();
    project.sources[0].url = 'https://example.org/notices/2026-14.hwp';
    await route.fulfill({json: project});
  });
  await launch('/projects/riverside-park');
  await page.getByTestId('source-row').first().tap();
  await page.getByText(t('browser.document.title')).waitFor();
});
