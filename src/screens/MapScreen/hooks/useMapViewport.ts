import {useStore} from 'jotai';
import {useState} from 'react';

import {lastCameraAtom} from '@/atoms/map';
import {getCircleBounds} from '@/domain/distance';
import type {Camera, MapViewport} from '@/map/types';

interface MapViewportState {
  initialCamera: Camera;
  /** Until the map reports its first layout, the bounds hold only the camera's center. */
  viewport: MapViewport;
  handleCameraChange: (viewport: MapViewport) => void;
}

export function useMapViewport(): MapViewportState {
  const store = useStore();
  const [initialCamera] = useState(() => store.get(lastCameraAtom));
  const [viewport, setViewport] = useState({
    camera: initialCamera,
    bounds: getCircleBounds(initialCamera, 0),
  });

  function handleCameraChange(nextViewport: MapViewport): void {
    setViewport(nextViewport);
    try {
      store.set(lastCameraAtom, nextViewport.camera);
    } catch {
      // On a full disk the next launch restores an older camera, which needs no message per pan.
    }
  }

  return {initialCamera, viewport, handleCameraChange};
}
