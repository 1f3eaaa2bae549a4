import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';

/** The graphic of a switch. The row around it has the role and takes the press. */
export function SwitchTrack({isOn}: {isOn: boolean}): ReactNode {
  return (
    <View
      className={clsx(
        'w-12 rounded-full p-0.5',
        isOn ? 'items-end bg-primary' : 'items-start bg-outline',
      )}>
      <View className="size-6 rounded-full bg-raised" />
    </View>
  );
}
