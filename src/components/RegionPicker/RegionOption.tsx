import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import type {Region} from '@/domain/types';

import {AppText} from '../AppText';
import {Icon} from '../Icon';
import type {RegionChoiceProps} from './types';

interface RegionOptionProps extends RegionChoiceProps {
  region: Region;
  label: string;
  icon?: LucideIcon;
}

export function RegionOption({
  region,
  label,
  icon,
  onSelect,
  selectedCodes = [],
  disabledCode,
}: RegionOptionProps): ReactNode {
  const isSelected = selectedCodes.includes(region.code);
  const isDisabled = region.code === disabledCode;
  const color = isSelected ? 'on-primary' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(region)}
      className={clsx(
        'min-h-touch flex-row items-center justify-center gap-1.5 rounded-field border py-1.5 active:opacity-60',
        icon ? 'px-3.5' : 'px-1',
        isSelected ? 'border-primary bg-primary' : 'border-border',
        isDisabled && 'bg-fill opacity-40',
      )}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <AppText weight={isSelected ? 'bold' : 'medium'} color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
