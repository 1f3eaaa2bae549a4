import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import {AppText} from './AppText';
import {Icon} from './Icon';

const VARIANTS = {
  primary: {className: 'bg-primary', color: 'on-primary'},
  secondary: {className: 'bg-fill', color: 'foreground'},
  danger: {className: 'bg-danger', color: 'on-primary'},
  disabled: {className: 'bg-fill', color: 'secondary'},
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isFlexible,
}: ButtonProps): ReactNode {
  const {className, color} = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'min-h-button flex-row items-center justify-center gap-1.5 rounded-card px-5 py-2 active:opacity-75',
        className,
        isFlexible && 'flex-1',
      )}>
      {icon && <Icon icon={icon} size={18} color={color} />}
      <AppText variant="item" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
