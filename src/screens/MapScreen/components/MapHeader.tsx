import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {countActiveFilters} from '@/domain/mapFilters';

import {FilterButton} from './FilterButton';
import {FilterSheet, type FilterSheetProps} from './FilterSheet';
import {TypeChips} from './TypeChips';

export function MapHeader(props: FilterSheetProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  return (
    <View className="gap-1 py-1.5">
      <View className="flex-row gap-2 px-4">
        <Pressable
          role="button"
          aria-label={t('map.search.label')}
          onPress={() => navigation.navigate('UnifiedSearch')}
          className="min-h-touch flex-1 flex-row items-center gap-2 rounded-field bg-muted px-3 active:bg-fill">
          <Icon icon={Search} color="secondary" />
          <AppText color="secondary" numberOfLines={1} className="flex-1">
            {t('map.search.placeholder')}
          </AppText>
        </Pressable>
        <FilterButton
          activeCount={countActiveFilters(props.filters)}
          onPress={() => setIsFilterSheetOpen(true)}
        />
      </View>
      <TypeChips filters={props.filters} updateFilters={props.updateFilters} />
      <FilterSheet
        {...props}
        isOpen={isFilterSheetOpen}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </View>
  );
}
