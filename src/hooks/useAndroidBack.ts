import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/**
 * While `isEnabled` and the screen is focused, the Android back button calls `onBack` instead of
 * leaving the screen. Of several callers, the one that was enabled last gets the press.
 */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const isActive = useIsFocused() && isEnabled;
  // BackHandler calls its newest listener first, so a new `onBack` must not subscribe again.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
