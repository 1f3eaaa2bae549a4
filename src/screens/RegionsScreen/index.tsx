import {useNavigation} from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import X from 'lucide-react-native/icons/x';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PillButton} from '@/components/PillButton';
import {RegionPicker} from '@/components/RegionPicker';
import {Screen} from '@/components/Screen';
import {TabHeader} from '@/components/TabHeader';
import {toggleComparedRegion} from '@/domain/regionTree';
import type {Region} from '@/domain/types';
import {useAndroidBack} from '@/hooks/useAndroidBack';
import {useOpenRecord} from '@/hooks/useOpenRecord';

import {CompareBar} from './components/CompareBar';

export function RegionsScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const [isComparing, setIsComparing] = useState(false);
  const [selection, setSelection] = useState<Region[]>([]);
  useAndroidBack(isComparing, stopComparing);

  function stopComparing(): void {
    setIsComparing(false);
    setSelection([]);
  }

  function selectRegion(region: Region): void {
    if (isComparing) {
      setSelection(toggleComparedRegion(selection, region));
    } else {
      openRecord({kind: 'region', refId: region.code});
    }
  }

  return (
    <Screen>
      <TabHeader
        title={t('common.tab.Regions')}
        subtitle={t(isComparing ? 'regions.picker.compareHint' : 'regions.picker.hint')}>
        {isComparing ? (
          <PillButton icon={X} label={t('common.action.cancel')} onPress={stopComparing} />
        ) : (
          <PillButton
            icon={Columns2}
            label={t('regions.picker.startCompare')}
            onPress={() => setIsComparing(true)}
          />
        )}
      </TabHeader>
      <RegionPicker selectedCodes={selection.map(({code}) => code)} onSelect={selectRegion} />
      {isComparing && (
        <CompareBar
          selection={selection}
          onRemove={selectRegion}
          onCompare={(firstCode, secondCode) =>
            navigation.navigate('RegionCompare', {firstCode, secondCode})
          }
        />
      )}
    </Screen>
  );
}
