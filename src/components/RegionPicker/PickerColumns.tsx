import {useAtomValue} from 'jotai';
import {type ReactNode, useMemo, useState} from 'react';
import {View} from 'react-native';

import {homeAtom} from '@/atoms/home';
import {buildProvinces, findProvinceCode} from '@/domain/regionTree';
import type {Region} from '@/domain/types';

import {DistrictColumn} from './DistrictColumn';
import {ProvinceColumn} from './ProvinceColumn';
import type {RegionChoiceProps} from './types';

/** Starts at the province of a region that is being compared, or else of the home. */
export function PickerColumns({
  regions,
  ...choiceProps
}: RegionChoiceProps & {regions: Region[]}): ReactNode {
  const home = useAtomValue(homeAtom);
  const provinces = useMemo(() => buildProvinces(regions), [regions]);
  const [provinceCode, setProvinceCode] = useState(() =>
    findProvinceCode(
      regions,
      choiceProps.selectedCodes?.[0] ?? choiceProps.disabledCode ?? home?.regionCode,
    ),
  );
  const province = provinces.find(({region}) => region.code === provinceCode) ?? provinces[0];
  return (
    <View className="mt-2 flex-1 flex-row border-t border-border">
      <ProvinceColumn
        provinces={provinces}
        selectedCode={province.region.code}
        onSelect={setProvinceCode}
      />
      <DistrictColumn key={province.region.code} province={province} {...choiceProps} />
    </View>
  );
}
