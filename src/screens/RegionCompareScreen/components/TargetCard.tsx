import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {LifecycleBadge} from '@/components/LifecycleBadge';
import type {UpcomingTarget} from '@/domain/types';
import {createProjectReference} from '@/domain/userData';
import {useOpenRecord} from '@/hooks/useOpenRecord';
import {formatPartialDate} from '@/i18n/formatDates';
import {formatProjectTitle, formatStageEvent} from '@/i18n/formatProject';

export function TargetCard({target}: {target: UpcomingTarget}): ReactNode {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const {project, stage, targetDate, datePrecision} = target;
  return (
    <Pressable
      role="button"
      onPress={() => openRecord(createProjectReference(project))}
      className="grow gap-0.5 rounded-card bg-muted p-3 active:opacity-70">
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <AppText variant="badge" color={project.type} className="shrink">
          {t(`project.subtype.${project.subtype}`)}
        </AppText>
        <LifecycleBadge status={project.lifecycleStatus} />
      </View>
      <AppText variant="label" numberOfLines={3}>
        {formatProjectTitle(t, project)}
      </AppText>
      <AppText variant="caption" color="secondary" className="mt-auto">
        {t('project.target.event', {
          date: formatPartialDate(t, targetDate, datePrecision),
          event: formatStageEvent(t, stage, project.subtype),
        })}
      </AppText>
    </Pressable>
  );
}
