import type {ReactNode} from 'react';

import {Screen} from '@/components/Screen';

export function DataNoticeScreen(): ReactNode {
  return <Screen />;
}
