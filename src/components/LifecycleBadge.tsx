import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {LifecycleStatus} from '@/domain/types';

import {Badge} from './Badge';

/** Renders nothing for an active project. */
export function LifecycleBadge({status}: {status: LifecycleStatus}): ReactNode {
  const {t} = useTranslation();
  return (
    status !== 'active' && <Badge tone="danger" label={t(`project.lifecycleStatus.${status}`)} />
  );
}
