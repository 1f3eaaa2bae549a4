import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import {FLOATING_SHADOW} from '@/theme/shadows';

import {Icon} from './Icon';

const VARIANT_CLASSES = {
  plain: 'size-touch rounded-full active:bg-muted',
  /** Matches the height of a Button beside it. */
  tile: 'size-button rounded-card bg-fill active:opacity-75',
  floating: 'size-touch rounded-full bg-raised active:bg-fill',
};

export type IconButtonVariant = keyof typeof VARIANT_CLASSES;

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isFilled,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={clsx('items-center justify-center', VARIANT_CLASSES[variant])}
      style={variant === 'floating' ? FLOATING_SHADOW : undefined}>
      <Icon icon={icon} size={variant === 'plain' ? 24 : 22} isFilled={isFilled} />
    </Pressable>
  );
}
