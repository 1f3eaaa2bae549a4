import Building2 from 'lucide-react-native/icons/building-2';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Banner} from '@/components/Banner';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {ProjectRow} from '@/components/ProjectRow';
import {createMatchPattern} from '@/domain/searchText';
import type {SearchResults} from '@/domain/types';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {formatNumber} from '@/i18n/formatNumbers';
import {formatProjectTitle} from '@/i18n/formatProject';
import {joinLabels} from '@/i18n/joinLabels';

import {useResultActions} from '../hooks/useResultActions';
import {HighlightedText} from './HighlightedText';
import {ResultGroup} from './ResultGroup';

interface ResultListProps {
  results: SearchResults;
  searchText: string;
  isChoosingHome: boolean;
}

export function ResultList({results, searchText, isChoosingHome}: ResultListProps): ReactNode {
  const {t} = useTranslation();
  const paddingBottom = useBottomPadding();
  const actions = useResultActions(isChoosingHome);
  const pattern = createMatchPattern(searchText);
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingBottom}}>
      {results.isSimilar && <Banner icon={Info} message={t('search.similarResults')} />}
      <ResultGroup title={t('search.group.addresses')}>
        {results.addresses.map(address => (
          <ListRow
            key={`${address.regionCode} ${address.label}`}
            leading={<IconTile icon={MapPin} />}
            title={<HighlightedText text={address.label} pattern={pattern} />}
            subtitle={joinLabels(
              address.regionLabel,
              address.precision !== 'exact' && t('project.precision.approximate'),
            )}
            onPress={() => actions.selectAddress(address)}
          />
        ))}
      </ResultGroup>
      <ResultGroup title={t('search.group.regions')}>
        {results.regions.map(region => (
          <ListRow
            key={region.code}
            leading={<IconTile icon={LayoutGrid} />}
            title={<HighlightedText text={region.name} pattern={pattern} />}
            subtitle={region.level === 'province' ? t('search.province') : region.label}
            onPress={() => actions.selectRegion(region)}
          />
        ))}
      </ResultGroup>
      <ResultGroup title={t('search.group.projects')}>
        {results.projects.map(({project, match}) => (
          <ProjectRow
            key={project.id}
            project={project}
            title={
              <HighlightedText
                text={joinLabels(formatProjectTitle(t, project), match.name)}
                pattern={pattern}
              />
            }
            detail={
              match.otherDistrictCount > 0
                ? t('search.districts', {label: match.regionLabel, count: match.otherDistrictCount})
                : match.regionLabel
            }
            onPress={() => actions.selectProject(project)}
          />
        ))}
      </ResultGroup>
      <ResultGroup title={t('search.group.complexes')}>
        {results.complexes.map(complex => (
          <ListRow
            key={complex.id}
            leading={<IconTile icon={Building2} />}
            title={<HighlightedText text={complex.name} pattern={pattern} />}
            subtitle={joinLabels(
              complex.regionLabel,
              complex.households !== null &&
                t('search.households', {value: formatNumber(complex.households)}),
            )}
            onPress={() => actions.selectComplex(complex)}
          />
        ))}
      </ResultGroup>
    </ScrollView>
  );
}
