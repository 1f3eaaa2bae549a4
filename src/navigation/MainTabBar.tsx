import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapIcon from 'lucide-react-native/icons/map';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';

import type {TabParamList} from './routes';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Map: MapIcon,
  Regions: LayoutGrid,
  Updates: Bell,
  My: UserRound,
};

export function MainTabBar({state, navigation, insets}: BottomTabBarProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{paddingBottom: insets.bottom}}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'foreground' : 'secondary';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={t(`common.tab.${name}`)}
            aria-selected={isSelected}
            className="flex-1 items-center gap-0.5 pb-1.5 pt-2 active:opacity-60"
            onPress={() => {
              navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
              if (!isSelected) {
                navigation.navigate(name, route.params);
              }
            }}>
            <Icon
              icon={TAB_ICONS[name]}
              size={24}
              color={color}
              strokeWidth={isSelected ? 2.2 : 1.7}
            />
            <AppText variant="footnote" weight={isSelected ? 'bold' : 'medium'} color={color}>
              {t(`common.tab.${name}`)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
