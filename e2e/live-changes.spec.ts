import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {promisify} from 'node:util';

import {expect, type Page, test as baseTest} from '@playwright/test';
import {buildFavorite, buildHome} from '@test/factories';

import {POETRY_RUN} from '../dev/runner/commands';
import {createEnvironment} from '../dev/runner/environment';
import {getButton, openTab} from './support/navigation';
import {launchApp} from './support/phone';
import {storeUserData} from './support/userData';

// These tests publish to the test database, so a PREVIEW_URL must be that of `npm run dev -- --e2e`.

const SITE = {lat: 37.17, lng: 128.98};
const TITLE = /구름재 수목원 조성/;

async function editProject(command: 'create' | 'confirm' | 'withdraw', projectId: string) {
  const [executable, ...poetryArguments] = POETRY_RUN;
  await promisify(execFile)(
    executable,
    [...poetryArguments, 'python', '../dev/sample/edit_test_project.py', command, projectId],
    {env: createEnvironment(true).variables},
  );
}

/** `projectId` names a planned project of size S at the home, which is also the only favorite. */
const test = baseTest.extend<{projectId: string}>({
  projectId: async ({page}, runTest) => {
    const projectId = `test-${randomUUID()}`;
    await editProject('create', projectId);
    await storeUserData(page, {
      home: buildHome({
        ...SITE,
        lat: 37.175,
        complexId: null,
        regionCode: '5119000000',
        regionLabel: '강원 태백시',
      }),
      favorites: [buildFavorite({refId: projectId, title: TITLE.source})],
      lastCamera: {...SITE, zoom: 15},
    });
    await runTest(projectId);
    await editProject('withdraw', projectId);
  },
});

/** Opens Updates, which marks the changes of the sample set as seen, and then the My tab. */
async function launchWithSeenChanges(page: Page) {
  await launchApp(page, '/updates');
  await page.getByTestId('change-list').waitFor();
  await openTab(page, 'My');
  await page.getByRole('tab', {name: 'Updates', exact: true}).waitFor();
}

test.slow();

test('shows a published stage change on the detail, region table, map and Updates without a reload', async ({
  page,
  projectId,
}) => {
  const pin = page.getByTestId(`map-project-${projectId}`);
  await launchApp(page);
  await expect(pin).toHaveAccessibleName(/Planned/);
  await openTab(page, 'Updates');
  await openTab(page, 'Regions');
  await getButton(page, '강원 태백시').tap();
  await getButton(page, 'Size S, Planned, 1 project').waitFor();
  await getButton(page, TITLE).tap();
  await page.getByLabel(/^Planned, current stage/).waitFor();

  await editProject('confirm', projectId);

  await test.step('the detail', async () => {
    await expect(page.getByLabel(/^Confirmed, current stage/)).toBeVisible();
  });
  await test.step('the region table and its list', async () => {
    await getButton(page, 'Back').tap();
    await expect(page.getByLabel('Size S, Planned, 0 projects')).toBeVisible();
    await expect(page.getByLabel('Size S, Confirmed, 1 project')).toBeVisible();
    await expect(getButton(page, TITLE)).toContainText('Confirmed');
  });
  await test.step('the map', async () => {
    await getButton(page, 'Back').tap();
    await openTab(page, 'Map');
    await expect(pin).toHaveAccessibleName(/Confirmed/);
  });
  await test.step('Updates', async () => {
    await openTab(page, 'Updates');
    await expect(getButton(page, TITLE)).toContainText('Planned → Confirmed');
  });
});

test('marks the tab and the favorite with a dot until the change is seen', async ({
  page,
  projectId,
}) => {
  await launchWithSeenChanges(page);

  await editProject('confirm', projectId);

  await expect(getButton(page, TITLE).getByRole('img', {name: 'new changes'})).toBeVisible();
  await page.getByRole('tab', {name: 'Updates, new changes'}).tap();
  await openTab(page, 'My');
  await expect(page.getByRole('img', {name: 'new changes'})).toHaveCount(0);
});

test('refetches a change that was published while the WebSocket was down', async ({
  page,
  projectId,
}) => {
  let isSocketDown = true;
  await page.routeWebSocket('**/ws/changes', socket =>
    isSocketDown ? socket.close() : socket.connectToServer(),
  );
  await launchWithSeenChanges(page);
  await editProject('confirm', projectId);

  isSocketDown = false;

  // The reconnect delay grows to a minute.
  await expect(getButton(page, TITLE)).toContainText('Confirmed', {timeout: 90_000});
});

test('labels a favorite that is withdrawn while it is open, also after a restart', async ({
  page,
  projectId,
}) => {
  await launchApp(page, '/my');
  await getButton(page, TITLE).tap();
  await page.getByRole('heading', {name: TITLE}).waitFor();

  await editProject('withdraw', projectId);
  await page.getByText('This record is no longer listed').waitFor();
  await launchApp(page, '/my');

  await expect(getButton(page, TITLE)).toContainText('No longer listed');
});
