import type {ReactNode} from 'react';

import {useRegionsQuery} from '@/api/regions';

import {QueryContent} from '../QueryContent';
import {PickerColumns} from './PickerColumns';
import {PickerSkeleton} from './PickerSkeleton';
import {RegionShortcuts} from './RegionShortcuts';
import type {RegionChoiceProps} from './types';

/** Shortcuts above a province column and that province's districts. It fills its parent. */
export function RegionPicker(choiceProps: RegionChoiceProps): ReactNode {
  return (
    <QueryContent query={useRegionsQuery()} skeleton={<PickerSkeleton />}>
      {regions => (
        <>
          <RegionShortcuts regions={regions} {...choiceProps} />
          <PickerColumns regions={regions} {...choiceProps} />
        </>
      )}
    </QueryContent>
  );
}
