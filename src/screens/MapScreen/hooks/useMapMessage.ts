import type {LucideIcon} from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapIcon from 'lucide-react-native/icons/map';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';

import {isLoading} from '@/api/queryResult';
import {DEFAULT_MAP_FILTERS, hidesProjects} from '@/domain/mapFilters';
import {useIsOnline} from '@/hooks/useIsOnline';

import type {MapContents} from './useMapContents';
import type {FilterProps} from './useMapFilters';

export type MapMessage =
  'loading' | {icon: LucideIcon; text: string; action?: {label: string; onPress: () => void}};

/** Returns why the map is empty or incomplete and what to do next, or null if it is neither. */
export function useMapMessage(
  {status, resultCount, unknownLocationProjects}: MapContents,
  {filters, updateFilters}: FilterProps,
  zoomOut: () => void,
): MapMessage | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  if (filters.types.length === 0) {
    const onPress = (): void => updateFilters({types: DEFAULT_MAP_FILTERS.types});
    return {
      icon: EyeOff,
      text: t('map.state.noTypes'),
      action: {label: t('map.state.showAllTypes'), onPress},
    };
  }
  if (status.data === undefined) {
    if (isLoading(status)) {
      return 'loading';
    }
    const retryAction = {label: t('common.action.retry'), onPress: () => void status.refetch()};
    return isOnline
      ? {icon: CloudAlert, text: t('common.state.error'), action: retryAction}
      : {icon: WifiOff, text: t('map.state.offline')};
  }
  if (resultCount !== 0) {
    return null;
  }
  if (hidesProjects(filters)) {
    const onPress = (): void =>
      updateFilters({...DEFAULT_MAP_FILTERS, showsComplexes: filters.showsComplexes});
    return {
      icon: SlidersHorizontal,
      text: t('map.state.noMatches'),
      action: {label: t('map.state.resetFilters'), onPress},
    };
  }
  return {
    icon: MapIcon,
    text: t(unknownLocationProjects.length > 0 ? 'map.state.noLocations' : 'map.state.empty'),
    action: {label: t('map.state.zoomOut'), onPress: zoomOut},
  };
}
