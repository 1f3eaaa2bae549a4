import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollViewProps} from 'react-native';

import {Disclaimer} from '@/components/Disclaimer';
import {DistanceList} from '@/components/DistanceList';
import {ExcludedProjectsNotice} from '@/components/ExcludedProjectsNotice';
import {SectionHeader} from '@/components/SectionHeader';
import {matchesFilter} from '@/domain/distanceFilter';
import type {Complex, ComplexProjects} from '@/domain/types';
import {useDistanceFilter} from '@/hooks/useDistanceFilter';

import {ComplexMap} from './ComplexMap';
import {ComplexSummary} from './ComplexSummary';

export interface ComplexContentProps extends ComplexProjects, Pick<ScrollViewProps, 'onScroll'> {
  complex: Complex;
}

export function ComplexWithProjects({
  complex,
  items,
  unknownLocationProjects,
  onScroll,
}: ComplexContentProps): ReactNode {
  const {t} = useTranslation();
  const {filter, setFilter, visibleItems} = useDistanceFilter(items);
  return (
    <DistanceList
      groupsByType
      items={items}
      filter={filter}
      onFilterChange={setFilter}
      onScroll={onScroll}
      header={
        <>
          <ComplexSummary complex={complex} />
          <SectionHeader
            title={t('complex.nearbyProjects', {count: items.length})}
            caption={t('complex.radiusCaption')}
          />
          <ComplexMap complex={complex} items={visibleItems} />
        </>
      }
      footer={
        <>
          <ExcludedProjectsNotice
            projects={unknownLocationProjects.filter(project => matchesFilter(project, filter))}
          />
          <Disclaimer />
        </>
      }
    />
  );
}
