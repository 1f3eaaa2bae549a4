import type {Coordinate} from '@/domain/types';
import type {Language} from '@/i18n';
import type {ColorScheme} from '@/theme/ThemeProvider';

/** The simulated phone. The preview's controls and the end-to-end tests change it. */
export interface DeviceState {
  position: Coordinate;
  /** `undecided` grants the permission when it is requested, and `denied` refuses it. */
  permission: 'undecided' | 'granted' | 'denied' | 'blocked';
  positionFix: 'precise' | 'approximate' | 'disabled' | 'timeout';
  isOnline: boolean;
  server: 'normal' | 'slow' | 'error' | 'unresponsive';
  language: Language;
  colorScheme: ColorScheme;
  fontScale: number;
}

export const DEVICE_STATE_KEY = 'device';

export const DEFAULT_DEVICE_STATE: DeviceState = {
  position: {lat: 37.507, lng: 127.094},
  permission: 'undecided',
  positionFix: 'precise',
  isOnline: true,
  server: 'normal',
  language: 'ko',
  colorScheme: 'light',
  fontScale: 1,
};
