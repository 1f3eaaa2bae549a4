import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {TextButton} from '@/components/TextButton';
import {useIsOnline} from '@/hooks/useIsOnline';

export function HomeLoadFailure({onRetry}: {onRetry: () => void}): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View className="mt-3.5 min-h-14 flex-row items-center gap-2 rounded-field bg-card-fill px-3">
      <Icon icon={isOnline ? CloudAlert : WifiOff} size={16} color="on-card-secondary" />
      <AppText variant="caption" color="on-card-secondary" className="flex-1 py-2">
        {t(isOnline ? 'common.state.error' : 'common.state.offline')}
      </AppText>
      {isOnline && (
        <TextButton label={t('common.action.retry')} color="on-card" onPress={onRetry} />
      )}
    </View>
  );
}
