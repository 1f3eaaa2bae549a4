import Columns2 from 'lucide-react-native/icons/columns-2';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {combineQueryResults} from '@/api/queryResult';
import {useRegionQuery} from '@/api/regions';
import {Button} from '@/components/Button';
import {QueryContent} from '@/components/QueryContent';
import {RegionPickerSheet} from '@/components/RegionPicker/RegionPickerSheet';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {StateMessage} from '@/components/StateMessage';
import type {StackScreenProps} from '@/navigation/routes';

import {CompareSkeleton} from './components/CompareSkeleton';
import {Comparison} from './components/Comparison';

export function RegionCompareScreen({
  route,
  navigation,
}: StackScreenProps<'RegionCompare'>): ReactNode {
  const {t} = useTranslation();
  const {firstCode, secondCode} = route.params;
  const query = combineQueryResults(
    [useRegionQuery(firstCode), useRegionQuery(secondCode)],
    regions => regions,
  );
  const [picker, setPicker] = useState({isOpen: false, changesFirst: false});

  return (
    <Screen>
      <ScreenHeader title={t('regions.compare.title')} />
      {firstCode === secondCode ? (
        // The pickers disable the other region, so only a link can name one region twice.
        <StateMessage icon={Columns2} title={t('regions.compare.sameRegion')}>
          <Button
            label={t('regions.list.pickAnother')}
            onPress={() => setPicker({isOpen: true, changesFirst: false})}
          />
        </StateMessage>
      ) : (
        <QueryContent query={query} skeleton={<CompareSkeleton />}>
          {regions => (
            <Comparison
              regions={regions}
              onChangeRegion={({code}) =>
                setPicker({isOpen: true, changesFirst: code === firstCode})
              }
            />
          )}
        </QueryContent>
      )}
      <RegionPickerSheet
        title={t('regions.compare.pickOther')}
        isOpen={picker.isOpen}
        onClose={() => setPicker({...picker, isOpen: false})}
        selectedCodes={[picker.changesFirst ? firstCode : secondCode]}
        disabledCode={picker.changesFirst ? secondCode : firstCode}
        onSelect={({code}) =>
          navigation.setParams(picker.changesFirst ? {firstCode: code} : {secondCode: code})
        }
      />
    </Screen>
  );
}
