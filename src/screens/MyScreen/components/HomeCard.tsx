import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {isLoading, type QueryResult} from '@/api/queryResult';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {LoadingPlaceholder} from '@/components/LoadingPlaceholder';
import {TextButton} from '@/components/TextButton';
import type {NearbyProject} from '@/domain/types';
import type {Home} from '@/domain/userData';
import {joinLabels} from '@/i18n/joinLabels';

import {useHomeActions} from '../hooks/useHomeActions';
import {HomeLoadFailure} from './HomeLoadFailure';
import {TypeCounts} from './TypeCounts';

interface HomeCardProps {
  home: Home;
  query: QueryResult<NearbyProject[]>;
}

export function HomeCard({home, query}: HomeCardProps): ReactNode {
  const {t} = useTranslation();
  const {openHome, changeHome, removeHome} = useHomeActions(home);
  return (
    <View testID="home-card" className="mx-gutter mt-2 rounded-[20px] bg-card px-4 pb-4 pt-1">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={House} size={15} color="on-card-secondary" />
        <AppText variant="caption" weight="medium" color="on-card-secondary" className="flex-1">
          {t('common.home.name')}
        </AppText>
        <View className="flex-row gap-3">
          <TextButton label={t('my.home.change')} color="on-card-secondary" onPress={changeHome} />
          <TextButton label={t('my.home.remove')} color="on-card-secondary" onPress={removeHome} />
        </View>
      </View>
      <Pressable role="button" onPress={openHome} className="active:opacity-70">
        <View className="flex-row items-center gap-0.5">
          <AppText variant="headline" color="on-card" numberOfLines={2} className="shrink">
            {home.label}
          </AppText>
          <Icon icon={ChevronRight} color="on-card-secondary" />
        </View>
        <AppText variant="caption" color="on-card-secondary">
          {joinLabels(home.regionLabel, t('my.home.radius'))}
        </AppText>
        {query.data && <TypeCounts items={query.data} />}
        {isLoading(query) && (
          <LoadingPlaceholder>
            <TypeCounts items={undefined} />
          </LoadingPlaceholder>
        )}
      </Pressable>
      {!query.data && !isLoading(query) && <HomeLoadFailure onRetry={() => void query.refetch()} />}
    </View>
  );
}
