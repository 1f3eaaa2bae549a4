import type {ReactNode} from 'react';

import {AppProviders} from '@/AppProviders';
import {NavigationRoot} from '@/navigation/NavigationRoot';
import type {Services} from '@/services/types';

/** The entry point provides the safe-area insets and `services`. */
export function App({services}: {services: Services}): ReactNode {
  return (
    <AppProviders services={services}>
      <NavigationRoot />
    </AppProviders>
  );
}
