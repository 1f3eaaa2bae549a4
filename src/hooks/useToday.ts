import {getSeoulDate} from '@/domain/dates';
import type {IsoDate} from '@/domain/types';
import {useServices} from '@/services/ServicesContext';

export function useToday(): IsoDate {
  return getSeoulDate(useServices().getTimestamp());
}
