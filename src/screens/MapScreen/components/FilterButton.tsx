import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';

interface FilterButtonProps {
  activeCount: number;
  onPress: () => void;
}

export function FilterButton({activeCount, onPress}: FilterButtonProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={
        activeCount > 0 ? t('map.filter.active', {count: activeCount}) : t('map.filter.title')
      }
      onPress={onPress}
      className="min-h-touch w-touch items-center justify-center rounded-field bg-muted active:bg-fill">
      <Icon icon={SlidersHorizontal} />
      {activeCount > 0 && (
        <View className="absolute -right-1.5 -top-1.5 size-[22px] items-center justify-center rounded-full border-2 border-surface bg-primary">
          <AppText variant="footnote" weight="bold" color="on-primary" maxFontSizeMultiplier={1.2}>
            {activeCount}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}
