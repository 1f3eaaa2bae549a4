import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Note} from '@/components/Note';
import {Section} from '@/components/Section';
import {TargetRow} from '@/components/TargetRow';
import {getStage} from '@/domain/stages';
import type {UpcomingTarget} from '@/domain/types';

export function ScheduleSection({targets}: {targets: UpcomingTarget[]}): ReactNode {
  const {t} = useTranslation();
  const count = targets.length;
  return (
    <Section
      title={t('regions.schedule.title')}
      caption={count > 0 ? t('regions.schedule.count', {count}) : undefined}>
      {count === 0 && <Note icon={CalendarOff} text={t('regions.schedule.empty')} />}
      {targets.map(({project, stage}) => (
        <TargetRow
          key={`${project.id}:${stage}`}
          project={project}
          target={getStage(project, stage)}
        />
      ))}
    </Section>
  );
}
