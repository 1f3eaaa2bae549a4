import {expect, type Page, test} from '@playwright/test';

import {TEST_EDITOR} from '../dev/backoffice/settings';
import {createEnvironment, formatLocalUrl} from '../dev/runner/environment';
import {launchApp} from './support/phone';

const {ports} = createEnvironment(!process.env.PREVIEW_URL);

test.use({viewport: {width: 1360, height: 860}, isMobile: false, hasTouch: false});

function buildProjectsFile(projectId: string, title: string) {
  const rows = [
    '사업코드,사업명,세부유형,주소,현재단계,출처제목,출처기관,출처일자,출처URL',
    `${projectId},${title},문화시설,대전광역시 유성구,계획,건립 계획,예시 기관,2026.3.5.,https://example.org/1`,
  ];
  return {name: '사업 목록.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\n'))};
}

async function signIn(page: Page) {
  await page.goto(formatLocalUrl(ports.backOffice));
  await page.getByLabel('이름').fill(TEST_EDITOR.name);
  await page.getByLabel('비밀번호').fill(TEST_EDITOR.password);
  await page.getByRole('button', {name: '로그인'}).click();
  await page.getByRole('heading', {name: '할 일'}).waitFor();
}

test.beforeEach(({page}) => signIn(page));

test('selecting a region moves the location map to it', async ({page}) => {
  await page.getByRole('link', {name: '새 사업'}).click();

  await page.getByLabel('지역').selectOption({label: '서울 송파구'});

  await expect(page.getByRole('img', {name: '위치 지도'})).toContainText('잠실동');
});

test('a form keeps its values when the editor has to sign in again', async ({context, page}) => {
  const saveButton = page.getByRole('button', {name: '저장하고 미리보기'});
  await page.getByRole('link', {name: '새 사업'}).click();
  await page.getByLabel('사업명').fill('별뜰공원 조성');
  // The map's response renews the session cookie, so it must arrive first.
  await expect(page.getByRole('img', {name: '위치 지도'})).not.toBeEmpty();
  await context.clearCookies();

  await saveButton.click();
  await page.getByRole('dialog').getByRole('button', {name: '닫기'}).click();
  await signIn(await context.newPage());
  await saveButton.click();

  await expect(page.getByRole('alert')).toContainText('고칠 곳이');
  await expect(page.getByLabel('사업명')).toHaveValue('별뜰공원 조성');
});

test('a stage change of an uploaded project reaches Updates', async ({page}) => {
  const projectId = `e2e-${Date.now()}`;
  const title = '별뜰도서관 건립';
  const today = new Date().toLocaleDateString('ko-KR', {timeZone: 'Asia/Seoul'});

  await test.step('upload a file', async () => {
    await page.getByRole('link', {name: '파일 가져오기'}).click();
    await page.getByLabel('형식').selectOption('projects');
    await page.getByLabel('파일', {exact: true}).setInputFiles(buildProjectsFile(projectId, title));
    await page.getByRole('button', {name: '올리고 결과 보기'}).click();
    await page.getByRole('link', {name: title}).click();
    await expect(page.getByText('위치가 미확인이라 지도에 나오지 않아요.')).toBeVisible();
  });

  await test.step('correct the location on the map and publish', async () => {
    await page.getByRole('link', {name: '위치 정하기'}).click();
    const map = page.getByRole('img', {name: '위치 지도'});
    await expect(map).toContainText('유성구');
    await map.click();
    await page.getByRole('button', {name: '저장하고 미리보기'}).click();
    await page.getByRole('button', {name: '게시하기'}).click();
    await expect(page.getByRole('status')).toContainText('게시했어요');
    await page.getByRole('link', {name: '게시한 내용 보기'}).click();
    await expect(page.getByText('대략', {exact: true})).toBeVisible();
  });

  await test.step('record a stage change', async () => {
    await page.getByRole('link', {name: '단계 변경'}).click();
    await page.getByRole('radio', {name: '확정'}).check();
    await page.getByLabel('시작일').fill(today);
    await page.getByLabel('출처 제목').fill('투자심사 결과');
    await page.getByLabel('발행 기관').fill('예시 기관');
    await page.getByLabel('발행일').fill(today);
    await page.getByLabel('URL').fill('https://example.org/2');
    await page.getByRole('button', {name: '저장하고 미리보기'}).click();
    await expect(page.getByRole('region', {name: '주민에게 보이는 소식'})).toContainText(
      '계획 → 확정',
    );
    await page.getByRole('button', {name: '게시하기'}).click();
    await expect(page.getByRole('status')).toContainText('게시했어요');
  });

  await test.step('see the change in Updates', async () => {
    await page.setViewportSize({width: 390, height: 844});
    await launchApp(page, '/updates', {language: 'ko'});
    await expect(page.getByTestId(`change-row-${projectId}`)).toContainText('계획 → 확정');
  });
});
