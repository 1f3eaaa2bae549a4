import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';

export function EmptyHomeCard(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('UnifiedSearch', {purpose: 'home'})}
      className="mx-gutter mt-2 gap-0.5 rounded-[20px] bg-card p-4 active:opacity-80">
      <AppText variant="headline" color="on-card">
        {t('my.home.emptyTitle')}
      </AppText>
      <AppText variant="caption" color="on-card-secondary">
        {t('my.home.emptyHint')}
      </AppText>
      <View className="mt-3 min-h-12 flex-row items-center gap-2 rounded-field bg-card-fill px-3.5">
        <Icon icon={Search} size={18} color="on-card" />
        <AppText weight="semibold" color="on-card" className="flex-1">
          {t('my.searchToAdd')}
        </AppText>
      </View>
    </Pressable>
  );
}
