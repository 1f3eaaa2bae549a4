import type {ReactNode} from 'react';

import {Screen} from '@/components/Screen';

export function NearbyScreen(): ReactNode {
  return <Screen />;
}
