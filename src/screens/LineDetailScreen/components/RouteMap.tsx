import {type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {MiniMap} from '@/components/MiniMap';
import {Note} from '@/components/Note';
import {getLineBounds} from '@/domain/lineBounds';
import type {Line} from '@/domain/types';
import {createLineNodeMarkers, createMapLine} from '@/map/lineOverlays';

const MAP_HEIGHT = 220;
// Leaves room for the labels of the outermost stations.
const MAP_PADDING = {top: 22, right: 44, bottom: 38, left: 44};

export function RouteMap({line}: {line: Line}): ReactNode {
  const {t} = useTranslation();
  const mapProps = useMemo(
    () => ({
      bounds: getLineBounds(line),
      lines: [createMapLine(line)],
      markers: createLineNodeMarkers(line),
    }),
    [line],
  );
  return (
    <>
      <MiniMap
        height={MAP_HEIGHT}
        padding={MAP_PADDING}
        focus={{kind: 'bounds', bounds: mapProps.bounds, lineId: line.id}}
        {...mapProps}
      />
      {line.precision === 'approximate' && <Note text={t('detail.line.approximateRoute')} />}
    </>
  );
}
