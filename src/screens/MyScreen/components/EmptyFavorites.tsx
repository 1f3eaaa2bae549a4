import {useNavigation} from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {StateMessage} from '@/components/StateMessage';

export function EmptyFavorites(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage
      isInline
      icon={Heart}
      title={t('my.favorites.emptyTitle')}
      description={t('my.favorites.emptyHint')}>
      <Button
        variant="secondary"
        label={t('my.searchToAdd')}
        onPress={() => navigation.navigate('UnifiedSearch')}
      />
    </StateMessage>
  );
}
