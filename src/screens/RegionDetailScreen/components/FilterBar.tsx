import Grid2x2Check from 'lucide-react-native/icons/grid-2x2-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {TypeTabs} from '@/components/TypeTabs';
import type {Project} from '@/domain/types';

import type {RegionFilter} from '../hooks/useRegionProjects';

interface FilterBarProps {
  cellProjects: Project[];
  filter: RegionFilter;
  onChange: (filter: RegionFilter) => void;
}

export function FilterBar({cellProjects, filter, onChange}: FilterBarProps): ReactNode {
  const {t} = useTranslation();
  const {cell} = filter;
  return (
    <>
      <TypeTabs
        projects={cellProjects}
        selectedType={filter.type}
        onSelect={type => onChange({cell, type})}
      />
      {cell && (
        <Banner
          icon={Grid2x2Check}
          message={t('regions.list.cellFilter', {
            grade: cell.grade,
            stage: t(`project.stage.${cell.stage}`),
          })}
          action={{
            label: t('regions.list.clearCell'),
            onPress: () => onChange({...filter, cell: null}),
          }}
        />
      )}
    </>
  );
}
