import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Project} from '@/domain/types';

import {ProjectListSheet} from './ProjectListSheet';
import {ProjectRow} from './ProjectRow';
import type {SheetVisibilityProps} from './Sheet';

export function UnknownLocationSheet(
  props: SheetVisibilityProps & {projects: Project[]},
): ReactNode {
  const {t} = useTranslation();
  return (
    <ProjectListSheet
      {...props}
      title={`${t('project.unknownLocation.title')} ${props.projects.length}`}
      description={t('project.unknownLocation.explanation')}
      renderProject={project => <ProjectRow project={project} detail={project.regionLabel} />}
    />
  );
}
