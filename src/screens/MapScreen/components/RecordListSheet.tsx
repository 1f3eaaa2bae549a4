import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {LoadingPlaceholder} from '@/components/LoadingPlaceholder';
import {ProjectListSheet} from '@/components/ProjectListSheet';
import type {SheetVisibilityProps} from '@/components/Sheet';
import {SkeletonRows} from '@/components/SkeletonRows';
import {StateMessage} from '@/components/StateMessage';
import type {Line, Project} from '@/domain/types';
import {formatNumber} from '@/i18n/formatNumbers';

import type {MapMessage} from '../hooks/useMapMessage';
import {RecordRow} from './RecordRow';

interface RecordListSheetProps extends SheetVisibilityProps {
  records: (Line | Project)[] | undefined;
  message: MapMessage | null;
  /** Set while the map is zoomed out too far to list its projects. */
  onZoomIn?: () => void;
}

function ListMessage({message}: {message: MapMessage}): ReactNode {
  if (message === 'loading') {
    return (
      <LoadingPlaceholder>
        <SkeletonRows rowCount={5} />
      </LoadingPlaceholder>
    );
  }
  return (
    <StateMessage isInline icon={message.icon} title={message.text}>
      {message.action && <Button {...message.action} />}
    </StateMessage>
  );
}

/** The projects in view, which is also how a screen reader reaches them. */
export function RecordListSheet({
  records = [],
  message,
  onZoomIn,
  ...visibilityProps
}: RecordListSheetProps): ReactNode {
  const {t} = useTranslation();
  const hasRecords = records.length > 0;
  const listMessage = onZoomIn
    ? {
        icon: ZoomIn,
        text: t('map.list.tooFar'),
        action: {label: t('map.list.zoomIn'), onPress: onZoomIn},
      }
    : message;
  return (
    <ProjectListSheet
      {...visibilityProps}
      title={
        hasRecords
          ? t('map.list.titleWithCount', {total: formatNumber(records.length)})
          : t('map.list.title')
      }
      description={hasRecords ? t('map.list.order') : undefined}
      projects={records}
      renderProject={record => <RecordRow record={record} />}
      emptyState={listMessage && <ListMessage message={listMessage} />}
    />
  );
}
