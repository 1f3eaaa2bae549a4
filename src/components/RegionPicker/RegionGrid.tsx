import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Region} from '@/domain/types';

import {AppText} from '../AppText';
import {RegionOption} from './RegionOption';
import type {RegionChoiceProps} from './types';

interface RegionGridProps extends RegionChoiceProps {
  title?: string;
  regions: Region[];
}

export function RegionGrid({title, regions, ...choiceProps}: RegionGridProps): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="caption"
          weight="semibold"
          color="secondary"
          className="px-1 pt-3">
          {title}
        </AppText>
      )}
      <View className="-m-1 flex-row flex-wrap">
        {regions.map(region => (
          <View key={region.code} className="w-1/2 p-1">
            <RegionOption
              region={region}
              label={
                region.level === 'city'
                  ? t('regions.picker.whole', {name: region.name})
                  : region.name
              }
              {...choiceProps}
            />
          </View>
        ))}
      </View>
    </>
  );
}
