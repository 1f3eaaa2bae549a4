import {QueryClientProvider} from '@tanstack/react-query';
import {createStore, Provider as StoreProvider, useAtomValue} from 'jotai';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {createQueryClient} from '@/api/queryClient';
import {useRefetchTriggers} from '@/api/useRefetchTriggers';
import {userStorageAtom} from '@/atoms/persistedAtom';
import {languageSettingAtom, themeSettingAtom} from '@/atoms/settings';
import {createI18n} from '@/i18n';
import {ServicesContext, useServices} from '@/services/ServicesContext';
import type {Services} from '@/services/types';
import {ThemeProvider} from '@/theme/ThemeProvider';

function SettingsProviders({children}: PropsWithChildren): ReactNode {
  const {deviceLanguage, deviceColorScheme, setSystemUiTheme} = useServices();
  const systemLanguage = useSyncExternalStore(deviceLanguage.subscribe, deviceLanguage.getValue);
  const systemScheme = useSyncExternalStore(
    deviceColorScheme.subscribe,
    deviceColorScheme.getValue,
  );
  const languageSetting = useAtomValue(languageSettingAtom);
  const themeSetting = useAtomValue(themeSettingAtom);

  const language = languageSetting === 'system' ? systemLanguage : languageSetting;
  const i18n = useMemo(() => createI18n(language), [language]);
  useEffect(() => {
    setSystemUiTheme(themeSetting);
  }, [setSystemUiTheme, themeSetting]);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider colorScheme={themeSetting === 'system' ? systemScheme : themeSetting}>
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{services: Services}>): ReactNode {
  const [store] = useState(() => {
    const newStore = createStore();
    newStore.set(userStorageAtom, services.userStorage);
    return newStore;
  });
  const [queryClient] = useState(() => createQueryClient(services.cacheStorage, store));
  useRefetchTriggers(services.isOnline);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <SettingsProviders>{children}</SettingsProviders>
          </QueryClientProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
