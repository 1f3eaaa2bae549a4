import '@testing-library/react-native/dont-cleanup-after-each';

import {notifyManager, timeoutManager} from '@tanstack/react-query';
import {act, cleanupAsync, configure} from '@testing-library/react-native';
import {configureGlobal} from 'fast-check';
import {setUpTests} from 'react-native-reanimated';

setUpTests();
configure({asyncUtilTimeout: 10_000});
configureGlobal({seed: 20270109});
// The automatic cleanup first yields to the event loop, where a list's timer would update its state.
afterEach(cleanupAsync);

notifyManager.setNotifyFunction(notify => act(notify));

// FlashList updates its state in animation frames.
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = callback => requestFrame(time => act(() => callback(time)));

// The garbage collection timers of a query cache must not keep a Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: timer => clearInterval(timer),
});

// The map's worklets update React state from a microtask.
const mockAct = act;
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  scheduleOnRN: (callback: (...values: unknown[]) => void, ...values: unknown[]) =>
    queueMicrotask(() => mockAct(() => void callback(...values))),
}));

// Jest has no layout, so a real sheet would never open.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  BottomSheetModal: jest.requireActual('./FakeBottomSheetModal').FakeBottomSheetModal,
}));
