import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Pressable, View, type ViewStyle} from 'react-native';

import type {ProjectType} from '@/domain/types';
import type {Colors} from '@/theme/colors';
import {useTheme} from '@/theme/ThemeProvider';

import {AppText} from './AppText';
import {Icon} from './Icon';

const HALF_OPACITY_HEX = '80';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `checkbox` for a multi-select group, `radio` for a single choice. */
  role: 'checkbox' | 'radio';
  /** Colors the selected chip. Without a type it takes the primary color. */
  type?: ProjectType;
  icon?: LucideIcon;
  /** Shares the remaining width of its row. */
  isFlexible?: boolean;
}

function getSelectedStyle(colors: Colors, type?: ProjectType): ViewStyle {
  return type
    ? {backgroundColor: colors[`${type}-tint`], borderColor: colors[type] + HALF_OPACITY_HEX}
    : {backgroundColor: colors.primary, borderColor: colors.primary};
}

/** A 36 pt pill inside a 44 pt touch target. */
export function Chip({
  label,
  isSelected,
  onPress,
  role,
  type,
  icon,
  isFlexible,
}: ChipProps): ReactNode {
  const {colors} = useTheme();
  const color = isSelected ? (type ?? 'on-primary') : 'secondary';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx('min-w-touch py-1 active:opacity-70', isFlexible && 'grow')}>
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1 rounded-full border',
          isFlexible ? 'px-2' : 'px-3',
        )}
        style={isSelected ? getSelectedStyle(colors, type) : {borderColor: colors.border}}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
