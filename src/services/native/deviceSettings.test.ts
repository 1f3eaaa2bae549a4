import {Appearance} from 'react-native';
import {findBestLanguageTag} from 'react-native-localize';

import {deviceColorScheme, deviceLanguage, setSystemUiTheme} from './deviceSettings';

jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'));

it('follows a Korean phone', () => {
  jest.mocked(findBestLanguageTag).mockReturnValue({languageTag: 'ko', isRTL: false});

  expect(deviceLanguage.getValue()).toBe('ko');
});

it('uses English when the phone has neither language', () => {
  jest.mocked(findBestLanguageTag).mockReturnValue(undefined);

  expect(deviceLanguage.getValue()).toBe('en');
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('sets the theme %s as the color scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  setSystemUiTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('notifies a color scheme subscriber when the theme is set', () => {
  const onChange = jest.fn();
  deviceColorScheme.subscribe(onChange);

  setSystemUiTheme('system');

  expect(onChange).toHaveBeenCalledTimes(1);
});
