import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Disclaimer} from '@/components/Disclaimer';
import {Icon} from '@/components/Icon';
import {Sheet, type SheetVisibilityProps} from '@/components/Sheet';
import {SheetContent} from '@/components/SheetContent';
import {getSubtypes, PROJECT_TYPES} from '@/domain/classification';
import {SUBTYPE_ICONS} from '@/theme/icons';

import {LEGEND_SYMBOL_NAMES, LegendSymbol} from './LegendSymbol';

export function LegendSheet({isOpen, onClose}: SheetVisibilityProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetContent title={t('map.legend.title')} onClose={onClose}>
        {LEGEND_SYMBOL_NAMES.map(name => (
          <View key={name} accessible className="flex-row items-center gap-3 px-gutter py-0.5">
            <LegendSymbol name={name} />
            <View className="flex-1">
              <AppText weight="semibold">{t(`map.legend.${name}.name`)}</AppText>
              <AppText variant="caption" color="secondary">
                {t(`map.legend.${name}.meaning`)}
              </AppText>
            </View>
          </View>
        ))}
        <View className="mx-gutter mt-3 gap-3 rounded-card bg-muted p-4">
          {PROJECT_TYPES.map(type => (
            <View key={type} accessible className="gap-1">
              <AppText variant="label" weight="bold" color={type}>
                {t(`project.type.${type}`)}
              </AppText>
              <View className="flex-row flex-wrap gap-x-3 gap-y-1">
                {getSubtypes(type).map(subtype => (
                  <View key={subtype} className="flex-row items-center gap-1">
                    <Icon icon={SUBTYPE_ICONS[subtype]} size={15} color={type} />
                    <AppText variant="caption">{t(`project.subtype.${subtype}`)}</AppText>
                  </View>
                ))}
              </View>
            </View>
          ))}
        </View>
        <Disclaimer />
      </SheetContent>
    </Sheet>
  );
}
