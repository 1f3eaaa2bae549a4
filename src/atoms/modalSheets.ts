import {atom} from 'jotai';

export const openModalSheetCountAtom = atom(0);
