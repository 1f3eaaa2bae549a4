import type {PropsWithChildren, ReactNode} from 'react';
import Svg from 'react-native-svg';

import {type Box, getBoxSize} from '../geometry';

interface SymbolSvgProps {
  box: Box;
  /** The coordinates that are scaled to fill `box`. */
  viewBox?: Box;
}

/** An Svg of the symbol's size, with its origin at the symbol's map position. */
export function SymbolSvg({
  box,
  viewBox = box,
  children,
}: PropsWithChildren<SymbolSvgProps>): ReactNode {
  const {width, height} = getBoxSize(viewBox);
  return (
    <Svg {...getBoxSize(box)} viewBox={`${viewBox.left} ${viewBox.top} ${width} ${height}`}>
      {children}
    </Svg>
  );
}
