import List from 'lucide-react-native/icons/list';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {CountTable} from '@/components/CountTable';
import {Disclaimer} from '@/components/Disclaimer';
import {Note} from '@/components/Note';
import {PillButton} from '@/components/PillButton';
import {Section} from '@/components/Section';
import type {RegionDetail} from '@/domain/types';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {useOpenRecord} from '@/hooks/useOpenRecord';

import {RegionField} from './RegionField';
import {ScheduleColumns} from './ScheduleColumns';

interface ComparisonProps {
  regions: readonly RegionDetail[];
  onChangeRegion: (region: RegionDetail) => void;
}

/** The region fields stay above the scrolling content, where they name its two columns. */
export function Comparison({regions, onChangeRegion}: ComparisonProps): ReactNode {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const paddingBottom = useBottomPadding();
  return (
    <>
      <View className="flex-row gap-3 px-4 py-2">
        {regions.map(region => (
          <RegionField key={region.code} region={region} onPress={() => onChangeRegion(region)} />
        ))}
      </View>
      <ScrollView contentContainerStyle={{paddingBottom}}>
        <View className="flex-row gap-3 px-4 pb-1.5 pt-3">
          {regions.map(({code, label, counts}) => (
            <View key={code} role="group" aria-label={label} className="flex-1 gap-3">
              <CountTable isCompact counts={counts} />
              <PillButton
                icon={List}
                label={t('regions.list.title')}
                onPress={() => openRecord({kind: 'region', refId: code})}
              />
            </View>
          ))}
        </View>
        <Note text={t('regions.compare.note')} />
        <Section title={t('regions.schedule.title')}>
          <ScheduleColumns regions={regions} />
        </Section>
        <Disclaimer />
      </ScrollView>
    </>
  );
}
