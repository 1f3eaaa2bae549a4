import type {ReactNode} from 'react';
import {Circle, Path} from 'react-native-svg';

import type {Box} from '../geometry';
import type {ClusterMarker} from '../types';
import {useMapPalette} from '../useMapPalette';
import {createRingSegments, type RingSegment} from './ringSegments';
import {countClusterProjects} from './symbolMetrics';
import {SymbolSvg} from './SymbolSvg';
import {SymbolText} from './SymbolText';

const SHADOW_WIDTH = 2;
const RING_INSET = 3.6;
const RING_WIDTH = 4;

/** Two half arcs, because one SVG arc cannot describe a full circle. */
function formatArcPath({startTurn, endTurn}: RingSegment, radius: number): string {
  const formatPoint = (turn: number): string =>
    `${(radius * Math.sin(turn * 2 * Math.PI)).toFixed(3)} ${(-radius * Math.cos(turn * 2 * Math.PI)).toFixed(3)}`;
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${formatPoint(startTurn)}${arc} ${formatPoint((startTurn + endTurn) / 2)}${arc} ${formatPoint(endTurn)}`;
}

export function ClusterRing({marker, box}: {marker: ClusterMarker; box: Box}): ReactNode {
  const palette = useMapPalette();
  const radius = box.right - SHADOW_WIDTH;
  return (
    <SymbolSvg box={box}>
      <Circle cy={1} r={radius + 1} fill={palette.shadow} fillOpacity={0.12} />
      <Circle r={radius} fill={palette.halo} />
      {createRingSegments(marker.counts).map(segment => (
        <Path
          key={segment.type}
          d={formatArcPath(segment, radius - RING_INSET)}
          fill="none"
          stroke={palette[segment.type]}
          strokeWidth={RING_WIDTH}
        />
      ))}
      <SymbolText
        text={String(countClusterProjects(marker))}
        textStyle="count"
        color={palette.foreground}
      />
    </SymbolSvg>
  );
}
