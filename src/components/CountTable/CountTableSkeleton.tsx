import type {ReactNode} from 'react';
import {View} from 'react-native';

import {GRADES, STAGE_NAMES} from '@/domain/classification';

export function CountTableSkeleton(): ReactNode {
  return (
    <View className="gap-1">
      {GRADES.map(grade => (
        <View key={grade} className="flex-row gap-1">
          {STAGE_NAMES.map(stage => (
            <View key={stage} className="h-touch flex-1 rounded-lg bg-fill" />
          ))}
        </View>
      ))}
    </View>
  );
}
