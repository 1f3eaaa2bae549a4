import Heart from 'lucide-react-native/icons/heart';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordReference} from '@/domain/userData';
import {useFavorite} from '@/hooks/useFavorite';

import {IconButton, type IconButtonVariant} from './IconButton';

interface FavoriteButtonProps {
  record: RecordReference;
  variant?: IconButtonVariant;
}

export function FavoriteButton({record, variant}: FavoriteButtonProps): ReactNode {
  const {t} = useTranslation();
  const {isFavorite, toggleFavorite} = useFavorite(record);
  return (
    <IconButton
      icon={Heart}
      label={t(isFavorite ? 'common.favorite.remove' : 'common.favorite.add')}
      isFilled={isFavorite}
      variant={variant}
      onPress={toggleFavorite}
    />
  );
}
