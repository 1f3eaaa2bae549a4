import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ProjectListSheet} from '@/components/ProjectListSheet';
import type {SheetVisibilityProps} from '@/components/Sheet';
import type {Line, Project} from '@/domain/types';

import {RecordRow} from './RecordRow';

/** Lists the projects that share a point, or the lines that overlap where the user pressed. */
export function ChooserSheet({
  records,
  ...visibilityProps
}: SheetVisibilityProps & {records: (Line | Project)[]}): ReactNode {
  const {t} = useTranslation();
  return (
    <ProjectListSheet
      {...visibilityProps}
      title={t('map.chooser', {count: records.length})}
      projects={records}
      renderProject={record => <RecordRow record={record} />}
    />
  );
}
