import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ProjectRow} from '@/components/ProjectRow';
import type {Project, Region} from '@/domain/types';
import {joinLabels} from '@/i18n/joinLabels';

/** Within a province or a city, a site's row names its district instead of its next target. */
export function RegionProjectRow({project, region}: {project: Project; region: Region}): ReactNode {
  const {t} = useTranslation();
  const locationLabel = joinLabels(
    project.lineId === null && project.regionCode !== region.code && project.regionLabel,
    project.precision === 'unknown' && t('project.precision.unknown'),
  );
  return <ProjectRow project={project} detail={locationLabel || undefined} />;
}
