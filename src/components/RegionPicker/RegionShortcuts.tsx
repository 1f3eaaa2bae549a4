import {useAtomValue} from 'jotai';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {favoriteIdsAtom} from '@/atoms/favorites';
import {homeAtom} from '@/atoms/home';
import type {Region} from '@/domain/types';
import {getFavoriteId} from '@/domain/userData';

import {ChipRow} from '../ChipRow';
import {RegionOption} from './RegionOption';
import type {RegionChoiceProps} from './types';

/** The home region, then the favorite regions. */
export function RegionShortcuts({
  regions,
  ...choiceProps
}: RegionChoiceProps & {regions: Region[]}): ReactNode {
  const home = useAtomValue(homeAtom);
  const favoriteIds = useAtomValue(favoriteIdsAtom);
  const homeRegion = regions.find(({code}) => code === home?.regionCode);
  const favoriteRegions = regions.filter(
    region =>
      region !== homeRegion && favoriteIds.has(getFavoriteId({kind: 'region', refId: region.code})),
  );
  const shortcuts = homeRegion ? [homeRegion, ...favoriteRegions] : favoriteRegions;
  if (shortcuts.length === 0) {
    return null;
  }
  return (
    <View className="pb-1 pt-2">
      <ChipRow>
        {shortcuts.map(region => (
          <RegionOption
            key={region.code}
            region={region}
            label={region.label}
            icon={region === homeRegion ? House : Heart}
            {...choiceProps}
          />
        ))}
      </ChipRow>
    </View>
  );
}
