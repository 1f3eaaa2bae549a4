import {useCallback, useEffect, useState} from 'react';

import type {MapFocus, TabScreenProps} from '@/navigation/routes';

export interface MapSelection {
  /** The record that the user pressed or that another screen asked for. */
  selection: MapFocus | null;
  /** The latest request of another screen. An address keeps its marker until the next one. */
  lastFocus: MapFocus | null;
  setSelection: (selection: MapFocus) => void;
  clearSelection: () => void;
}

export function useMapSelection({route, navigation}: TabScreenProps<'Map'>): MapSelection {
  const focus = route.params?.focus;
  const [previousFocus, setPreviousFocus] = useState<MapFocus>();
  const [lastFocus, setLastFocus] = useState<MapFocus | null>(null);
  const [selection, setSelection] = useState<MapFocus | null>(null);

  if (focus !== previousFocus) {
    setPreviousFocus(focus);
    if (focus) {
      // The copy has a new identity, so a repeated request for one record moves the camera again.
      const request = {...focus};
      setLastFocus(request);
      setSelection(request);
    }
  }

  useEffect(() => {
    if (focus) {
      navigation.setParams({focus: undefined});
    }
  }, [focus, navigation]);

  const clearSelection = useCallback(() => setSelection(null), []);
  return {selection, lastFocus, setSelection, clearSelection};
}
