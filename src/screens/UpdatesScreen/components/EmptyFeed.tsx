import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import Heart from 'lucide-react-native/icons/heart';
import HousePlus from 'lucide-react-native/icons/house-plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {favoritesAtom} from '@/atoms/favorites';
import {homeAtom} from '@/atoms/home';
import {Button} from '@/components/Button';
import {StateMessage} from '@/components/StateMessage';
import {type FeedFilter, isProjectOrLine} from '@/domain/changeFeed';

interface EmptyFeedProps {
  filter: FeedFilter;
  onShowAll: () => void;
}

export function EmptyFeed({filter, onShowAll}: EmptyFeedProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const home = useAtomValue(homeAtom);
  const hasFavoriteProject = useAtomValue(favoritesAtom).some(isProjectOrLine);

  if (filter === 'favorites' && !hasFavoriteProject) {
    return (
      <StateMessage
        isInline
        icon={Heart}
        title={t('updates.noFavorites')}
        description={t('updates.noFavoritesHint')}>
        <Button label={t('my.searchToAdd')} onPress={() => navigation.navigate('UnifiedSearch')} />
      </StateMessage>
    );
  }
  if (filter === 'home' && !home) {
    return (
      <StateMessage
        isInline
        icon={HousePlus}
        title={t('my.home.emptyTitle')}
        description={t('updates.noHomeHint')}>
        <Button
          label={t('updates.setHome')}
          onPress={() => navigation.navigate('UnifiedSearch', {purpose: 'home'})}
        />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      isInline
      icon={Bell}
      title={t('updates.empty')}
      description={t(`updates.emptyHint.${filter}`)}>
      {filter === 'all' ? (
        <Button
          variant="secondary"
          label={t('updates.openMap')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Map'})}
        />
      ) : (
        <Button variant="secondary" label={t('updates.showAll')} onPress={onShowAll} />
      )}
    </StateMessage>
  );
}
