import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {PROJECT_TYPES} from '@/domain/classification';
import type {NearbyProject} from '@/domain/types';
import {MAX_COLUMN_FONT_SCALE} from '@/theme/typography';

const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

/** One tile per project type. The tiles have no counts while `items` is undefined. */
export function TypeCounts({items}: {items: NearbyProject[] | undefined}): ReactNode {
  const {t, i18n} = useTranslation();
  const {fontScale} = useWindowDimensions();
  // The English names and enlarged text need two rows.
  const isSingleRow = i18n.language === 'ko' && fontScale <= MAX_SINGLE_ROW_FONT_SCALE;
  return (
    <View className="mt-3.5 flex-row flex-wrap gap-1.5">
      {PROJECT_TYPES.map(type => (
        <View
          key={type}
          className={clsx(
            'grow rounded-field bg-card-fill py-2',
            isSingleRow
              ? 'basis-1/5 px-2.5'
              : 'basis-2/5 flex-row items-center justify-between px-2',
          )}>
          <AppText
            variant="badge"
            weight="medium"
            color="on-card-secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
            className="shrink">
            {t(`project.type.${type}`)}
          </AppText>
          <AppText variant="section" color="on-card">
            {items?.filter(({project}) => project.type === type).length ?? '–'}
          </AppText>
        </View>
      ))}
    </View>
  );
}
