import type {ReactNode} from 'react';

import {AppText} from '@/components/AppText';

/** Emphasizes matches by weight and a neutral background, because color means project type. */
export function HighlightedText({text, pattern}: {text: string; pattern: RegExp}): ReactNode {
  // `pattern` has one capture group, so `split` returns the matches at the odd indexes.
  return text.split(pattern).map((part, index) =>
    index % 2 === 1 ? (
      <AppText key={index} testID="search-match" variant="item" weight="bold" className="bg-fill">
        {part}
      </AppText>
    ) : (
      <AppText key={index} variant="item" weight="regular">
        {part}
      </AppText>
    ),
  );
}
