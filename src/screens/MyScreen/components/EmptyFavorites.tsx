import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconTile} from '@/components/IconTile';
import {PillButton} from '@/components/PillButton';
import {PROJECT_TYPES} from '@/domain/classification';
import {TYPE_ICONS} from '@/theme/icons';

/** Shorter than a StateMessage, which would push the settings off the screen. */
export function EmptyFavorites(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="mx-gutter items-center rounded-[20px] border border-dashed border-outline px-3 py-5">
      <View className="flex-row gap-1.5 pb-3">
        {PROJECT_TYPES.map(type => (
          <IconTile key={type} icon={TYPE_ICONS[type]} type={type} size={36} />
        ))}
      </View>
      <AppText variant="item" className="text-center">
        {t('my.favorites.emptyTitle')}
      </AppText>
      <AppText variant="caption" color="secondary" className="pb-3.5 pt-1 text-center">
        {t('my.favorites.emptyHint')}
      </AppText>
      <PillButton
        icon={Search}
        label={t('my.searchToAdd')}
        onPress={() => navigation.navigate('UnifiedSearch')}
      />
    </View>
  );
}
