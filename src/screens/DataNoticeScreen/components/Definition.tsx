import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';

export function Definition({term, text}: {term: string; text: string}): ReactNode {
  return (
    <View accessible className="flex-row gap-2">
      <AppText variant="label" weight="regular" color="secondary" className="w-1/3">
        {term}
      </AppText>
      <AppText variant="label" weight="medium" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
