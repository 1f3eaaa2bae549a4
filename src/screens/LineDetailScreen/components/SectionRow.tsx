import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Badge} from '@/components/Badge';
import {StageIndicator} from '@/components/StageIndicator';
import type {LineSection} from '@/domain/types';

export function SectionRow({section: {name, from, to, stage}}: {section: LineSection}): ReactNode {
  const isNamedAfterEnds = name.includes(from) && name.includes(to);
  return (
    <View
      accessible
      testID="line-section"
      className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-gutter py-2.5">
      <View className="shrink flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {!isNamedAfterEnds && <Badge label={name} />}
        <AppText weight="semibold" className="shrink">{`${from} ~ ${to}`}</AppText>
      </View>
      <StageIndicator stage={stage} type="transport" />
    </View>
  );
}
