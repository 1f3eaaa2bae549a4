import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import type {LineNode, Precision} from '@/domain/types';

const DOT_CLASSES: Record<Precision, string> = {
  exact: 'bg-transport',
  approximate: 'border-[3px] border-transport',
  unknown: 'border-2 border-dashed border-secondary',
};

interface NodeRowProps {
  node: LineNode;
  isFirst: boolean;
  isLast: boolean;
}

export function NodeRow({node: {name, precision}, isFirst, isLast}: NodeRowProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View accessible testID="line-node" className="flex-row items-center gap-3 px-gutter">
      <View className="items-center gap-0.5 self-stretch">
        <View className={clsx('w-[3px] flex-1', !isFirst && 'bg-transport')} />
        <View className={clsx('size-[17px] rounded-full', DOT_CLASSES[precision])} />
        <View className={clsx('w-[3px] flex-1', !isLast && 'bg-transport')} />
      </View>
      <AppText weight="semibold" className="flex-1 py-2.5">
        {name}
      </AppText>
      <AppText variant="caption" color="secondary">
        {t(`project.precision.${precision}`)}
      </AppText>
    </View>
  );
}
