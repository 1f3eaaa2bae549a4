import type {ReactNode} from 'react';

import {Screen} from '@/components/Screen';

export function RegionsScreen(): ReactNode {
  return <Screen />;
}
