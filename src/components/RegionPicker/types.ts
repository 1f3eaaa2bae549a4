import type {Region} from '@/domain/types';

export interface RegionChoiceProps {
  onSelect: (region: Region) => void;
  selectedCodes?: string[];
  /** The region on the other side of a comparison. */
  disabledCode?: string;
}
