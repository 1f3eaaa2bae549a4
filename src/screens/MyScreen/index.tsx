import type {ReactNode} from 'react';

import {Screen} from '@/components/Screen';

export function MyScreen(): ReactNode {
  return <Screen />;
}
