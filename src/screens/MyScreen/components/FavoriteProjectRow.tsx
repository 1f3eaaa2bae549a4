import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ProjectRow} from '@/components/ProjectRow';
import {formatDate} from '@/i18n/formatDates';

import {useFavoriteProject} from '../hooks/useFavoriteProject';
import {SnapshotRow, type SnapshotRowProps} from './SnapshotRow';

export function FavoriteProjectRow({favorite, ...rowProps}: SnapshotRowProps): ReactNode {
  const {t} = useTranslation();
  const favoriteProject = useFavoriteProject(favorite);
  if (!favoriteProject) {
    return <SnapshotRow favorite={favorite} {...rowProps} />;
  }
  const {project, syncedOn, isOutdated} = favoriteProject;
  return (
    <ProjectRow
      project={project}
      detail={isOutdated ? t('my.favorites.asOf', {date: formatDate(syncedOn)}) : undefined}
      {...rowProps}
    />
  );
}
