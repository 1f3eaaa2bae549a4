import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';

interface FactProps {
  name: string;
  /** Null when the source has no value. */
  value: string | null;
  icon?: LucideIcon;
}

export function Fact({name, value, icon}: FactProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="min-w-20 grow items-center justify-between px-1 py-3">
      <View className="flex-row items-center gap-0.5">
        <AppText variant="caption" color="secondary" className="shrink text-center">
          {name}
        </AppText>
        {icon && <Icon icon={icon} size={13} color="secondary" />}
      </View>
      {value === null ? (
        <AppText weight="medium" color="secondary" className="py-0.5 text-center">
          {t('common.missingValue')}
        </AppText>
      ) : (
        <AppText variant="section">{value}</AppText>
      )}
    </View>
  );
}
