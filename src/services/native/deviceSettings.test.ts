import {findBestLanguageTag} from 'react-native-localize';

import {deviceLanguage} from './deviceSettings';

jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'));

it('follows a Korean phone', () => {
  jest.mocked(findBestLanguageTag).mockReturnValue({languageTag: 'ko', isRTL: false});

  expect(deviceLanguage.getValue()).toBe('ko');
});

it('uses English when the phone has neither language', () => {
  jest.mocked(findBestLanguageTag).mockReturnValue(undefined);

  expect(deviceLanguage.getValue()).toBe('en');
});
