import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';

import type {ColorName} from '@/theme/colors';
import {useTheme} from '@/theme/ThemeProvider';
import {type FontWeight, TEXT_VARIANTS, type TextVariant} from '@/theme/typography';

// Tailwind generates only the class names that appear in the source in full.
const SIZE_CLASSES: Record<TextVariant, string> = {
  title: 'text-title',
  headline: 'text-headline',
  section: 'text-section',
  item: 'text-item',
  body: 'text-body',
  label: 'text-label',
  caption: 'text-caption',
  badge: 'text-badge',
  footnote: 'text-footnote',
};

const WEIGHT_CLASSES: Record<FontWeight, string> = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'foreground',
  className,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const {colors} = useTheme();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      className={clsx(SIZE_CLASSES[variant], WEIGHT_CLASSES[weight], className)}
      style={[{color: colors[color]}, style]}
      {...textProps}
    />
  );
}
