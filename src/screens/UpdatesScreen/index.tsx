import type {ReactNode} from 'react';

import {Screen} from '@/components/Screen';

export function UpdatesScreen(): ReactNode {
  return <Screen />;
}
