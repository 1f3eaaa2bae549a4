import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {TextButton} from '@/components/TextButton';
import {FLOATING_SHADOW} from '@/theme/shadows';
import {useTheme} from '@/theme/ThemeProvider';

import type {MapMessage} from '../hooks/useMapMessage';

// Most cells load sooner, so the indicator does not flash on every pan.
const LOADING_DELAY_MS = 300;

export function MapNotice({message}: {message: MapMessage}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();

  if (message === 'loading') {
    return (
      <Animated.View pointerEvents="none" entering={FadeIn.delay(LOADING_DELAY_MS)}>
        <View
          className="min-h-9 flex-row items-center gap-2 self-center rounded-full bg-raised pl-3 pr-4"
          style={FLOATING_SHADOW}>
          <ActivityIndicator aria-label={t('common.state.loading')} color={colors.secondary} />
          <AppText variant="caption" weight="medium">
            {t('common.state.loading')}
          </AppText>
        </View>
      </Animated.View>
    );
  }
  return (
    <View
      role="status"
      aria-live="polite"
      className="min-h-12 flex-row items-center gap-2.5 rounded-card bg-raised px-4"
      style={FLOATING_SHADOW}>
      <Icon icon={message.icon} size={18} color="secondary" />
      <AppText variant="caption" weight="medium" className="flex-1 py-2.5">
        {message.text}
      </AppText>
      {message.action && (
        <>
          <View className="h-4 w-px bg-outline" />
          <TextButton {...message.action} />
        </>
      )}
    </View>
  );
}
