import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';

interface SettingRowProps {
  label: string;
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function SettingRow({label, value, isDestructive, onPress}: SettingRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-button flex-row items-center gap-1 py-2 pl-gutter pr-4 active:bg-muted">
      <AppText
        variant="item"
        weight="medium"
        color={isDestructive ? 'danger' : 'foreground'}
        className="shrink grow">
        {label}
      </AppText>
      {value !== undefined && (
        <AppText variant="label" weight="regular" color="secondary" className="shrink">
          {value}
        </AppText>
      )}
      {!isDestructive && <Icon icon={ChevronRight} size={18} color="secondary" />}
    </Pressable>
  );
}
