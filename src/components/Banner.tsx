import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {TextButton} from './TextButton';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  action?: {label: string; onPress: () => void};
}

export function Banner({icon, message, action}: BannerProps): ReactNode {
  return (
    <View role="alert" aria-live="polite" className="flex-row items-center gap-2 bg-fill px-gutter">
      <Icon icon={icon} size={15} />
      <AppText variant="caption" weight="medium" className="flex-1 py-2">
        {message}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}
