import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {FLOATING_SHADOW} from '@/theme/shadows';

interface FloatingPillProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
}

export function FloatingPill({icon, label, onPress, isPrimary}: FloatingPillProps): ReactNode {
  const color = isPrimary ? 'on-primary' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={clsx(
        'min-h-touch shrink flex-row items-center gap-1.5 rounded-full px-4',
        isPrimary ? 'bg-primary active:bg-secondary' : 'bg-raised active:bg-fill',
      )}
      style={FLOATING_SHADOW}>
      <Icon icon={icon} size={18} color={color} />
      <AppText weight="semibold" color={color} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
