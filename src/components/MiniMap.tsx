import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {useShowOnMap} from '@/hooks/useShowOnMap';
import type {StaticMapViewProps} from '@/map/types';
import type {MapFocus} from '@/navigation/routes';
import {useServices} from '@/services/ServicesContext';
import {FLOATING_SHADOW} from '@/theme/shadows';

import {Icon} from './Icon';

interface MiniMapProps extends Omit<StaticMapViewProps, 'mode'> {
  height: number;
  /** What the main map shows after a press. */
  focus: MapFocus;
}

export function MiniMap({height, focus, ...mapProps}: MiniMapProps): ReactNode {
  const {t} = useTranslation();
  const {MapView} = useServices();
  const showOnMap = useShowOnMap();
  return (
    <Pressable
      role="button"
      aria-label={t('common.action.showOnMap')}
      onPress={() => showOnMap(focus)}
      className="mx-gutter overflow-hidden rounded-card bg-muted active:opacity-85"
      style={{height}}>
      <MapView mode="static" {...mapProps} />
      <View
        className="absolute right-2 top-2 size-8 items-center justify-center rounded-full bg-raised"
        style={FLOATING_SHADOW}>
        <Icon icon={Maximize2} size={15} />
      </View>
    </Pressable>
  );
}
