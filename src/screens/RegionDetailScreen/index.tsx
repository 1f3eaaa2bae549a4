import type {ReactNode} from 'react';

import {Screen} from '@/components/Screen';

export function RegionDetailScreen(): ReactNode {
  return <Screen />;
}
