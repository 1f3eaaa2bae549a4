import type {ReactNode} from 'react';

import {Screen} from '@/components/Screen';

export function ComplexDetailScreen(): ReactNode {
  return <Screen />;
}
