import {useQueryClient} from '@tanstack/react-query';
import {useAtom, useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {getProjectQueryOptions} from '@/api/projects';
import {trackEventAtom} from '@/atoms/analytics';
import {favoritesAtom} from '@/atoms/favorites';
import {toastAtom} from '@/atoms/toast';
import {getFavoriteId, MAX_FAVORITE_COUNT, type RecordReference} from '@/domain/userData';
import {useServices} from '@/services/ServicesContext';

import {useSaveUserData} from './useSaveUserData';
import {useToday} from './useToday';

export function useFavorite(record: RecordReference): {
  isFavorite: boolean;
  toggleFavorite: () => void;
} {
  const {t} = useTranslation();
  const {api} = useServices();
  const queryClient = useQueryClient();
  const [favorites, setFavorites] = useAtom(favoritesAtom);
  const showToast = useSetAtom(toastAtom);
  const trackEvent = useSetAtom(trackEventAtom);
  const saveUserData = useSaveUserData();
  const today = useToday();

  const id = getFavoriteId(record);
  const isFavorite = favorites.some(favorite => favorite.id === id);

  function addFavorite(): void {
    if (favorites.length >= MAX_FAVORITE_COUNT) {
      showToast({message: t('common.favorite.limitReached', {count: MAX_FAVORITE_COUNT})});
      return;
    }
    saveUserData(() => setFavorites([{...record, id, addedAt: today}, ...favorites]), {
      message: t('common.favorite.added'),
    });
    trackEvent({name: 'favorite_added'});
    // A project can be added from the map, before its detail is cached for offline use.
    if (record.kind === 'project') {
      void queryClient.prefetchQuery(getProjectQueryOptions(api, record.refId));
    }
  }

  function removeFavorite(): void {
    saveUserData(() => setFavorites(favorites.filter(favorite => favorite.id !== id)), {
      message: t('common.favorite.removed'),
    });
  }

  return {isFavorite, toggleFavorite: isFavorite ? removeFavorite : addFavorite};
}
