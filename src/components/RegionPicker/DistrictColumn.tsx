import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import type {Province} from '@/domain/regionTree';

import {RegionGrid} from './RegionGrid';
import {RegionOption} from './RegionOption';
import type {RegionChoiceProps} from './types';

export function DistrictColumn({
  province,
  ...choiceProps
}: RegionChoiceProps & {province: Province}): ReactNode {
  const {t} = useTranslation();
  const {region, shortName, cities, districts} = province;
  // 세종 has one district, which is the same area as the province.
  const soleDistrict = cities.length === 0 && districts.length === 1 ? districts[0] : undefined;
  return (
    <ScrollView className="flex-1 bg-surface" contentContainerClassName="gap-2 py-3 pl-3 pr-gutter">
      <RegionOption
        region={soleDistrict ?? region}
        label={t('regions.picker.whole', {name: shortName})}
        {...choiceProps}
      />
      {cities.map(city => (
        <RegionGrid
          key={city.region.code}
          title={city.region.name}
          regions={[city.region, ...city.districts]}
          {...choiceProps}
        />
      ))}
      {!soleDistrict && (
        <RegionGrid
          title={cities.length > 0 ? t('regions.picker.otherDistricts') : undefined}
          regions={districts}
          {...choiceProps}
        />
      )}
    </ScrollView>
  );
}
