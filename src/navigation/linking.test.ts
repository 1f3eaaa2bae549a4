import {buildFavorite} from '@test/factories';

import {createDeepLink} from '@/domain/deepLinks';

import {linking} from './linking';

function getRoutes(url: string) {
  return linking.getStateFromPath?.(url.replace('dongneyejeong://', ''), linking.config)?.routes;
}

it.each([
  ['project', {name: 'ProjectDetail', params: {id: '가-1'}}],
  ['line', {name: 'LineDetail', params: {id: '가-1'}}],
  ['complex', {name: 'ComplexDetail', params: {id: '가-1'}}],
  ['region', {name: 'RegionDetail', params: {code: '가-1'}}],
] as const)('opens the shared link of a %s above the tabs', (kind, expectedRoute) => {
  const url = createDeepLink(buildFavorite({kind, refId: '가-1'}));

  expect(getRoutes(url)).toMatchObject([{name: 'Tabs'}, expectedRoute]);
});

it('ignores the query string of a link', () => {
  expect(getRoutes('dongneyejeong://nearby?origin=1')?.[1].params).toBeUndefined();
});

it('has no link that opens the source browser', () => {
  expect(getRoutes('dongneyejeong://SourceBrowser?url=https://example.org')).toBeUndefined();
});
