import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {TextButton} from '@/components/TextButton';

const COLLAPSED_ROW_COUNT = 5;

export function ResultGroup({
  title,
  children: rows,
}: {
  title: string;
  children: ReactElement[];
}): ReactNode {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) {
    return null;
  }
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = rows.length - visibleRows.length;
  return (
    <>
      <AppText
        role="heading"
        variant="caption"
        weight="semibold"
        color="secondary"
        className="px-gutter pb-1 pt-4">
        {title}
      </AppText>
      {visibleRows}
      {hiddenCount > 0 && (
        <TextButton
          color="secondary"
          label={t('search.showMore', {count: hiddenCount})}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
