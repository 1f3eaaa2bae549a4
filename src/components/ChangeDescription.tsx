import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {match, P} from 'ts-pattern';

import type {ChangeEvent, Project} from '@/domain/types';
import {formatChange} from '@/i18n/formatChange';
import type {ColorName} from '@/theme/colors';
import type {TextVariant} from '@/theme/typography';

import {AppText} from './AppText';

interface ChangeDescriptionProps {
  change: ChangeEvent;
  project: Project;
  variant: TextVariant;
}

/** The old value, an arrow and the emphasized new value. */
export function ChangeDescription({change, project, variant}: ChangeDescriptionProps): ReactNode {
  const {t} = useTranslation();
  const {label, oldText, newText} = formatChange(t, change, project.subtype);
  const color = match(change)
    .returnType<ColorName>()
    .with({kind: P.union('created', 'stage')}, () => project.type)
    .with({newValue: {lifecycleStatus: P.union('suspended', 'cancelled')}}, () => 'danger')
    .otherwise(() => 'foreground');
  return (
    <AppText variant={variant} color="secondary">
      {label !== null && `${label} `}
      {oldText !== null && `${oldText} → `}
      <AppText variant={variant} weight="semibold" color={color}>
        {newText}
      </AppText>
    </AppText>
  );
}
