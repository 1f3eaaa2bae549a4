import {createUserStorage} from '@test/memoryStorage';
import {observeConstant, renderScreen} from '@test/render';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {useSetAtom} from 'jotai';

import {trackEventAtom} from '@/atoms/analytics';
import {isAnalyticsEnabledAtom} from '@/atoms/settings';
import {TextButton} from '@/components/TextButton';

import {UPLOAD_INTERVAL_MS, useEventUpload} from './useEventUpload';

function EventControls() {
  const trackEvent = useSetAtom(trackEventAtom);
  const setIsEnabled = useSetAtom(isAnalyticsEnabledAtom);
  useEventUpload();
  return (
    <>
      <TextButton label="Track" onPress={() => trackEvent({name: 'filter_changed'})} />
      <TextButton label="Disable" onPress={() => setIsEnabled(false)} />
    </>
  );
}

function trackEvents(eventCount: number) {
  for (let index = 0; index < eventCount; index++) {
    fireEvent.press(screen.getByText('Track'));
  }
}

async function advanceToNextUpload() {
  await act(() => jest.advanceTimersByTimeAsync(UPLOAD_INTERVAL_MS));
}

beforeEach(() => jest.useFakeTimers({doNotFake: ['queueMicrotask', 'nextTick']}));
afterEach(() => jest.useRealTimers());

it('sends the events of one interval in one batch', async () => {
  const {server} = renderScreen(EventControls);
  trackEvents(2);

  await advanceToNextUpload();
  await advanceToNextUpload();

  expect(await Promise.all(server.requests.map(request => request.json()))).toEqual([
    {events: [{name: 'filter_changed'}, {name: 'filter_changed'}]},
  ]);
});

it('sends at most the 50 events that the server accepts', async () => {
  const {server} = renderScreen(EventControls);
  trackEvents(51);

  await advanceToNextUpload();

  expect((await server.requests[0].json()).events).toHaveLength(50);
});

it('sends nothing while analytics is off', async () => {
  const {server} = renderScreen(EventControls, {
    userStorage: createUserStorage({isAnalyticsEnabled: false}),
  });
  trackEvents(1);

  await advanceToNextUpload();

  expect(server.requests).toEqual([]);
});

it('drops the pending events when analytics is switched off', async () => {
  const {server} = renderScreen(EventControls);
  trackEvents(1);

  fireEvent.press(screen.getByText('Disable'));
  await advanceToNextUpload();

  expect(server.requests).toEqual([]);
});

it('holds the events until the phone is online', async () => {
  const isOnline = observeConstant(false);
  const {server} = renderScreen(EventControls, {isOnline});
  trackEvents(1);
  await advanceToNextUpload();
  trackEvents(1);

  isOnline.getValue = () => true;
  await advanceToNextUpload();

  expect((await server.requests[0].json()).events).toHaveLength(2);
});

it.each(['error', 'unreachable', 'unresponsive'] as const)(
  'drops the batch and leaves the screen unchanged when the server state is %s',
  async state => {
    const {server} = renderScreen(EventControls);
    server.state = state;
    trackEvents(1);

    await advanceToNextUpload();
    await advanceToNextUpload();

    expect(server.requests).toHaveLength(1);
    expect(screen.root).toHaveTextContent('TrackDisable');
  },
);
