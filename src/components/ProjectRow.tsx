import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Project, StageName} from '@/domain/types';
import {createProjectReference} from '@/domain/userData';
import {useOpenRecord} from '@/hooks/useOpenRecord';
import {useToday} from '@/hooks/useToday';
import {formatNextTarget, formatProjectTitle} from '@/i18n/formatProject';
import {SUBTYPE_ICONS} from '@/theme/icons';

import {AppText} from './AppText';
import {IconTile} from './IconTile';
import {LifecycleBadge} from './LifecycleBadge';
import {ListRow, type RowActionProps} from './ListRow';
import {StageIndicator} from './StageIndicator';

interface ProjectRowProps extends RowActionProps {
  project: Project;
  /** Defaults to the project's title. */
  title?: ReactNode;
  titleAccessory?: ReactNode;
  /** Defaults to the project's current stage. */
  stage?: StageName;
  /** The text after the stage. Defaults to the next target. */
  detail?: string;
  distance?: string;
}

/** Without `onPress`, a press opens Project Detail, or Line Detail for a line. */
export function ProjectRow({
  project,
  title,
  stage,
  detail,
  distance,
  ...rowProps
}: ProjectRowProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const openRecord = useOpenRecord();
  const {id, type, subtype, grade, currentStage, lifecycleStatus} = project;
  return (
    <ListRow
      testID={`project-row-${id}`}
      leading={<IconTile icon={SUBTYPE_ICONS[subtype]} type={type} />}
      title={title ?? formatProjectTitle(t, project)}
      trailing={
        <View className="items-end gap-1">
          {distance !== undefined && <AppText weight="bold">{distance}</AppText>}
          <AppText variant="badge" weight="regular" color="secondary">
            {t('project.grade', {grade})}
          </AppText>
        </View>
      }
      onPress={() => openRecord(createProjectReference(project))}
      {...rowProps}>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <LifecycleBadge status={lifecycleStatus} />
        <StageIndicator stage={stage ?? currentStage} type={type} />
        <AppText variant="caption" color="secondary" className="shrink">
          {detail ?? (lifecycleStatus === 'active' ? formatNextTarget(t, project, today) : null)}
        </AppText>
      </View>
    </ListRow>
  );
}
