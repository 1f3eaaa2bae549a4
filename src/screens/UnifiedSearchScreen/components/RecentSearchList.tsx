import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {TextButton} from '@/components/TextButton';
import {useBottomPadding} from '@/hooks/useBottomPadding';

import {useRecentSearches} from '../hooks/useRecentSearches';

export function RecentSearchList({onSelect}: {onSelect: (text: string) => void}): ReactNode {
  const {t} = useTranslation();
  const paddingBottom = useBottomPadding();
  const {searches, removeSearch, removeAllSearches} = useRecentSearches();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingBottom}}>
      <View className="flex-row items-center justify-between px-gutter pt-1">
        <AppText role="heading" variant="item">
          {t('search.recent.title')}
        </AppText>
        <TextButton
          color="secondary"
          label={t('search.recent.removeAll')}
          onPress={removeAllSearches}
        />
      </View>
      {searches.map(text => (
        <View key={text} className="flex-row items-center pr-2">
          <Pressable
            role="button"
            onPress={() => onSelect(text)}
            className="min-h-12 flex-1 flex-row items-center gap-3 pl-gutter active:bg-muted">
            <Icon icon={Clock} size={18} color="secondary" />
            <AppText variant="item" weight="regular" numberOfLines={1} className="flex-1">
              {text}
            </AppText>
          </Pressable>
          <Pressable
            role="button"
            aria-label={t('search.recent.remove', {text})}
            onPress={() => removeSearch(text)}
            className="size-touch items-center justify-center rounded-full active:bg-muted">
            <Icon icon={X} size={18} color="secondary" />
          </Pressable>
        </View>
      ))}
    </ScrollView>
  );
}
