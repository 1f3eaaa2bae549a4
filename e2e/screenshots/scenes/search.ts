import {updateDevice} from '../../support/phone';
import {defineScene} from '../scene';

defineScene('search-start', async ({page, t, launch}) => {
  await launch('/search');
  await page.getByText(t('search.introTitle')).waitFor();
});

defineScene('search-results', async ({page, t, launch}) => {
  await launch('/search');
  await page.getByRole('searchbox').fill('나루');
  await page.getByRole('heading', {name: t('search.group.complexes')}).waitFor();
});

defineScene('search-similar', async ({page, t, launch}) => {
  await launch('/search');
  await page.getByRole('searchbox').fill('세솔초등학교');
  await page.getByText(t('search.similarResults')).waitFor();
});

defineScene('search-empty', async ({page, t, launch}) => {
  await launch('/search');
  await page.getByRole('searchbox').fill('없는이름');
  await page.getByText(t('search.noResults')).waitFor();
});

defineScene('search-loading', async ({page, launch}) => {
  await launch('/search', {server: 'unresponsive'});
  await page.getByRole('searchbox').fill('나루');
  await page.getByRole('progressbar').waitFor();
});

defineScene('search-error', async ({page, t, launch}) => {
  await launch('/search', {server: 'error'});
  await page.getByRole('searchbox').fill('나루');
  await page.getByRole('heading', {name: t('common.state.error')}).waitFor();
});

defineScene('search-offline', async ({page, launch}) => {
  await launch('/search');
  for (const text of ['한빛선', '송파구', '나루마을 아파트']) {
    await page.getByRole('searchbox').fill(text);
    await page.getByRole('searchbox').press('Enter');
  }
  await updateDevice(page, {isOnline: false});
});
