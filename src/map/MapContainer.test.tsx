import {createMapLine, createPin, createStation, MAP_CAMERA} from '@test/mapFactories';
import {renderElement} from '@test/render';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createRef} from 'react';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {FakeMapView} from '../../dev/map/FakeMapView';
import type {Camera, InteractiveMapViewProps, MapViewHandle} from './types';

const PIN = createPin('a', 100, 100);

async function renderMap(props: Partial<InteractiveMapViewProps> = {}) {
  const handlers = {ref: createRef<MapViewHandle>(), onPress: jest.fn(), onCameraChange: jest.fn()};
  renderElement(
    <FakeMapView mode="interactive" initialCamera={MAP_CAMERA} {...handlers} {...props} />,
  );
  // Gesture Handler registers its gestures in a microtask.
  await act(async () => undefined);
  return handlers;
}

function fireTap(testId: string, x: number, y: number) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map(state => ({state, x, y}));
  fireGestureHandler(getByGestureTestId(testId), events);
}

async function expectSettledCamera(onCameraChange: jest.Mock, {lat, lng, zoom}: Camera) {
  const camera = {lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4), zoom};
  await waitFor(() =>
    expect(onCameraChange).toHaveBeenLastCalledWith(expect.objectContaining({camera})),
  );
}

it('reports the visible bounds once it is laid out', async () => {
  const {onCameraChange} = await renderMap();

  expect(onCameraChange.mock.lastCall[0].bounds).toMatchObject({
    west: expect.closeTo(126.9833, 4),
    east: expect.closeTo(127.0167, 4),
  });
});

it('reports the pin under a tap', async () => {
  const {onPress} = await renderMap({markers: [PIN]});

  fireTap('map-tap', 100, 80);

  await waitFor(() => expect(onPress).toHaveBeenCalledWith({target: 'markers', markers: [PIN]}));
});

it("reports a station's line when a screen reader activates it", async () => {
  const line = createMapLine('a', [0, 300], [390, 300]);
  const {onPress} = await renderMap({markers: [createStation('a', 100, 300)], lines: [line]});

  fireEvent(screen.getByRole('button', {name: '가온역'}), 'accessibilityAction');

  expect(onPress).toHaveBeenCalledWith({target: 'lines', lines: [line]});
});

it('hides a marker outside the viewport from screen readers', async () => {
  await renderMap({markers: [PIN, createPin('outside', -100, 100)]});

  expect(screen.getAllByRole('button')).toHaveLength(1);
});

it('zooms in by one level on a double tap', async () => {
  const {onCameraChange} = await renderMap();

  fireTap('map-double-tap', 195, 320);

  await expectSettledCamera(onCameraChange, {lat: 37.5, lng: 127, zoom: 15});
});

it('keeps the zoom when it moves to a coordinate', async () => {
  const {ref, onCameraChange} = await renderMap();

  act(() => ref.current?.moveTo({lat: 35.1, lng: 129}));

  await expectSettledCamera(onCameraChange, {lat: 35.1, lng: 129, zoom: 14});
});

it('draws an approximate area to scale', async () => {
  await renderMap({
    circles: [{kind: 'area', id: 'a', type: 'infra', center: MAP_CAMERA, radiusM: 500}],
  });

  expect(screen.getByTestId('map-area-a')).toHaveProp('r', expect.closeTo(66, 0));
});

it('draws every dot, beyond the limit of 150 symbols', async () => {
  const markers = Array.from({length: 200}, (_, index) => ({
    ...PIN,
    kind: 'dot' as const,
    id: String(index),
  }));

  await renderMap({markers});

  expect(screen.getAllByTestId(/^map-dot-/)).toHaveLength(200);
});

it('offers no buttons on a static map', () => {
  const bounds = {west: 126.98, south: 37.48, east: 127.02, north: 37.52};

  renderElement(<FakeMapView mode="static" bounds={bounds} markers={[PIN]} />);

  expect(screen.getByLabelText('강변 수변공원')).toHaveProp('role', 'img');
});
