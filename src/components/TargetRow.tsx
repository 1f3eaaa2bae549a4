import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Project, Stage} from '@/domain/types';
import {createProjectReference} from '@/domain/userData';
import {useOpenRecord} from '@/hooks/useOpenRecord';
import {formatPeriodOfYear} from '@/i18n/formatDates';
import {formatProjectTitle, formatStageEvent} from '@/i18n/formatProject';
import {useTheme} from '@/theme/ThemeProvider';

import {AppText} from './AppText';
import {LifecycleBadge} from './LifecycleBadge';
import {ListRow} from './ListRow';

interface TargetRowProps {
  project: Project;
  /** A future stage of `project` with a target date or a target text. */
  target: Stage;
  /** Defaults to the project's title. */
  title?: string;
  distance?: string;
}

/** One line of a schedule: the target period, the project, and the event that is targeted. */
export function TargetRow({project, target, title, distance}: TargetRowProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const openRecord = useOpenRecord();
  const {targetDate, targetText, datePrecision} = target;
  const event = t('project.target.event', {
    date: targetDate ? '' : targetText,
    event: formatStageEvent(t, target.name, project.subtype),
  });
  return (
    <ListRow
      testID={`target-row-${project.id}-${target.name}`}
      leading={
        <>
          <View className="min-w-[52px]">
            {targetDate !== null && (
              <AppText variant="badge" weight="regular" color="secondary">
                {targetDate.slice(0, 4)}
              </AppText>
            )}
            <AppText weight="bold">
              {targetDate && datePrecision
                ? formatPeriodOfYear(t, targetDate, datePrecision)
                : t('project.period.undated')}
            </AppText>
          </View>
          <View
            className="w-[3px] self-stretch rounded-full"
            style={{backgroundColor: colors[project.type]}}
          />
        </>
      }
      title={title ?? formatProjectTitle(t, project)}
      trailing={distance !== undefined && <AppText weight="bold">{distance}</AppText>}
      onPress={() => openRecord(createProjectReference(project))}>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <LifecycleBadge status={project.lifecycleStatus} />
        <AppText variant="caption" color="secondary" className="shrink">
          <AppText variant="caption" weight="semibold" color={project.type}>
            {t(`project.subtype.${project.subtype}`)}
          </AppText>
          {` · ${event.trim()}`}
        </AppText>
      </View>
    </ListRow>
  );
}
