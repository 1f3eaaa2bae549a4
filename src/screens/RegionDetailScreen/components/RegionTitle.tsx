import Columns2 from 'lucide-react-native/icons/columns-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {PillButton} from '@/components/PillButton';
import type {RegionDetail} from '@/domain/types';

interface RegionTitleProps {
  region: RegionDetail;
  onCompare: () => void;
}

export function RegionTitle({region, onCompare}: RegionTitleProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-gutter pt-3">
      <View className="flex-1">
        <AppText variant="label" weight="regular" color="secondary">
          {region.parentName ?? t('regions.wholeProvince')}
        </AppText>
        <AppText role="heading" variant="title">
          {region.name}
        </AppText>
      </View>
      <PillButton icon={Columns2} label={t('regions.compare.open')} onPress={onCompare} />
    </View>
  );
}
