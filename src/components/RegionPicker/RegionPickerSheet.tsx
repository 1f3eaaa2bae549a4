import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Sheet, type SheetVisibilityProps} from '../Sheet';
import {SheetDialog} from '../SheetDialog';
import {SheetHeader} from '../SheetHeader';
import {RegionPicker} from '.';
import type {RegionChoiceProps} from './types';

interface RegionPickerSheetProps extends SheetVisibilityProps, RegionChoiceProps {
  title: string;
}

/** Closes when a region is selected. */
export function RegionPickerSheet({
  title,
  isOpen,
  onClose,
  onSelect,
  ...choiceProps
}: RegionPickerSheetProps): ReactNode {
  const {bottom} = useSafeAreaInsets();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} height="86%" isContentDraggable={false}>
      <SheetDialog onClose={onClose} className="flex-1" style={{paddingBottom: bottom}}>
        <SheetHeader title={title} onClose={onClose} />
        <RegionPicker
          {...choiceProps}
          onSelect={region => {
            onClose();
            onSelect(region);
          }}
        />
      </SheetDialog>
    </Sheet>
  );
}
