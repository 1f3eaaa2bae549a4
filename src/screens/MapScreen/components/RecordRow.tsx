import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconTile} from '@/components/IconTile';
import {LifecycleBadge} from '@/components/LifecycleBadge';
import {ListRow} from '@/components/ListRow';
import {ProjectRow} from '@/components/ProjectRow';
import {StageIndicator} from '@/components/StageIndicator';
import type {Line, Project} from '@/domain/types';
import {useOpenRecord} from '@/hooks/useOpenRecord';
import {SUBTYPE_ICONS} from '@/theme/icons';

/** A line has a row of its own because its project is not loaded in the overview. */
export function RecordRow({record}: {record: Line | Project}): ReactNode {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  if (!('geometry' in record)) {
    const detail =
      record.precision === 'approximate' ? t('project.precision.approximate') : undefined;
    return <ProjectRow project={record} detail={detail} />;
  }

  const {id, name, mode, grade, precision, currentStage, lifecycleStatus} = record;
  return (
    <ListRow
      testID={`project-row-${id}`}
      leading={<IconTile icon={SUBTYPE_ICONS[mode]} type="transport" />}
      title={name}
      trailing={
        <AppText variant="badge" weight="regular" color="secondary">
          {t('project.grade', {grade})}
        </AppText>
      }
      onPress={() => openRecord({kind: 'line', refId: id})}>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <LifecycleBadge status={lifecycleStatus} />
        <StageIndicator stage={currentStage} type="transport" />
        <AppText variant="caption" color="secondary" className="shrink">
          {t(precision === 'approximate' ? 'map.list.approximateRoute' : `project.subtype.${mode}`)}
        </AppText>
      </View>
    </ListRow>
  );
}
