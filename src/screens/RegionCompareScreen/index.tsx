import type {ReactNode} from 'react';

import {Screen} from '@/components/Screen';

export function RegionCompareScreen(): ReactNode {
  return <Screen />;
}
