import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';

import {StepNode} from '@/components/StepNode';
import type {Stage} from '@/domain/types';

export interface StepPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** The step's node, with the connectors to the steps above and below. */
export function StepRail({
  status,
  isFirst,
  isLast,
}: StepPosition & {status: Stage['status']}): ReactNode {
  return (
    <View className="items-center">
      <View
        className={clsx(
          'h-[11px] w-0.5',
          !isFirst && (status === 'future' ? 'bg-border' : 'bg-housing'),
        )}
      />
      <Svg width={20} height={20} viewBox="-11 -11 22 22">
        <StepNode status={status} type="housing" x={0} y={0} />
      </Svg>
      <View
        className={clsx(
          'w-0.5 flex-1',
          !isLast && (status === 'done' ? 'bg-housing' : 'bg-border'),
        )}
      />
    </View>
  );
}
