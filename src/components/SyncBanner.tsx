import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {QueryResult} from '@/api/queryResult';
import {formatSeoulTime} from '@/domain/dates';
import {useIsOnline} from '@/hooks/useIsOnline';
import {joinLabels} from '@/i18n/joinLabels';

import {Banner} from './Banner';

/** Says how old the cached data of `query` is, while offline or after a failed refetch. */
export function SyncBanner({query}: {query: QueryResult<unknown>}): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !query.error) {
    return null;
  }
  const lastSynced = t('common.state.lastSynced', {
    time: formatSeoulTime(query.dataUpdatedAt, 'YYYY.MM.DD HH:mm'),
  });
  if (!isOnline) {
    return (
      <Banner icon={WifiOff} message={joinLabels(t('common.state.offlineShort'), lastSynced)} />
    );
  }
  return (
    <Banner
      icon={CloudAlert}
      message={`${t(query.isFetching ? 'common.state.loading' : 'common.state.error')}\n${lastSynced}`}
      action={{label: t('common.action.retry'), onPress: () => void query.refetch()}}
    />
  );
}
