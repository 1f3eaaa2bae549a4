import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import {AppText} from './AppText';
import {Icon} from './Icon';

interface PillButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** An outlined action beside a title. */
export function PillButton({icon, label, onPress}: PillButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-touch flex-row items-center justify-center gap-1.5 rounded-full border border-border px-4 active:bg-muted">
      <Icon icon={icon} size={17} />
      <AppText variant="label" className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
