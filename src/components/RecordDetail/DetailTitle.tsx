import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Project} from '@/domain/types';
import {formatProjectTitle} from '@/i18n/formatProject';

import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {ProjectBadges} from '../ProjectBadges';

/** Badges, the title, `children` as its subtitle, and a notice unless the project is active. */
export function DetailTitle({project, children}: PropsWithChildren<{project: Project}>): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="px-gutter pt-3">
      <ProjectBadges project={project} showsGrade={false} />
      <AppText role="heading" variant="title" className="mb-1 mt-2">
        {formatProjectTitle(t, project)}
      </AppText>
      {children}
      {project.lifecycleStatus !== 'active' && (
        <View className="mt-3 flex-row items-center gap-2 rounded-card bg-danger-tint p-3.5">
          <Icon icon={CircleAlert} size={18} color="danger" />
          <AppText variant="caption" weight="medium" className="flex-1">
            {t(`detail.lifecycle.${project.lifecycleStatus}`)}
          </AppText>
        </View>
      )}
    </View>
  );
}
