import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {TYPE_BY_SUBTYPE} from '@/domain/classification';
import type {SubtypeCount} from '@/domain/distanceFilter';
import {formatDistance} from '@/i18n/formatNumbers';
import type {ColorName} from '@/theme/colors';
import {SUBTYPE_ICONS} from '@/theme/icons';
import {useTheme} from '@/theme/ThemeProvider';

import {AppText} from '../AppText';
import {Icon} from '../Icon';

interface SubtypeTileProps extends SubtypeCount {
  isSelected: boolean;
  onPress: () => void;
}

type TileColors = Record<'background' | 'name' | 'accent', ColorName>;

function getTileColors({subtype, count, isSelected}: SubtypeTileProps): TileColors {
  const type = TYPE_BY_SUBTYPE[subtype];
  if (isSelected) {
    return {background: type, name: 'on-primary', accent: 'on-primary'};
  }
  return count === 0
    ? {background: 'muted', name: 'secondary', accent: 'secondary'}
    : {background: `${type}-tint`, name: 'foreground', accent: type};
}

export function SubtypeTile(props: SubtypeTileProps): ReactNode {
  const {subtype, count, nearest, isSelected, onPress} = props;
  const {t} = useTranslation();
  const {colors} = useTheme();
  const tileColors = getTileColors(props);
  const name = t(`project.subtype.${subtype}`);
  const distance = nearest && formatDistance(nearest.distanceM, nearest.location.precision);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={
        distance
          ? t('nearby.list.subtypeLabel', {subtype: name, count, distance})
          : `${name}, ${t('nearby.list.noneListed')}`
      }
      disabled={count === 0 && !isSelected}
      onPress={onPress}
      className="grow items-center rounded-field px-1.5 py-2.5 active:opacity-70"
      style={{backgroundColor: colors[tileColors.background]}}>
      <Icon icon={SUBTYPE_ICONS[subtype]} color={tileColors.accent} />
      <AppText variant="badge" color={tileColors.name} className="mt-1 min-w-12 text-center">
        {`${name} ${count}`}
      </AppText>
      <AppText variant="footnote" color={tileColors.accent}>
        {distance ?? t('nearby.list.noneListed')}
      </AppText>
    </Pressable>
  );
}
