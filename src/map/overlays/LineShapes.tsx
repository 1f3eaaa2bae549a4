import type {ReactNode} from 'react';
import {G, Path} from 'react-native-svg';

import {isStaticLayout, type MapLayout} from '../camera/mapLayout';
import {getZoom} from '../camera/projection';
import {interpolateWidth, type WidthStops} from '../tiles/tileStyle';
import {useMapPalette} from '../useMapPalette';
import type {Polyline} from './projectLines';

// prettier-ignore
const LINE_WIDTHS: WidthStops = [[7, 1.8], [10, 2.8], [13, 4.2]];
const STATIC_LINE_WIDTH = 3.6;
const CASING_RATIO = 1.8;
// In line widths. The round caps add one width to each dash.
const DASH_RATIO = 1.3;
const DASH_PERIOD_RATIO = 3.4;

function formatPath({points}: Polyline): string {
  return `M${points.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function LineShapes({
  polylines,
  layout,
}: {
  polylines: readonly Polyline[];
  layout: MapLayout;
}): ReactNode {
  const {halo, transport} = useMapPalette();
  const width = isStaticLayout(layout)
    ? STATIC_LINE_WIDTH
    : interpolateWidth(LINE_WIDTHS, getZoom(layout.camera.resolution));
  const dashLength = width * DASH_RATIO;
  const dashPeriod = width * DASH_PERIOD_RATIO;
  const paths = polylines.map(formatPath);
  if (paths.length === 0) {
    return null;
  }

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={paths.join('')} stroke={halo} strokeWidth={width * CASING_RATIO} />
      {polylines.map(({line, isDashed, startDistance}, index) => (
        <Path
          key={`${line.id}-${isDashed}-${index}`}
          d={paths[index]}
          stroke={transport}
          strokeWidth={width}
          strokeDasharray={isDashed ? [dashLength, dashPeriod - dashLength] : undefined}
          strokeDashoffset={startDistance % dashPeriod}
        />
      ))}
    </G>
  );
}
