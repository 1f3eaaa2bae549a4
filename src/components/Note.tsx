import type {LucideIcon} from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';
import {Icon} from './Icon';

/** A short remark below a section's content. */
export function Note({text, icon = Info}: {text: string; icon?: LucideIcon}): ReactNode {
  return (
    <View className="flex-row gap-1.5 px-gutter pt-2.5">
      <View className="pt-0.5">
        <Icon icon={icon} size={14} color="secondary" />
      </View>
      <AppText variant="caption" color="secondary" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
