import {useNavigation} from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {StateMessage} from '@/components/StateMessage';
import {useBottomPadding} from '@/hooks/useBottomPadding';

import {useOpenSettings} from '../hooks/useOpenSettings';

const STATUS_ICONS = {
  requesting: LocateFixed,
  denied: LocateOff,
  blocked: LocateOff,
  disabled: LocateOff,
  timeout: SatelliteDish,
  outsideKorea: Globe,
};

interface MissingPositionMessageProps {
  status: keyof typeof STATUS_ICONS;
  onRetry: () => void;
  /** Undefined while no home is set. */
  onUseHome?: () => void;
}

/** Explains why there is no position, above the actions that can still lead to a list. */
export function MissingPositionMessage({
  status,
  onRetry,
  onUseHome,
}: MissingPositionMessageProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openSettings = useOpenSettings();
  const paddingBottom = useBottomPadding();

  const allowAction = {label: t('nearby.allow'), onPress: onRetry};
  const retryAction = {label: t('common.action.retry'), onPress: onRetry};
  const settingsAction = {
    label: t('nearby.openSettings'),
    onPress: () => openSettings(status === 'disabled' ? 'locationServices' : 'app'),
  };
  const setHomeAction = {
    icon: House,
    label: t('nearby.setHome'),
    onPress: () => navigation.navigate('UnifiedSearch', {purpose: 'home'}),
  };
  const statusActions = {
    requesting: [],
    denied: [allowAction, settingsAction],
    blocked: [settingsAction],
    // Android's quick settings turn location on without a change of the app state.
    disabled: [settingsAction, retryAction],
    timeout: [retryAction],
    outsideKorea: [],
  }[status];
  const actions = onUseHome
    ? [{icon: House, label: t('nearby.useHome'), onPress: onUseHome}, ...statusActions]
    : [...statusActions, setHomeAction];

  return (
    <>
      <StateMessage
        icon={STATUS_ICONS[status]}
        title={t(`nearby.position.${status}.title`)}
        description={t(`nearby.position.${status}.description`)}
      />
      {status !== 'requesting' && (
        <View className="gap-2 px-gutter pt-2" style={{paddingBottom}}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              variant={index === 0 ? 'primary' : 'secondary'}
              {...action}
            />
          ))}
        </View>
      )}
    </>
  );
}
