import type {ReactNode} from 'react';

import {useComplexProjectsQuery, useComplexQuery} from '@/api/complexes';
import {combineQueryResults} from '@/api/queryResult';
import {QueryContent} from '@/components/QueryContent';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ShareButton} from '@/components/ShareButton';
import {createComplexReference} from '@/domain/userData';
import {useScrolledPast} from '@/hooks/useScrolledPast';
import type {StackScreenProps} from '@/navigation/routes';

import {ComplexActionBar} from './components/ComplexActionBar';
import {ComplexSkeleton} from './components/ComplexSkeleton';
import {ComplexWithoutProjects} from './components/ComplexWithoutProjects';
import {ComplexWithProjects} from './components/ComplexWithProjects';

const TITLE_HEIGHT = 40;

export function ComplexDetailScreen({route}: StackScreenProps<'ComplexDetail'>): ReactNode {
  const {id} = route.params;
  const {isScrolledPast, onScroll} = useScrolledPast(TITLE_HEIGHT);
  const query = combineQueryResults(
    [useComplexQuery(id), useComplexProjectsQuery(id)],
    ([complex, projects]) => ({complex, ...projects}),
  );
  return (
    <Screen>
      <ScreenHeader title={isScrolledPast ? query.data?.complex.name : undefined}>
        {query.data && <ShareButton record={createComplexReference(query.data.complex)} />}
      </ScreenHeader>
      <QueryContent query={query} skeleton={<ComplexSkeleton />}>
        {data => (
          <>
            {data.items.length > 0 ? (
              <ComplexWithProjects {...data} onScroll={onScroll} />
            ) : (
              <ComplexWithoutProjects {...data} onScroll={onScroll} />
            )}
            <ComplexActionBar complex={data.complex} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
