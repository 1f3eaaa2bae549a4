import {getStateFromPath, type LinkingOptions} from '@react-navigation/native';

import {PATH_BY_RECORD_KIND, URL_PREFIX} from '@/domain/deepLinks';

import type {RootStackParamList} from './routes';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [URL_PREFIX],
  // A link comes from outside the app, so its query string must not become route parameters.
  getStateFromPath: (path, options) => getStateFromPath(path.split('?')[0], options),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {screens: {Map: '', Regions: 'regions', Updates: 'updates', My: 'my'}},
      ProjectDetail: `${PATH_BY_RECORD_KIND.project}/:id`,
      LineDetail: `${PATH_BY_RECORD_KIND.line}/:id`,
      ComplexDetail: `${PATH_BY_RECORD_KIND.complex}/:id`,
      RegionDetail: `${PATH_BY_RECORD_KIND.region}/:code`,
      RegionCompare: 'compare/:firstCode/:secondCode',
      Nearby: 'nearby',
      UnifiedSearch: 'search',
      DataNotice: 'data-notice',
    },
  },
};
