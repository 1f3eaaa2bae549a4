import {useNavigation} from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileX from 'lucide-react-native/icons/file-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {isLoading, type QueryResult} from '@/api/queryResult';
import {isNotFoundError} from '@/api/responses';
import {useIsOnline} from '@/hooks/useIsOnline';

import {Button} from './Button';
import {LoadingPlaceholder} from './LoadingPlaceholder';
import {StateMessage} from './StateMessage';
import {SyncBanner} from './SyncBanner';

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  /** `bg-fill` views in the shape of the content. */
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading, error, offline or removed state. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const backButton = (
    <Button
      variant="secondary"
      label={t('common.action.goBack')}
      onPress={() => navigation.goBack()}
    />
  );

  if (isNotFoundError(query.error)) {
    return (
      <StateMessage
        icon={FileX}
        title={t('common.state.removed')}
        description={t('common.state.removedHint')}>
        {backButton}
      </StateMessage>
    );
  }
  if (query.data !== undefined) {
    return (
      <>
        <SyncBanner query={query} />
        {children(query.data)}
      </>
    );
  }
  if (isLoading(query)) {
    return <LoadingPlaceholder>{skeleton}</LoadingPlaceholder>;
  }
  if (!isOnline) {
    return (
      <StateMessage
        icon={WifiOff}
        title={t('common.state.offline')}
        description={t('common.state.offlineHint')}>
        {backButton}
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon={CloudAlert}
      title={t('common.state.error')}
      description={t('common.state.errorHint')}>
      <Button label={t('common.action.retry')} onPress={() => void query.refetch()} />
    </StateMessage>
  );
}
