import {atom} from 'jotai';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

/** Setting a value opens the confirmation sheet. */
export const confirmationAtom = atom<Confirmation | null>(null);
