import {useState} from 'react';

import type {MapFocus} from '@/navigation/routes';

type SheetName = 'chooser' | 'legend' | 'list' | 'unknownLocation';

export interface MapSheets {
  openSheetName: SheetName | undefined;
  openSheet: (name: SheetName) => void;
  closeSheet: () => void;
}

/** A sheet returns after a detail screen, unless that screen asked the map for a new `lastFocus`. */
export function useMapSheets(lastFocus: MapFocus | null): MapSheets {
  const [sheet, setSheet] = useState<{name: SheetName; lastFocus: MapFocus | null}>();
  return {
    openSheetName: sheet?.lastFocus === lastFocus ? sheet.name : undefined,
    openSheet: name => setSheet({name, lastFocus}),
    closeSheet: () => setSheet(undefined),
  };
}
