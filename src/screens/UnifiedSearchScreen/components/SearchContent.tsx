import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useSearchQuery} from '@/api/search';
import {QueryContent} from '@/components/QueryContent';
import {SkeletonRows} from '@/components/SkeletonRows';
import {StateMessage} from '@/components/StateMessage';

import {ResultList} from './ResultList';

export function SearchContent(props: {searchText: string; isChoosingHome: boolean}): ReactNode {
  const {t} = useTranslation();
  const query = useSearchQuery(props.searchText);
  return (
    <QueryContent query={query} skeleton={<SkeletonRows rowCount={6} />}>
      {allResults => {
        const results = props.isChoosingHome
          ? {...allResults, regions: [], projects: []}
          : allResults;
        const {addresses, regions, projects, complexes} = results;
        return [addresses, regions, projects, complexes].some(group => group.length > 0) ? (
          <ResultList key={props.searchText} results={results} {...props} />
        ) : (
          <StateMessage
            icon={SearchX}
            title={t('search.noResults')}
            description={t('search.noResultsHint')}
          />
        );
      }}
    </QueryContent>
  );
}
