import type {ReactNode} from 'react';

import {Screen} from '@/components/Screen';

export function SourceBrowserScreen(): ReactNode {
  return <Screen />;
}
