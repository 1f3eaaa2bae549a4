import {notifyManager, timeoutManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';
import {configureGlobal} from 'fast-check';
import {setUpTests} from 'react-native-reanimated';

setUpTests();
configure({asyncUtilTimeout: 10_000});
configureGlobal({seed: 20270109});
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

// Jest has no layout, so a real sheet would never open.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  BottomSheetModal: jest.requireActual('./FakeBottomSheetModal').FakeBottomSheetModal,
}));
