import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import type {RefObject} from 'react';

import {homeAtom} from '@/atoms/home';
import type {Line, Project} from '@/domain/types';
import {useOpenRecord} from '@/hooks/useOpenRecord';
import {canExpandCluster, getExpansionCamera} from '@/map/clustering';
import type {MapLine, MapMarker, MapPress, MapViewHandle} from '@/map/types';

import type {ClusterMember} from '../overlays/clusterMembers';
import {MIN_PROJECT_ZOOM} from '../overlays/zoomLevels';
import type {MapData} from './useMapData';
import type {MapSelection} from './useMapSelection';

interface MapPressOptions {
  mapRef: RefObject<MapViewHandle | null>;
  data: MapData;
  membersByClusterId: Map<string, ClusterMember[]>;
  mapSelection: MapSelection;
  openChooser: (records: (Line | Project)[]) => void;
}

export function useMapPress({
  mapRef,
  data,
  membersByClusterId,
  mapSelection,
  openChooser,
}: MapPressOptions): (press: MapPress) => void {
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const home = useAtomValue(homeAtom);
  const {lastFocus, setSelection, clearSelection} = mapSelection;

  function openCluster(members: ClusterMember[]): void {
    const projects = members.flatMap(member => ('project' in member ? member.project : []));
    clearSelection();
    if (projects.length === 0) {
      // A row of GET /clusters is a centroid, so a closer zoom could miss its projects.
      mapRef.current?.moveTo(getExpansionCamera(members, data.zoom, MIN_PROJECT_ZOOM));
    } else if (canExpandCluster(members, data.zoom)) {
      mapRef.current?.moveTo(getExpansionCamera(members, data.zoom));
    } else {
      openChooser(projects);
    }
  }

  function openMarker({kind, id}: MapMarker): void {
    const project = data.projects.loadedRecords.get(id);
    const members = membersByClusterId.get(id);
    if (kind === 'project' && project) {
      setSelection({kind: 'project', project});
    } else if (kind === 'cluster' && members) {
      openCluster(members);
    } else if (kind === 'complex') {
      openRecord({kind: 'complex', refId: id});
    } else if (kind === 'address' && lastFocus) {
      setSelection({...lastFocus});
    } else if (kind === 'home' && home?.complexId) {
      openRecord({kind: 'complex', refId: home.complexId});
    } else if (kind === 'home' && home) {
      navigation.navigate('Nearby', {origin: home});
    }
  }

  /** Pins overlap only when one of them is the selection, which is left out of the clusters. */
  function openMarkers(markers: MapMarker[]): void {
    const projects = markers
      .filter(({kind}) => kind === 'project')
      .flatMap(({id}) => data.projects.loadedRecords.get(id) ?? []);
    if (projects.length > 1) {
      openChooser(projects);
    } else {
      openMarker(markers[0]);
    }
  }

  function openLines(pressedLines: MapLine[]): void {
    if (pressedLines.length === 1) {
      openRecord({kind: 'line', refId: pressedLines[0].id});
      return;
    }
    const lines = data.linesQuery.data ?? [];
    openChooser(pressedLines.flatMap(({id}) => lines.filter(line => line.id === id)));
  }

  return press => {
    if (press.target === 'markers') {
      openMarkers(press.markers);
    } else if (press.target === 'lines') {
      openLines(press.lines);
    } else {
      clearSelection();
    }
  };
}
