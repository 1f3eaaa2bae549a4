import {useScrollToTop} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {useChangesQuery} from '@/api/changes';
import {favoritesAtom} from '@/atoms/favorites';
import {homeAtom} from '@/atoms/home';
import {Note} from '@/components/Note';
import {Screen} from '@/components/Screen';
import {SectionHeader} from '@/components/SectionHeader';
import {SyncBanner} from '@/components/SyncBanner';
import {TabHeader} from '@/components/TabHeader';
import {TextButton} from '@/components/TextButton';
import {type Favorite, MAX_FAVORITE_COUNT} from '@/domain/userData';

import {EmptyFavorites} from './components/EmptyFavorites';
import {EmptyHomeCard} from './components/EmptyHomeCard';
import {FavoriteRow} from './components/FavoriteRow';
import {HomeCard} from './components/HomeCard';
import {SettingsSection} from './components/SettingsSection';
import {useFavoriteActions} from './hooks/useFavoriteActions';
import {useHomeProjects} from './hooks/useHomeProjects';

// A long list starts collapsed, so that the settings below it stay within reach.
const COLLAPSED_ROW_COUNT = 10;

export function MyScreen(): ReactNode {
  const {t} = useTranslation();
  const home = useAtomValue(homeAtom);
  const favorites = useAtomValue(favoritesAtom);
  const homeQuery = useHomeProjects(home);
  const changesQuery = useChangesQuery();
  const {hasUnseenChanges, openFavorite, deleteFavorite} = useFavoriteActions();
  const [isExpanded, setIsExpanded] = useState(false);
  const listRef = useRef<FlatList<Favorite>>(null);
  useScrollToTop(listRef);

  const syncedQuery = [homeQuery, changesQuery].find(({data}) => data !== undefined);
  const listedFavorites = favorites.filter(
    (favorite, index) => isExpanded || index < COLLAPSED_ROW_COUNT || hasUnseenChanges(favorite),
  );
  return (
    <Screen>
      <TabHeader title={t('common.tab.My')} />
      {syncedQuery && <SyncBanner query={syncedQuery} />}
      <FlatList
        ref={listRef}
        data={listedFavorites}
        renderItem={({item: favorite}) => (
          <FavoriteRow
            favorite={favorite}
            hasUnseenChanges={hasUnseenChanges(favorite)}
            onOpen={() => openFavorite(favorite)}
            onDelete={() => deleteFavorite(favorite)}
          />
        )}
        ListHeaderComponent={
          <>
            {home ? <HomeCard home={home} query={homeQuery} /> : <EmptyHomeCard />}
            <SectionHeader
              title={t('my.favorites.title')}
              caption={`${favorites.length} / ${MAX_FAVORITE_COUNT}`}
            />
          </>
        }
        ListEmptyComponent={<EmptyFavorites />}
        ListFooterComponent={
          <>
            {listedFavorites.length < favorites.length && (
              <TextButton
                label={t('my.favorites.showAll', {count: favorites.length})}
                onPress={() => setIsExpanded(true)}
              />
            )}
            {favorites.length > 0 && <Note text={t('my.favorites.swipeHint')} />}
            <SettingsSection />
          </>
        }
      />
    </Screen>
  );
}
