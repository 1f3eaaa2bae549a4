import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {FLOATING_SHADOW} from '@/theme/shadows';

/** A 34 pt pill inside a 44 pt touch target. */
export function UnknownLocationChip({
  count,
  onPress,
}: {
  count: number;
  onPress: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const label = t('map.unknownLocation', {count});
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="shrink pb-2.5 active:opacity-80">
      <View
        className="min-h-[34px] flex-row items-center gap-1.5 rounded-full bg-raised pl-3 pr-2"
        style={FLOATING_SHADOW}>
        <Icon icon={MapPinOff} size={15} color="secondary" />
        <AppText variant="caption" weight="semibold" className="shrink">
          {label}
        </AppText>
        <Icon icon={ChevronRight} size={15} color="secondary" />
      </View>
    </Pressable>
  );
}
