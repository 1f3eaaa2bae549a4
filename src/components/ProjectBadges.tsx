import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Project} from '@/domain/types';
import {joinLabels} from '@/i18n/joinLabels';

import {Badge} from './Badge';
import {LifecycleBadge} from './LifecycleBadge';

interface ProjectBadgesProps {
  project: Project;
  showsGrade?: boolean;
}

export function ProjectBadges({project, showsGrade = true}: ProjectBadgesProps): ReactNode {
  const {t} = useTranslation();
  const {type, subtype, workKind, grade, lifecycleStatus} = project;
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <Badge
        tone={type}
        label={joinLabels(t(`project.type.${type}`), t(`project.subtype.${subtype}`))}
      />
      {workKind && <Badge label={t(`project.workKind.${workKind}`)} />}
      {showsGrade && <Badge label={t('project.grade', {grade})} />}
      <LifecycleBadge status={lifecycleStatus} />
    </View>
  );
}
