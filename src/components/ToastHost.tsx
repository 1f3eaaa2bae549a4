import {useAtom} from 'jotai';
import {type ReactNode, useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';

import {toastAtom} from '@/atoms/toast';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {FLOATING_SHADOW} from '@/theme/shadows';

import {AppText} from './AppText';
import {TextButton} from './TextButton';

const DURATION_MS = 2500;
const DURATION_WITH_ACTION_MS = 6000;
// The height of the tab bar or a bottom action bar.
const BOTTOM_BAR_HEIGHT = 72;

/** Shows the value of toastAtom. It is mounted once, above all screens and sheets. */
export function ToastHost(): ReactNode {
  const [toast, setToast] = useAtom(toastAtom);
  const bottom = useBottomPadding() + BOTTOM_BAR_HEIGHT;

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (!toast) {
    return null;
  }
  const {message, action} = toast;
  return (
    <View
      className="absolute inset-x-gutter"
      style={{bottom, pointerEvents: action ? 'auto' : 'none'}}>
      <Animated.View entering={FadeInDown.duration(180)}>
        <View
          role="status"
          className="min-h-12 flex-row items-center gap-3 rounded-card bg-primary px-4"
          style={FLOATING_SHADOW}>
          <AppText variant="label" weight="medium" color="on-primary" className="flex-1 py-3">
            {message}
          </AppText>
          {action && (
            <TextButton
              label={action.label}
              color="on-primary"
              onPress={() => {
                setToast(null);
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </View>
  );
}
