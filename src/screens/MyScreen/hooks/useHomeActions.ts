import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {readPersistedQuery} from '@/api/persistedQueries';
import {getComplexProjectsQueryKey} from '@/api/queryKeys';
import {homeAtom} from '@/atoms/home';
import type {Home} from '@/domain/userData';
import {useOpenRecord} from '@/hooks/useOpenRecord';
import {useSaveUserData} from '@/hooks/useSaveUserData';
import {useServices} from '@/services/ServicesContext';

interface HomeActions {
  openHome: () => void;
  changeHome: () => void;
  removeHome: () => void;
}

export function useHomeActions(home: Home): HomeActions {
  const {t} = useTranslation();
  const {cacheStorage, isOnline} = useServices();
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const setHome = useSetAtom(homeAtom);
  const saveUserData = useSaveUserData();

  /** A complex that was chosen in Search has no cached detail until it is first opened. */
  function isComplexAvailable(id: string): boolean {
    return (
      isOnline.getValue() ||
      readPersistedQuery(cacheStorage, getComplexProjectsQueryKey(id)) !== undefined
    );
  }

  return {
    openHome: () => {
      const {complexId, label, lat, lng} = home;
      if (complexId !== null && isComplexAvailable(complexId)) {
        openRecord({kind: 'complex', refId: complexId});
      } else {
        navigation.navigate('Nearby', {origin: {label, lat, lng}});
      }
    },
    changeHome: () => navigation.navigate('UnifiedSearch', {purpose: 'home'}),
    removeHome: () =>
      saveUserData(() => setHome(null), {
        message: t('my.home.removed'),
        action: {label: t('my.undo'), onPress: () => saveUserData(() => setHome(home))},
      }),
  };
}
