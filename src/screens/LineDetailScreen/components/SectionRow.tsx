import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Badge} from '@/components/Badge';
import {StageIndicator} from '@/components/StageIndicator';
import type {LineSection} from '@/domain/types';

export function SectionRow({section: {name, from, to, stage}}: {section: LineSection}): ReactNode {
  const isNamedAfterEnds = name.includes(from) && name.includes(to);
  return (
    <View accessible testID="line-section" className="flex-row items-start gap-2 px-gutter py-2.5">
      {!isNamedAfterEnds && (
        <View className="max-w-[40%]">
          <Badge label={name} />
        </View>
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AppText weight="semibold" className="shrink">{`${from} ~ ${to}`}</AppText>
        <StageIndicator stage={stage} type="transport" />
      </View>
    </View>
  );
}
