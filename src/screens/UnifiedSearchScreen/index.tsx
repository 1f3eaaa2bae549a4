import type {ReactNode} from 'react';

import {Screen} from '@/components/Screen';

export function UnifiedSearchScreen(): ReactNode {
  return <Screen />;
}
