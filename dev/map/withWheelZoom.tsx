import {
  type ComponentType,
  type ReactNode,
  useImperativeHandle,
  useRef,
  type WheelEvent,
} from 'react';

import {zoomCamera} from '@/map/camera/cameraMoves';
import {toCamera, toWorldCamera} from '@/map/camera/projection';
import type {InteractiveMapViewProps, MapViewHandle, MapViewport, MapViewProps} from '@/map/types';

const WHEEL_DELTA_PER_ZOOM_LEVEL = 200;

/** Adds zooming about the mouse pointer, which stands in for the pinch in a desktop browser. */
export function withWheelZoom(MapView: ComponentType<MapViewProps>): ComponentType<MapViewProps> {
  function WheelZoomMap({ref, onCameraChange, ...mapProps}: InteractiveMapViewProps): ReactNode {
    const mapRef = useRef<MapViewHandle>(null);
    // Wheel events accumulate on the target of the running animation.
    const targetCamera = useRef(mapProps.initialCamera);
    useImperativeHandle(
      ref,
      () => ({
        moveTo: (target, padding) => mapRef.current?.moveTo(target, padding),
        fitBounds: (bounds, padding) => mapRef.current?.fitBounds(bounds, padding),
      }),
      [],
    );

    const handleCameraChange = (viewport: MapViewport): void => {
      targetCamera.current = viewport.camera;
      onCameraChange?.(viewport);
    };

    const handleWheel = ({
      currentTarget,
      clientX,
      clientY,
      deltaY,
    }: WheelEvent<HTMLElement>): void => {
      const size = {width: currentTarget.offsetWidth, height: currentTarget.offsetHeight};
      const {left, top, width} = currentTarget.getBoundingClientRect();
      const frameScale = width / size.width;
      const focalPoint = {x: (clientX - left) / frameScale, y: (clientY - top) / frameScale};
      const scale = 2 ** (-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
      targetCamera.current = toCamera(
        zoomCamera(toWorldCamera(targetCamera.current), scale, focalPoint, size),
      );
      mapRef.current?.moveTo(targetCamera.current);
    };

    return (
      <div style={{display: 'flex', flex: 1, minHeight: 0}} onWheel={handleWheel}>
        <MapView {...mapProps} ref={mapRef} onCameraChange={handleCameraChange} />
      </div>
    );
  }

  return function MapViewWithWheelZoom(props) {
    return props.mode === 'interactive' ? <WheelZoomMap {...props} /> : <MapView {...props} />;
  };
}
