import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import type {ColorName} from '@/theme/colors';

import {AppText} from './AppText';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function TextButton({label, onPress, color}: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-touch min-w-touch items-center justify-center active:opacity-60">
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Pressable>
  );
}
