import {useNavigation} from '@react-navigation/native';
import {Keyboard} from 'react-native';

import {MAX_SEARCH_LENGTH} from '@/domain/searchText';
import type {Complex, Project, Region, SearchResults} from '@/domain/types';
import {createComplexHome, createComplexReference, createProjectReference} from '@/domain/userData';
import {useOpenRecord} from '@/hooks/useOpenRecord';
import {useSetHome} from '@/hooks/useSetHome';
import {useShowOnMap} from '@/hooks/useShowOnMap';

import {useRecentSearches} from './useRecentSearches';

interface ResultActions {
  selectAddress: (address: SearchResults['addresses'][number]) => void;
  selectRegion: (region: Region) => void;
  selectProject: (project: Project) => void;
  selectComplex: (complex: Complex) => void;
}

/** With `isChoosingHome`, an address or a complex becomes the home instead of opening. */
export function useResultActions(isChoosingHome: boolean): ResultActions {
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const showOnMap = useShowOnMap();
  const setHome = useSetHome();
  const {recordSearch} = useRecentSearches();

  function finishSearch(resultName: string): void {
    Keyboard.dismiss();
    recordSearch(resultName.slice(0, MAX_SEARCH_LENGTH));
  }

  return {
    selectAddress: ({label, lat, lng, regionCode, regionLabel, precision}) => {
      finishSearch(`${regionLabel} ${label}`);
      const address = {label, lat, lng, regionCode, regionLabel, complexId: null};
      if (isChoosingHome) {
        setHome(address, () => navigation.goBack());
      } else {
        showOnMap({kind: 'address', address, isApproximate: precision !== 'exact'});
      }
    },
    selectRegion: ({code, label}) => {
      finishSearch(label);
      openRecord({kind: 'region', refId: code});
    },
    selectProject: project => {
      finishSearch(project.title);
      openRecord(createProjectReference(project));
    },
    selectComplex: complex => {
      finishSearch(complex.name);
      if (isChoosingHome) {
        setHome(createComplexHome(complex), () => navigation.goBack());
      } else {
        openRecord(createComplexReference(complex));
      }
    },
  };
}
