import {clsx} from 'clsx';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import type {StepProgress} from '@/domain/procedure';
import type {LifecycleStatus} from '@/domain/types';

import {findStepExplanation, formatStepPeriod, formatStepStatus} from '../formatStep';
import {type StepPosition, StepRail} from './StepRail';

interface ProcedureStepRowProps extends StepPosition {
  step: StepProgress;
  lifecycleStatus: LifecycleStatus;
}

/** A press shows or hides the explanation of the step's legal term. */
export function ProcedureStepRow({
  step,
  lifecycleStatus,
  ...position
}: ProcedureStepRowProps): ReactNode {
  const {t} = useTranslation();
  const isCurrent = step.status === 'current';
  const [isExpanded, setIsExpanded] = useState(isCurrent);
  const period = formatStepPeriod(t, step);
  const explanation = findStepExplanation(t, step.name);
  return (
    <Pressable
      role="button"
      testID="procedure-step"
      aria-expanded={isExpanded}
      disabled={explanation === undefined}
      onPress={() => setIsExpanded(!isExpanded)}
      className={clsx(
        'mx-2.5 min-h-touch flex-row gap-3 rounded-card px-2.5 active:opacity-70',
        isCurrent && 'bg-housing-tint',
      )}>
      <StepRail status={step.status} {...position} />
      <View className="flex-1 gap-0.5 py-2.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText
            weight="semibold"
            color={step.status === 'future' ? 'secondary' : 'foreground'}
            className="shrink">
            {step.name}
          </AppText>
          <AppText
            variant="caption"
            weight={isCurrent ? 'semibold' : 'regular'}
            color={isCurrent ? 'housing' : 'secondary'}>
            {formatStepStatus(t, step, lifecycleStatus)}
          </AppText>
        </View>
        {period !== null && (
          <AppText variant="caption" color="secondary">
            {period}
          </AppText>
        )}
        {isExpanded && explanation !== undefined && (
          <AppText variant="caption">{explanation}</AppText>
        )}
      </View>
    </Pressable>
  );
}
