import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line} from 'react-native-svg';

import {getBoxSize} from '@/map/geometry';
import {MarkerGraphic} from '@/map/symbols/MarkerGraphic';
import {getMarkerBox} from '@/map/symbols/symbolMetrics';
import type {MapMarker} from '@/map/types';
import {useTheme} from '@/theme/ThemeProvider';

export const LEGEND_SYMBOL_NAMES = [
  'exact',
  'approximate',
  'cluster',
  'solidLine',
  'dashedLine',
  'node',
  'complex',
] as const;

type LegendSymbolName = (typeof LEGEND_SYMBOL_NAMES)[number];

const SIZE = {width: 68, height: 54};
const CENTER = {x: SIZE.width / 2, y: SIZE.height / 2};
const BASE = {id: 'legend', coordinate: {lat: 0, lng: 0}};
const PIN = {...BASE, kind: 'project', type: 'infra', subtype: 'school'} as const;
const NODE = {...BASE, kind: 'station', lineId: 'legend', precision: 'exact'} as const;

function listMarkers(name: LegendSymbolName, complexLabel: string): MapMarker[] {
  const markersByName: Partial<Record<LegendSymbolName, MapMarker[]>> = {
    exact: [{...PIN, precision: 'exact'}],
    approximate: [{...PIN, precision: 'approximate'}],
    cluster: [{...BASE, kind: 'cluster', counts: {transport: 1, jobs: 1, infra: 2, housing: 3}}],
    node: [NODE, {...NODE, precision: 'approximate'}, {...NODE, kind: 'interchange'}],
    complex: [{...BASE, kind: 'complex', label: complexLabel}],
  };
  return markersByName[name] ?? [];
}

/** Draws a sample of one map symbol with the map's own marker graphics. */
export function LegendSymbol({name}: {name: LegendSymbolName}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View aria-hidden className="flex-row items-center justify-center" style={SIZE}>
      <Svg {...SIZE} style={StyleSheet.absoluteFill}>
        {name === 'approximate' && (
          <Circle
            cx={CENTER.x}
            cy={CENTER.y}
            r={CENTER.y - 1}
            fill={colors.infra}
            fillOpacity={0.13}
            stroke={colors.infra}
            strokeOpacity={0.65}
            strokeDasharray="4 3"
          />
        )}
        {(name === 'solidLine' || name === 'dashedLine') && (
          <Line
            x1={10}
            y1={CENTER.y}
            x2={SIZE.width - 10}
            y2={CENTER.y}
            stroke={colors.transport}
            strokeWidth={4}
            strokeLinecap="round"
            strokeDasharray={name === 'dashedLine' ? '6 8' : undefined}
          />
        )}
      </Svg>
      {listMarkers(name, t('map.legend.complex.sample')).map((marker, index) => (
        <View key={index} style={getBoxSize(getMarkerBox(marker))}>
          <MarkerGraphic marker={marker} />
        </View>
      ))}
    </View>
  );
}
