import {atom} from 'jotai';

import type {Coordinate} from '@/domain/types';

/** The last position that Nearby found in Korea. It is never persisted or sent to the server. */
export const userPositionAtom = atom<Coordinate | null>(null);
