import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {combineQueryResults} from '@/api/queryResult';
import {useRegionProjectsQuery, useRegionQuery} from '@/api/regions';
import {FavoriteButton} from '@/components/FavoriteButton';
import {QueryContent} from '@/components/QueryContent';
import {RegionPickerSheet} from '@/components/RegionPicker/RegionPickerSheet';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ShareButton} from '@/components/ShareButton';
import {createRegionReference} from '@/domain/userData';
import {useScrolledPast} from '@/hooks/useScrolledPast';
import type {StackScreenProps} from '@/navigation/routes';

import {RegionContent} from './components/RegionContent';
import {RegionSkeleton} from './components/RegionSkeleton';

const TITLE_BOTTOM_OFFSET = 62;

export function RegionDetailScreen({
  route,
  navigation,
}: StackScreenProps<'RegionDetail'>): ReactNode {
  const {t} = useTranslation();
  const {code} = route.params;
  const query = combineQueryResults(
    [useRegionQuery(code), useRegionProjectsQuery(code)],
    ([region, projects]) => ({region, projects}),
  );
  const {isScrolledPast, onScroll} = useScrolledPast(TITLE_BOTTOM_OFFSET);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const region = query.data?.region;
  return (
    <Screen>
      <ScreenHeader title={isScrolledPast ? region?.label : undefined}>
        {region && (
          <>
            <ShareButton record={createRegionReference(region)} />
            <FavoriteButton record={createRegionReference(region)} />
          </>
        )}
      </ScreenHeader>
      <QueryContent query={query} skeleton={<RegionSkeleton />}>
        {data => (
          <RegionContent
            key={code}
            {...data}
            onScroll={onScroll}
            onCompare={() => setIsPickerOpen(true)}
          />
        )}
      </QueryContent>
      <RegionPickerSheet
        title={t('regions.compare.pickSecond')}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        disabledCode={code}
        onSelect={second =>
          navigation.navigate('RegionCompare', {firstCode: code, secondCode: second.code})
        }
      />
    </Screen>
  );
}
