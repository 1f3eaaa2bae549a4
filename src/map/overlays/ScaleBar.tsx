import type {ReactNode} from 'react';
import {View} from 'react-native';

import {formatRadius} from '@/i18n/formatNumbers';

import {convertMetersToWorldUnits, unprojectPoint, type WorldCamera} from '../camera/projection';
import {CornerNote} from './CornerNote';
import {selectScaleDistance} from './scaleDistance';

const MAX_WIDTH = 56;

export function ScaleBar({camera}: {camera: WorldCamera}): ReactNode {
  const unitsPerMeter = convertMetersToWorldUnits(1, unprojectPoint(camera).lat);
  const {resolution} = camera;
  const distanceM = selectScaleDistance((MAX_WIDTH * resolution) / unitsPerMeter);
  const width = (distanceM * unitsPerMeter) / resolution;
  return (
    <CornerNote corner="right" text={formatRadius(distanceM)}>
      <View className="h-1 border border-t-0 border-secondary" style={{width}} />
    </CornerNote>
  );
}
