import type {ReactNode} from 'react';
import {Circle, Path} from 'react-native-svg';

import type {ProjectType, Stage} from '@/domain/types';
import {useTheme} from '@/theme/ThemeProvider';

export const STEP_NODE_SIZE = 32;

interface StepNodeProps {
  status: Stage['status'];
  type: ProjectType;
  x: number;
  y: number;
}

/** One node of a timeline, centered on `x` and `y` of the parent Svg. */
export function StepNode({status, type, x, y}: StepNodeProps): ReactNode {
  const {colors} = useTheme();
  if (status === 'future') {
    return (
      <Circle cx={x} cy={y} r={10} fill={colors.surface} stroke={colors.outline} strokeWidth={2} />
    );
  }
  if (status === 'current') {
    return (
      <>
        <Circle cx={x} cy={y} r={STEP_NODE_SIZE / 2} fill={colors[`${type}-tint`]} />
        <Circle cx={x} cy={y} r={8} fill={colors.surface} stroke={colors[type]} strokeWidth={6} />
      </>
    );
  }
  return (
    <>
      <Circle cx={x} cy={y} r={11} fill={colors[type]} />
      <Path
        d={`M${x - 4.5} ${y}l3 3.2l6 -6.4`}
        fill="none"
        stroke={colors.surface}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
