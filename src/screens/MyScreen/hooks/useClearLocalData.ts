import {useQueryClient} from '@tanstack/react-query';
import {useStore} from 'jotai';
import {useTranslation} from 'react-i18next';

import {pendingEventsAtom} from '@/atoms/analytics';
import {confirmationAtom} from '@/atoms/confirmation';
import {clearUserStorageAtom} from '@/atoms/persistedAtom';
import {isAnalyticsEnabledAtom} from '@/atoms/settings';
import {userPositionAtom} from '@/atoms/userPosition';
import {useSaveUserData} from '@/hooks/useSaveUserData';
import {useServices} from '@/services/ServicesContext';

/** Returns a function that, after a confirmation, brings the app to the state of a new install. */
export function useClearLocalData(): () => void {
  const {t} = useTranslation();
  const {cacheStorage} = useServices();
  const queryClient = useQueryClient();
  const store = useStore();
  const saveUserData = useSaveUserData();

  function clearLocalData(): void {
    const hasOptedOut = !store.get(isAnalyticsEnabledAtom);
    // resetQueries would refetch the old home's cells under the new InstallId.
    queryClient.clear();
    cacheStorage.clear();
    store.set(pendingEventsAtom, []);
    store.set(userPositionAtom, null);
    store.set(clearUserStorageAtom);
    // Deleting data must not resume a collection that the user has refused.
    if (hasOptedOut) {
      store.set(isAnalyticsEnabledAtom, false);
    }
  }

  return () =>
    store.set(confirmationAtom, {
      title: t('my.clear.title'),
      message: t('my.clear.message'),
      confirmLabel: t('my.clear.confirm'),
      isDestructive: true,
      onConfirm: () => saveUserData(clearLocalData, {message: t('my.clear.done')}),
    });
}
