import {useAtomValue} from 'jotai';

import {homeAtom} from '@/atoms/home';
import type {Coordinate} from '@/domain/types';

export function useIsHome(coordinate: Coordinate | undefined): boolean {
  const home = useAtomValue(homeAtom);
  return home !== null && home.lat === coordinate?.lat && home.lng === coordinate.lng;
}
