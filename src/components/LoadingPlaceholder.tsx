import {type PropsWithChildren, type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** Pulses its children, which are `bg-fill` views in the shape of the content. */
export function LoadingPlaceholder({children}: PropsWithChildren): ReactNode {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.state.loading')}
      style={style}>
      {children}
    </Animated.View>
  );
}
