import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {useEventUpload} from '@/api/useEventUpload';
import {useLiveChanges} from '@/api/useLiveChanges';
import {SheetHost} from '@/components/SheetHost';
import {ToastHost} from '@/components/ToastHost';
import {useTheme} from '@/theme/ThemeProvider';

import {linking} from './linking';
import type {RootStackParamList} from './routes';
import {StackNavigator} from './StackNavigator';
import {useTrackScreen} from './useTrackScreen';

export function NavigationRoot(): ReactNode {
  const {colorScheme, colors} = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const trackScreen = useTrackScreen(navigationRef);
  useEventUpload();
  useLiveChanges();

  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {...DefaultTheme.colors, background: colors.surface},
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={trackScreen}
      onStateChange={trackScreen}
      linking={linking}
      theme={theme}
      documentTitle={{enabled: false}}>
      <SheetHost>
        <StackNavigator />
      </SheetHost>
      <ToastHost />
    </NavigationContainer>
  );
}
