import {useAtomValue, useStore} from 'jotai';
import {useTranslation} from 'react-i18next';

import {useChangesQuery} from '@/api/changes';
import {favoritesAtom} from '@/atoms/favorites';
import {seenChangeIdsAtom, seenChangeIdSetAtom} from '@/atoms/seenChanges';
import {toastAtom} from '@/atoms/toast';
import {isProjectOrLine, selectFavoriteChanges} from '@/domain/changeFeed';
import {type Favorite, MAX_FAVORITE_COUNT} from '@/domain/userData';
import {useOpenRecord} from '@/hooks/useOpenRecord';
import {useSaveUserData} from '@/hooks/useSaveUserData';

interface FavoriteActions {
  hasUnseenChanges: (favorite: Favorite) => boolean;
  /** Also marks the favorite's changes as seen. */
  openFavorite: (favorite: Favorite) => void;
  /** Offers to undo the deletion in a toast. */
  deleteFavorite: (favorite: Favorite) => void;
}

export function useFavoriteActions(): FavoriteActions {
  const {t} = useTranslation();
  const store = useStore();
  const openRecord = useOpenRecord();
  const saveUserData = useSaveUserData();
  const {data: changes = []} = useChangesQuery();
  const seenChangeIds = useAtomValue(seenChangeIdSetAtom);
  const unseenChanges = changes.filter(({id}) => !seenChangeIds.has(id));
  const unseenProjectIds = new Set(unseenChanges.map(({projectId}) => projectId));

  /** The toast outlives this screen's focus, so the list can have changed since the deletion. */
  function restoreFavorite(favorite: Favorite, index: number): void {
    const favorites = store.get(favoritesAtom).filter(({id}) => id !== favorite.id);
    if (favorites.length >= MAX_FAVORITE_COUNT) {
      store.set(toastAtom, {
        message: t('common.favorite.limitReached', {count: MAX_FAVORITE_COUNT}),
      });
      return;
    }
    favorites.splice(index, 0, favorite);
    saveUserData(() => store.set(favoritesAtom, favorites));
  }

  return {
    hasUnseenChanges: favorite => isProjectOrLine(favorite) && unseenProjectIds.has(favorite.refId),
    openFavorite: favorite => {
      openRecord(favorite);
      const changeIds = selectFavoriteChanges(unseenChanges, favorite).map(({id}) => id);
      if (changeIds.length > 0) {
        saveUserData(() =>
          store.set(seenChangeIdsAtom, [...store.get(seenChangeIdsAtom), ...changeIds]),
        );
      }
    },
    deleteFavorite: favorite => {
      const favorites = store.get(favoritesAtom);
      const index = favorites.findIndex(({id}) => id === favorite.id);
      const remainingFavorites = favorites.filter(({id}) => id !== favorite.id);
      saveUserData(() => store.set(favoritesAtom, remainingFavorites), {
        message: t('common.favorite.removed'),
        action: {label: t('my.undo'), onPress: () => restoreFavorite(favorite, index)},
      });
    },
  };
}
