import type {ComponentProps, PropsWithChildren, ReactNode} from 'react';

import {SectionDivider} from './SectionDivider';
import {SectionHeader} from './SectionHeader';

export function Section({
  children,
  ...headerProps
}: PropsWithChildren<ComponentProps<typeof SectionHeader>>): ReactNode {
  return (
    <>
      <SectionDivider />
      <SectionHeader {...headerProps} />
      {children}
    </>
  );
}
