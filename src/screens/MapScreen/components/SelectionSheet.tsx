import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {type ReactNode, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import {Sheet} from '@/components/Sheet';
import {SheetDialog} from '@/components/SheetDialog';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import type {MapFocus} from '@/navigation/routes';

import {AddressSummary} from './AddressSummary';
import {ProjectSummary} from './ProjectSummary';

type SheetSubject = Extract<MapFocus, {kind: 'project' | 'address'}>;

interface SelectionSheetProps {
  selection: MapFocus | null;
  onClose: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function hasSheet(selection: MapFocus | null): selection is SheetSubject {
  return selection?.kind === 'project' || selection?.kind === 'address';
}

/** Summarizes the selected project or address, and leaves the map above it usable. */
export function SelectionSheet({selection, onClose, onLayout}: SelectionSheetProps): ReactNode {
  const paddingBottom = useBottomPadding();
  // The subject outlives the selection, so the content stays while the sheet slides out.
  const [subject, setSubject] = useState<SheetSubject>();
  if (hasSheet(selection) && selection !== subject) {
    setSubject(selection);
  }

  return (
    <Sheet isModal={false} isOpen={hasSheet(selection)} onClose={onClose}>
      <BottomSheetScrollView>
        <SheetDialog
          aria-live="polite"
          onClose={onClose}
          onLayout={onLayout}
          style={{paddingBottom}}>
          {subject?.kind === 'project' && (
            <ProjectSummary project={subject.project} onClose={onClose} />
          )}
          {subject?.kind === 'address' && (
            <AddressSummary
              address={subject.address}
              isApproximate={subject.isApproximate}
              onClose={onClose}
            />
          )}
        </SheetDialog>
      </BottomSheetScrollView>
    </Sheet>
  );
}
