import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {Banner} from '@/components/Banner';
import {LoadingPlaceholder} from '@/components/LoadingPlaceholder';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';

import {useOpenSettings} from '../hooks/useOpenSettings';
import {usePosition} from '../hooks/usePosition';
import {MissingPositionMessage} from './MissingPositionMessage';
import {NearbyResults} from './NearbyResults';
import {NearbySkeleton} from './NearbySkeleton';
import {RefreshPositionButton} from './RefreshPositionButton';

/** `onUseHome` is undefined while no home is set. */
export function CurrentPositionNearby({onUseHome}: {onUseHome?: () => void}): ReactNode {
  const {t} = useTranslation();
  const {position, requestPosition} = usePosition();
  const openSettings = useOpenSettings();
  return (
    <Screen>
      <ScreenHeader title={t('nearby.title')}>
        {position.status === 'found' && <RefreshPositionButton onRefresh={requestPosition} />}
      </ScreenHeader>
      {match(position)
        .with({status: 'locating'}, () => (
          <>
            <Banner icon={LocateFixed} message={t('nearby.locating')} />
            <LoadingPlaceholder>
              <NearbySkeleton />
            </LoadingPlaceholder>
          </>
        ))
        .with({status: 'found'}, ({coordinate, isApproximate}) => (
          <>
            {isApproximate && (
              <Banner
                icon={CircleDashed}
                message={t('nearby.approximatePosition')}
                action={{label: t('nearby.settings'), onPress: () => openSettings('app')}}
              />
            )}
            <NearbyResults
              origin={{coordinate, kind: 'user', isApproximate}}
              onRefreshOrigin={requestPosition}
            />
          </>
        ))
        .otherwise(({status}) => (
          <MissingPositionMessage
            status={status}
            onRetry={() => void requestPosition()}
            onUseHome={onUseHome}
          />
        ))}
    </Screen>
  );
}
