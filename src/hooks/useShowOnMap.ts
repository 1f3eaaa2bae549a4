import {useNavigation} from '@react-navigation/native';

import type {MapFocus} from '@/navigation/routes';

/** Returns a function that goes back to the Map tab and moves its camera to `focus`. */
export function useShowOnMap(): (focus: MapFocus) => void {
  const navigation = useNavigation();
  return focus => navigation.navigate('Tabs', {screen: 'Map', params: {focus}}, {pop: true});
}
