import type {ReactNode} from 'react';

import {Screen} from '@/components/Screen';

export function ProjectDetailScreen(): ReactNode {
  return <Screen />;
}
