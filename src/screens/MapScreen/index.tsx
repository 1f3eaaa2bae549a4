import {type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Screen} from '@/components/Screen';
import {SyncBanner} from '@/components/SyncBanner';
import type {Line, Project} from '@/domain/types';
import type {MapViewHandle} from '@/map/types';
import type {TabScreenProps} from '@/navigation/routes';
import {useServices} from '@/services/ServicesContext';

import {ChooserSheet} from './components/ChooserSheet';
import {MapControls} from './components/MapControls';
import {MapHeader} from './components/MapHeader';
import {hasSheet, SelectionSheet} from './components/SelectionSheet';
import {SubtypeToggles} from './components/SubtypeToggles';
import {useCoveredHeight} from './hooks/useCoveredHeight';
import {useLoadedSelection} from './hooks/useLoadedSelection';
import {useMapContents} from './hooks/useMapContents';
import {useMapData} from './hooks/useMapData';
import {useMapFilters} from './hooks/useMapFilters';
import {useMapOverlays} from './hooks/useMapOverlays';
import {useMapPress} from './hooks/useMapPress';
import {useMapSelection} from './hooks/useMapSelection';
import {useMapSheets} from './hooks/useMapSheets';
import {useMapViewport} from './hooks/useMapViewport';
import {useSelectionCamera} from './hooks/useSelectionCamera';

export function MapScreen(screenProps: TabScreenProps<'Map'>): ReactNode {
  const {t} = useTranslation();
  const {MapView} = useServices();
  const mapRef = useRef<MapViewHandle>(null);
  const {initialCamera, viewport, handleCameraChange} = useMapViewport();

  const mapSelection = useMapSelection(screenProps);
  const {selection, lastFocus, clearSelection} = mapSelection;
  const {coveredHeight, handleMapLayout, handleSheetLayout} = useCoveredHeight();
  useSelectionCamera(mapRef, mapSelection, coveredHeight);

  const filterProps = useMapFilters(mapSelection);
  const {filters} = filterProps;
  const data = useMapData(
    viewport,
    filters,
    filters.showsComplexes || selection?.kind === 'complex',
  );
  const contents = useMapContents(data, viewport, filters);
  const loadedSelection = useLoadedSelection(selection, data);
  const {markers, lines, circles, membersByClusterId} = useMapOverlays(
    data,
    filters,
    loadedSelection,
    lastFocus,
  );

  const sheets = useMapSheets(lastFocus);
  const [chooserRecords, setChooserRecords] = useState<(Line | Project)[]>([]);
  const handlePress = useMapPress({
    mapRef,
    data,
    membersByClusterId,
    mapSelection,
    openChooser: records => {
      setChooserRecords(records);
      sheets.openSheet('chooser');
    },
  });

  return (
    <Screen>
      <MapHeader {...filterProps} resultCount={contents.resultCount} isOverview={data.isOverview} />
      <View className="flex-1" onLayout={handleMapLayout}>
        <MapView
          ref={mapRef}
          mode="interactive"
          testID="map"
          accessibilityLabel={t('map.name')}
          initialCamera={initialCamera}
          markers={markers}
          lines={lines}
          circles={circles}
          onPress={handlePress}
          onCameraChange={handleCameraChange}
        />
        {/* The subtype row and the banner cover the map, because resizing it would move it. */}
        <View pointerEvents="box-none" className="absolute inset-0">
          <SubtypeToggles {...filterProps} />
          <View className="h-px bg-border" />
          {contents.status.data !== undefined && <SyncBanner query={contents.status} />}
          {!hasSheet(selection) && (
            <MapControls
              {...filterProps}
              contents={contents}
              sheets={sheets}
              isOverview={data.isOverview}
              camera={viewport.camera}
              moveCamera={camera => mapRef.current?.moveTo(camera)}
            />
          )}
        </View>
      </View>
      <SelectionSheet
        selection={loadedSelection}
        onClose={clearSelection}
        onLayout={handleSheetLayout}
      />
      <ChooserSheet
        isOpen={sheets.openSheetName === 'chooser'}
        onClose={sheets.closeSheet}
        records={chooserRecords}
      />
    </Screen>
  );
}
