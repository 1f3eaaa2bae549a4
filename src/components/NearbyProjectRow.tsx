import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {NearbyProject} from '@/domain/types';
import {formatDistance} from '@/i18n/formatNumbers';
import {formatNearbyTitle} from '@/i18n/formatProject';

import {ProjectRow} from './ProjectRow';

/** A line's row names its nearest station and shows the stage of that station's section. */
export const NearbyProjectRow = memo(function NearbyProjectRow({
  item,
}: {
  item: NearbyProject;
}): ReactNode {
  const {t} = useTranslation();
  const {project, location, distanceM} = item;
  const stage = location.stage ?? project.currentStage;
  return (
    <ProjectRow
      project={project}
      title={formatNearbyTitle(t, item)}
      stage={stage}
      // The line's targets do not describe a section that is at another stage.
      detail={stage === project.currentStage ? undefined : t('project.sectionStage')}
      distance={formatDistance(distanceM, location.precision)}
    />
  );
});
