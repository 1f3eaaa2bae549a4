import BatteryFull from 'lucide-react-native/icons/battery-full';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import {type ReactNode, useSyncExternalStore} from 'react';
import {SafeAreaInsetsContext, SafeAreaProvider} from 'react-native-safe-area-context';

import {App} from '@/App';
import {TEXT_VARIANTS} from '@/theme/typography';

import {createPreviewServices} from '../standIns';
import {observeDevice} from '../standIns/device';

const INSETS = {top: 47, right: 0, bottom: 24, left: 0};

const services = createPreviewServices();
const deviceFontScale = observeDevice(state => state.fontScale);

/** A browser has no system font scale, so the preview overrides the text size classes. */
function createFontScaleCss(fontScale: number): string {
  return Object.entries(TEXT_VARIANTS)
    .map(
      ([name, {fontSize, lineHeight}]) =>
        `#root .text-${name} {font-size: ${fontSize * fontScale}px; line-height: ${lineHeight * fontScale}px}`,
    )
    .join('\n');
}

export function SimulatedPhone(): ReactNode {
  const fontScale = useSyncExternalStore(deviceFontScale.subscribe, deviceFontScale.getValue);
  return (
    <SafeAreaProvider>
      <style>{createFontScaleCss(fontScale)}</style>
      <SafeAreaInsetsContext value={INSETS}>
        <App services={services} />
      </SafeAreaInsetsContext>
      <div aria-hidden className="status-bar">
        <time>9:41</time>
        <Signal size={17} />
        <Wifi size={17} />
        <BatteryFull size={24} strokeWidth={1.6} />
      </div>
      <div className="home-indicator" />
    </SafeAreaProvider>
  );
}
