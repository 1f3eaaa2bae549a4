import type {ReactNode} from 'react';

import {Screen} from '@/components/Screen';

export function LineDetailScreen(): ReactNode {
  return <Screen />;
}
