import {NavigationContainer} from '@react-navigation/native';
import {renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';

import {useAndroidBack} from './useAndroidBack';

jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

it('gives the press to a sheet although the page below it has rendered since', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const closeSheet = jest.fn();
  const {rerender} = renderHook(
    ({isSheetOpen}: {isSheetOpen: boolean}) => {
      useAndroidBack(true, jest.fn());
      useAndroidBack(isSheetOpen, closeSheet);
    },
    {initialProps: {isSheetOpen: false}, wrapper: NavigationContainer},
  );
  rerender({isSheetOpen: true});
  rerender({isSheetOpen: true});

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(closeSheet).toHaveBeenCalledTimes(1);
});
