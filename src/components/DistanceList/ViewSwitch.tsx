import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {useTheme} from '@/theme/ThemeProvider';

import {AppText} from '../AppText';
import {LIST_VIEWS, type ListView} from './buildRows';

interface ViewSwitchProps {
  selectedView: ListView;
  onSelect: (view: ListView) => void;
}

/** A 32 pt segmented control inside 44 pt touch targets. */
export function ViewSwitch({selectedView, onSelect}: ViewSwitchProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View role="radiogroup" className="flex-row px-0.5">
      <View className="absolute inset-x-0 inset-y-1.5 rounded-full bg-muted" />
      {LIST_VIEWS.map(view => {
        const isSelected = view === selectedView;
        return (
          <Pressable
            key={view}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(view)}
            className="py-2 active:opacity-60">
            <View
              className="min-h-7 justify-center rounded-full border border-transparent px-2.5"
              style={isSelected && {backgroundColor: colors.surface, borderColor: colors.outline}}>
              <AppText
                variant="caption"
                weight="semibold"
                color={isSelected ? 'foreground' : 'secondary'}>
                {t(`nearby.list.view.${view}`)}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
