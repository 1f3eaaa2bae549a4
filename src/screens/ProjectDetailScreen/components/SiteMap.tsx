import {type ReactNode, useMemo} from 'react';

import {MiniMap} from '@/components/MiniMap';
import {getCircleBounds} from '@/domain/distance';
import type {Project} from '@/domain/types';
import type {PlottedPrecision, StaticMapViewProps} from '@/map/types';

const MAP_HEIGHT = 180;
const MIN_VIEW_RADIUS_M = 400;
const VIEW_RADIUS_PER_AREA_RADIUS = 1.3;

export function SiteMap({
  project,
  precision,
}: {
  project: Project;
  precision: PlottedPrecision;
}): ReactNode {
  const mapProps = useMemo((): Omit<StaticMapViewProps, 'mode'> => {
    const {
      id,
      type,
      subtype,
      radiusM,
      locations: [site],
    } = project;
    return {
      bounds: getCircleBounds(
        site,
        Math.max(MIN_VIEW_RADIUS_M, (radiusM ?? 0) * VIEW_RADIUS_PER_AREA_RADIUS),
      ),
      markers: [{kind: 'project', id, type, subtype, precision, coordinate: site}],
      circles: radiusM === null ? [] : [{kind: 'area', id, type, center: site, radiusM}],
    };
  }, [project, precision]);

  return <MiniMap height={MAP_HEIGHT} focus={{kind: 'project', project}} {...mapProps} />;
}
