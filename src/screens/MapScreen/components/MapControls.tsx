import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {homeAtom} from '@/atoms/home';
import {IconButton} from '@/components/IconButton';
import {UnknownLocationSheet} from '@/components/UnknownLocationSheet';
import {formatNumber} from '@/i18n/formatNumbers';
import type {Camera} from '@/map/types';

import type {MapContents} from '../hooks/useMapContents';
import type {FilterProps} from '../hooks/useMapFilters';
import {useMapMessage} from '../hooks/useMapMessage';
import type {MapSheets} from '../hooks/useMapSheets';
import {MIN_PROJECT_ZOOM, SITE_ZOOM} from '../overlays/zoomLevels';
import {FloatingPill} from './FloatingPill';
import {LegendSheet} from './LegendSheet';
import {MapNotice} from './MapNotice';
import {RecordListSheet} from './RecordListSheet';
import {UnknownLocationChip} from './UnknownLocationChip';

const ZOOM_OUT_STEP = 2;

interface MapControlsProps extends FilterProps {
  contents: MapContents;
  sheets: MapSheets;
  isOverview: boolean;
  camera: Camera;
  moveCamera: (camera: Camera) => void;
}

/** The buttons and the notice that float above the map, and the sheets that they open. */
export function MapControls({
  contents,
  sheets,
  isOverview,
  camera,
  moveCamera,
  ...filterProps
}: MapControlsProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const home = useAtomValue(homeAtom);
  const {openSheetName, openSheet, closeSheet} = sheets;
  const {records, unknownLocationProjects} = contents;
  const message = useMapMessage(contents, filterProps, () =>
    moveCamera({...camera, zoom: camera.zoom - ZOOM_OUT_STEP}),
  );

  function showHome(): void {
    if (home) {
      moveCamera({lat: home.lat, lng: home.lng, zoom: SITE_ZOOM});
    } else {
      navigation.navigate('UnifiedSearch', {purpose: 'home'});
    }
  }

  return (
    <View pointerEvents="box-none" className="flex-1 px-4 pb-6 pt-3">
      <View pointerEvents="box-none" className="flex-1 flex-row items-start gap-2">
        {unknownLocationProjects.length > 0 && (
          <UnknownLocationChip
            count={unknownLocationProjects.length}
            onPress={() => openSheet('unknownLocation')}
          />
        )}
        <View className="ml-auto gap-2">
          <IconButton
            variant="floating"
            icon={Info}
            label={t('map.legend.title')}
            onPress={() => openSheet('legend')}
          />
          <IconButton
            variant="floating"
            icon={House}
            label={t(home ? 'map.home.show' : 'map.home.choose')}
            onPress={showHome}
          />
        </View>
      </View>
      {message && <MapNotice message={message} />}
      <View pointerEvents="box-none" className="flex-row justify-between gap-2 pt-3">
        <FloatingPill
          icon={List}
          label={
            records
              ? t('map.list.buttonWithCount', {total: formatNumber(records.length)})
              : t('map.list.button')
          }
          onPress={() => openSheet('list')}
        />
        <FloatingPill
          isPrimary
          icon={LocateFixed}
          label={t('map.nearMe')}
          onPress={() => navigation.navigate('Nearby')}
        />
      </View>

      <LegendSheet isOpen={openSheetName === 'legend'} onClose={closeSheet} />
      <UnknownLocationSheet
        isOpen={openSheetName === 'unknownLocation'}
        onClose={closeSheet}
        projects={unknownLocationProjects}
      />
      <RecordListSheet
        isOpen={openSheetName === 'list'}
        onClose={closeSheet}
        records={records}
        message={message}
        onZoomIn={isOverview ? () => moveCamera({...camera, zoom: MIN_PROJECT_ZOOM}) : undefined}
      />
    </View>
  );
}
