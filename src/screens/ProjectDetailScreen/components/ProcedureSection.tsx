import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Note} from '@/components/Note';
import {Section} from '@/components/Section';
import {getProcedureProgress} from '@/domain/procedure';
import type {ProjectDetail} from '@/domain/types';
import {useToday} from '@/hooks/useToday';

import {ProcedureStepRow} from './ProcedureStepRow';

export function ProcedureSection({project}: {project: ProjectDetail}): ReactNode {
  const {t} = useTranslation();
  const steps = getProcedureProgress(project, useToday());
  const reachedCount = steps.filter(({status}) => status !== 'future').length;
  const caption =
    reachedCount === 0
      ? t('detail.procedure.notStarted')
      : t('detail.procedure.position', {count: steps.length, current: reachedCount});
  return (
    <Section title={t('detail.procedure.title')} caption={caption}>
      {steps.map((step, index) => (
        <ProcedureStepRow
          key={`${step.order}-${step.status}`}
          step={step}
          lifecycleStatus={project.lifecycleStatus}
          isFirst={index === 0}
          isLast={index === steps.length - 1}
        />
      ))}
      <Note text={t('detail.procedure.hint')} />
    </Section>
  );
}
