import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useAtomValue} from 'jotai';
import type {LucideIcon} from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapIcon from 'lucide-react-native/icons/map';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {useChangeIdsQuery} from '@/api/changes';
import {seenChangeIdSetAtom} from '@/atoms/seenChanges';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {UnseenDot} from '@/components/UnseenDot';

import type {TabParamList} from './routes';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Map: MapIcon,
  Regions: LayoutGrid,
  Updates: Bell,
  My: UserRound,
};

export function MainTabBar({state, navigation, insets}: BottomTabBarProps): ReactNode {
  const {t} = useTranslation();
  const {data: changeIds = []} = useChangeIdsQuery();
  const seenChangeIds = useAtomValue(seenChangeIdSetAtom);
  const hasUnseenChanges = changeIds.some(id => !seenChangeIds.has(id));
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{paddingBottom: insets.bottom}}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'foreground' : 'secondary';
        const label = t(`common.tab.${name}`);
        const hasDot = name === 'Updates' && hasUnseenChanges;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={hasDot ? `${label}, ${t('updates.unseen')}` : label}
            aria-selected={isSelected}
            className="flex-1 items-center gap-0.5 pb-1.5 pt-2 active:opacity-60"
            onPress={() => {
              navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
              if (!isSelected) {
                navigation.navigate(name, route.params);
              }
            }}>
            <View>
              <Icon
                icon={TAB_ICONS[name]}
                size={24}
                color={color}
                strokeWidth={isSelected ? 2.2 : 1.7}
              />
              {hasDot && (
                <View className="absolute -right-1.5 -top-0.5">
                  <UnseenDot />
                </View>
              )}
            </View>
            <AppText variant="footnote" weight={isSelected ? 'bold' : 'medium'} color={color}>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
