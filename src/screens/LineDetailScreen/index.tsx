import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useLineQuery} from '@/api/lines';
import {AppText} from '@/components/AppText';
import {DetailScreen} from '@/components/RecordDetail/DetailScreen';
import {DetailTitle} from '@/components/RecordDetail/DetailTitle';
import {SummaryCard} from '@/components/RecordDetail/SummaryCard';
import {Section} from '@/components/Section';
import {StageTimeline} from '@/components/StageTimeline';
import {joinLabels} from '@/i18n/joinLabels';
import type {StackScreenProps} from '@/navigation/routes';

import {NodeList} from './components/NodeList';
import {RouteMap} from './components/RouteMap';
import {SectionRow} from './components/SectionRow';

export function LineDetailScreen({route}: StackScreenProps<'LineDetail'>): ReactNode {
  const {t} = useTranslation();
  const query = useLineQuery(route.params.id);
  return (
    <DetailScreen query={query} getProject={line => line.project}>
      {line => (
        <>
          <DetailTitle project={line.project}>
            <AppText variant="label" weight="regular" color="secondary">
              {joinLabels(
                t('detail.line.sectionCount', {count: line.sections.length}),
                line.nodes.length > 0 &&
                  t(`detail.line.nodeCount.${line.mode}`, {count: line.nodes.length}),
              )}
            </AppText>
          </DetailTitle>
          <SummaryCard project={line.project} />
          <RouteMap line={line} />
          <Section title={t('detail.timeline')}>
            <StageTimeline project={line.project} />
          </Section>
          <Section title={t('detail.line.sections')}>
            {line.sections.map((section, index) => (
              <SectionRow key={index} section={section} />
            ))}
          </Section>
          <Section title={t(`detail.line.nodes.${line.mode}`)}>
            <NodeList line={line} />
          </Section>
        </>
      )}
    </DetailScreen>
  );
}
