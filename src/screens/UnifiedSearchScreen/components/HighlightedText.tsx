import type {ReactNode} from 'react';

import {AppText} from '@/components/AppText';

export function HighlightedText({text, pattern}: {text: string; pattern: RegExp}): ReactNode {
  // `pattern` has one capture group, so `split` returns the matches at the odd indexes.
  return text.split(pattern).map((part, index) =>
    index % 2 === 1 ? (
      <AppText key={index} variant="item" color="highlight">
        {part}
      </AppText>
    ) : (
      part
    ),
  );
}
