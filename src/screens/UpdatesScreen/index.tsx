import {useSetAtom} from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useChangesQuery} from '@/api/changes';
import {trackEventAtom} from '@/atoms/analytics';
import {Banner} from '@/components/Banner';
import {Chip} from '@/components/Chip';
import {ChipRow} from '@/components/ChipRow';
import {QueryContent} from '@/components/QueryContent';
import {Screen} from '@/components/Screen';
import {TabHeader} from '@/components/TabHeader';
import {FEED_FILTERS, type FeedFilter} from '@/domain/changeFeed';
import {useIsOnline} from '@/hooks/useIsOnline';

import {ChangeList} from './components/ChangeList';
import {ChangeListSkeleton} from './components/ChangeListSkeleton';
import {useNewChangeIds} from './hooks/useNewChangeIds';

export function UpdatesScreen(): ReactNode {
  const {t} = useTranslation();
  const query = useChangesQuery();
  const isOnline = useIsOnline();
  const trackEvent = useSetAtom(trackEventAtom);
  const [selectedFilter, setSelectedFilter] = useState<FeedFilter>('all');
  const newChangeIds = useNewChangeIds(query.data);

  function selectFilter(filter: FeedFilter): void {
    setSelectedFilter(filter);
    trackEvent({name: 'filter_changed'});
  }

  return (
    <Screen>
      <TabHeader title={t('common.tab.Updates')} subtitle={t('updates.subtitle')} />
      <View role="radiogroup" className="pb-1.5">
        <ChipRow>
          {FEED_FILTERS.map(filter => (
            <Chip
              key={filter}
              role="radio"
              label={t(`updates.filter.${filter}`)}
              isSelected={filter === selectedFilter}
              onPress={() => selectFilter(filter)}
            />
          ))}
        </ChipRow>
      </View>
      {!isOnline && query.data === undefined && (
        <Banner icon={WifiOff} message={t('updates.offline')} />
      )}
      <QueryContent query={query} skeleton={<ChangeListSkeleton />}>
        {changes => (
          <ChangeList
            key={selectedFilter}
            changes={changes}
            newChangeIds={newChangeIds}
            filter={selectedFilter}
            onShowAll={() => selectFilter('all')}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
