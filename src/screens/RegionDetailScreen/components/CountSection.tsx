import MapIcon from 'lucide-react-native/icons/map';
import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {CountTable} from '@/components/CountTable';
import {PillButton} from '@/components/PillButton';
import {SectionHeader} from '@/components/SectionHeader';
import type {Bounds} from '@/domain/types';
import {useShowOnMap} from '@/hooks/useShowOnMap';

interface CountSectionProps extends ComponentProps<typeof CountTable> {
  bounds: Bounds;
}

export function CountSection({bounds, ...tableProps}: CountSectionProps): ReactNode {
  const {t} = useTranslation();
  const showOnMap = useShowOnMap();
  return (
    <>
      <SectionHeader title={t('regions.table.title')} />
      <View className="gap-3 px-gutter">
        <CountTable {...tableProps} />
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <AppText variant="badge" weight="regular" color="secondary" className="shrink">
            {t('regions.table.hint')}
          </AppText>
          <PillButton
            icon={MapIcon}
            label={t('common.action.showOnMap')}
            onPress={() => showOnMap({kind: 'bounds', bounds})}
          />
        </View>
      </View>
    </>
  );
}
