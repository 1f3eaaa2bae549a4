import {useQueryClient} from '@tanstack/react-query';
import {useAtom, useSetAtom, useStore} from 'jotai';
import {useTranslation} from 'react-i18next';

import {getProjectQueryOptions} from '@/api/projects';
import {waitUntilOnline} from '@/api/waitUntilOnline';
import {trackEventAtom} from '@/atoms/analytics';
import {favoriteIdsAtom, favoritesAtom} from '@/atoms/favorites';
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
  const store = useStore();
  const queryClient = useQueryClient();
  const [favorites, setFavorites] = useAtom(favoritesAtom);
  const showToast = useSetAtom(toastAtom);
  const trackEvent = useSetAtom(trackEventAtom);
  const saveUserData = useSaveUserData();
  const today = useToday();

  const id = getFavoriteId(record);
  const isFavorite = favorites.some(favorite => favorite.id === id);

  /** A project can be added from the map, even offline, before its detail is cached. */
  async function cacheProjectDetail(): Promise<void> {
    await waitUntilOnline();
    if (store.get(favoriteIdsAtom).has(id)) {
      await queryClient.prefetchQuery(getProjectQueryOptions(api, record.refId));
    }
  }

  function addFavorite(): void {
    if (favorites.length >= MAX_FAVORITE_COUNT) {
      showToast({message: t('common.favorite.limitReached', {count: MAX_FAVORITE_COUNT})});
      return;
    }
    saveUserData(() => setFavorites([{...record, id, addedAt: today}, ...favorites]), {
      message: t('common.favorite.added'),
    });
    trackEvent({name: 'favorite_added'});
    if (record.kind === 'project') {
      void cacheProjectDetail();
    }
  }

  function removeFavorite(): void {
    saveUserData(() => setFavorites(favorites.filter(favorite => favorite.id !== id)), {
      message: t('common.favorite.removed'),
    });
  }

  return {isFavorite, toggleFavorite: isFavorite ? removeFavorite : addFavorite};
}
