import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import type {QueryResult} from '@/api/queryResult';
import type {ProjectDetail} from '@/domain/types';
import {createProjectReference} from '@/domain/userData';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {useScrolledPast} from '@/hooks/useScrolledPast';
import {formatProjectState, formatProjectTitle} from '@/i18n/formatProject';

import {Disclaimer} from '../Disclaimer';
import {FavoriteButton} from '../FavoriteButton';
import {QueryContent} from '../QueryContent';
import {Screen} from '../Screen';
import {ScreenHeader} from '../ScreenHeader';
import {ShareButton} from '../ShareButton';
import {ChangeHistory} from './ChangeHistory';
import {DetailSkeleton} from './DetailSkeleton';
import {SourceList} from './SourceList';

const TITLE_BOTTOM_OFFSET = 68;

interface DetailScreenProps<Data> {
  query: QueryResult<Data>;
  getProject: (data: Data) => ProjectDetail;
  /** The sections above the change history. */
  children: (data: Data) => ReactNode;
}

/** What Project Detail and Line Detail share: the bar, the states, history, sources and footer. */
export function DetailScreen<Data>({
  query,
  getProject,
  children,
}: DetailScreenProps<Data>): ReactNode {
  const {t} = useTranslation();
  const paddingBottom = useBottomPadding();
  const {isScrolledPast, onScroll} = useScrolledPast(TITLE_BOTTOM_OFFSET);
  const project = query.data === undefined ? undefined : getProject(query.data);
  return (
    <Screen>
      <ScreenHeader
        title={project && isScrolledPast ? formatProjectTitle(t, project) : undefined}
        hasDivider={isScrolledPast}>
        {project && (
          <>
            <ShareButton
              record={createProjectReference(project)}
              stageLabel={formatProjectState(t, project)}
            />
            <FavoriteButton record={createProjectReference(project)} />
          </>
        )}
      </ScreenHeader>
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {data => (
          <ScrollView
            onScroll={onScroll}
            scrollEventThrottle={32}
            contentContainerStyle={{paddingBottom}}>
            {children(data)}
            <ChangeHistory project={getProject(data)} />
            <SourceList sources={getProject(data).sources} />
            <Disclaimer />
          </ScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
