import type {ComponentType} from 'react';

import type {ApiClient} from '@/api/client';
import type {Coordinate} from '@/domain/types';
import type {Language} from '@/i18n';
import type {TileSource} from '@/map/tiles/types';
import type {MapViewProps} from '@/map/types';
import type {ColorScheme} from '@/theme/ThemeProvider';

export interface KeyValueStorage {
  getItem(key: string): string | undefined;
  /** Throws when the value cannot be written. */
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  getKeys(): string[];
  clear(): void;
}

/** A device value in the form that `useSyncExternalStore` takes. */
export interface ObservableValue<Value> {
  getValue: () => Value;
  subscribe: (onChange: () => void) => () => void;
}

/**
 * A `denied` permission can be requested; a `blocked` one changes only in the system settings.
 * `disabled` means that location services are off for the whole phone.
 */
export type LocationPermission = 'granted' | 'denied' | 'blocked' | 'disabled';

export type SettingsPage = 'app' | 'locationServices';

export type PositionResult =
  | {status: 'found'; coordinate: Coordinate; isApproximate: boolean}
  | {status: 'disabled' | 'timeout'};

export interface LocationService {
  checkPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  getCurrentPosition(): Promise<PositionResult>;
  openSettings(page: SettingsPage): Promise<void>;
}

export interface WebPageViewProps {
  url: string;
  /** Called before the page follows a link or a redirect. Returns whether it may. */
  onLinkRequest: (url: string) => boolean;
  /** Called when the response to an accepted link is a file instead of a page. */
  onDownload: (url: string) => void;
  onUrlChange: (url: string) => void;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
  onError: () => void;
}

/** Everything that differs between the phone, the preview and the tests. */
export interface Services {
  api: ApiClient;
  openChangeSocket: () => WebSocket;
  /** Home, favorites, settings and InstallId. */
  userStorage: KeyValueStorage;
  /** Responses, which can be evicted or discarded. */
  cacheStorage: KeyValueStorage;
  location: LocationService;
  isOnline: ObservableValue<boolean>;
  deviceLanguage: ObservableValue<Language>;
  deviceColorScheme: ObservableValue<ColorScheme>;
  /** Themes what the system draws in the app: the navigation bar, scroll bars and the cursor. */
  setSystemUiTheme: (theme: ColorScheme | 'system') => void;
  /** Returns the current time in milliseconds since the epoch. */
  getTimestamp: () => number;
  shareText: (text: string) => Promise<void>;
  openExternalUrl: (url: string) => Promise<void>;
  tileSource: TileSource;
  MapView: ComponentType<MapViewProps>;
  WebPageView: ComponentType<WebPageViewProps>;
}
