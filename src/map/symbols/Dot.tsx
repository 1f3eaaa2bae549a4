import type {ReactNode} from 'react';
import {Rect, type RectProps} from 'react-native-svg';

import type {Box} from '../geometry';
import {useMapPalette} from '../useMapPalette';
import {SymbolSvg} from './SymbolSvg';

const HALO_WIDTH = 2;
const HOLE_RATIO = 0.58;
const SQUARE_CORNER_RATIO = 0.4;

interface DotProps {
  box: Box;
  color: string;
  isHollow?: boolean;
  isSquare?: boolean;
}

export function Dot({box, color, isHollow, isSquare}: DotProps): ReactNode {
  const {halo} = useMapPalette();
  const radius = box.right - HALO_WIDTH;
  const getShapeProps = (halfWidth: number): RectProps => ({
    x: -halfWidth,
    y: -halfWidth,
    width: 2 * halfWidth,
    height: 2 * halfWidth,
    rx: isSquare ? halfWidth * SQUARE_CORNER_RATIO : halfWidth,
  });
  return (
    <SymbolSvg box={box}>
      <Rect {...getShapeProps(box.right)} fill={halo} />
      <Rect {...getShapeProps(radius)} fill={color} />
      {isHollow && <Rect {...getShapeProps(radius * HOLE_RATIO)} fill={halo} />}
    </SymbolSvg>
  );
}
