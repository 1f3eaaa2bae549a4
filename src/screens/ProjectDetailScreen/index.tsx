import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useProjectQuery} from '@/api/projects';
import {AppText} from '@/components/AppText';
import {DetailScreen} from '@/components/RecordDetail/DetailScreen';
import {DetailTitle} from '@/components/RecordDetail/DetailTitle';
import {SummaryCard} from '@/components/RecordDetail/SummaryCard';
import {StageTimeline} from '@/components/StageTimeline';
import {joinLabels} from '@/i18n/joinLabels';
import type {StackScreenProps} from '@/navigation/routes';

import {FactsSection} from './components/FactsSection';
import {LocationSection} from './components/LocationSection';
import {ProcedureSection} from './components/ProcedureSection';

export function ProjectDetailScreen({
  route,
  navigation,
}: StackScreenProps<'ProjectDetail'>): ReactNode {
  const {t} = useTranslation();
  const query = useProjectQuery(route.params.id);

  // A link can name the project of a line.
  const lineId = query.data?.lineId;
  useEffect(() => {
    if (lineId) {
      navigation.replace('LineDetail', {id: lineId});
    }
  }, [lineId, navigation]);

  return (
    <DetailScreen query={query} getProject={project => project}>
      {project => (
        <>
          <DetailTitle project={project}>
            <AppText variant="label" weight="regular" color="secondary">
              {joinLabels(project.regionLabel, t(`project.precision.${project.precision}`))}
            </AppText>
          </DetailTitle>
          <SummaryCard project={project} />
          <StageTimeline project={project} />
          {project.procedureSteps.length > 0 && <ProcedureSection project={project} />}
          <FactsSection project={project} />
          <LocationSection project={project} />
        </>
      )}
    </DetailScreen>
  );
}
