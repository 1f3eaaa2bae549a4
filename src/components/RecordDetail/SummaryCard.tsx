import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ProjectDetail} from '@/domain/types';
import {useToday} from '@/hooks/useToday';
import {formatDate} from '@/i18n/formatDates';
import {formatNumber} from '@/i18n/formatNumbers';
import {formatMonthsWithoutNews} from '@/i18n/formatProject';
import {joinLabels} from '@/i18n/joinLabels';

import {AppText} from '../AppText';

function SummaryCell({value, caption}: {value: string; caption: string}): ReactNode {
  return (
    <View accessible className="shrink grow gap-0.5">
      <AppText weight="bold">{value}</AppText>
      <AppText variant="badge" weight="regular" color="secondary">
        {caption}
      </AppText>
    </View>
  );
}

/** The grade with its size, and the time since the last news. They stack when too wide. */
export function SummaryCard({project}: {project: ProjectDetail}): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const {grade, size, lastActivityAt} = project;
  const sizeText = size
    ? t(`detail.size.${size.metric}`, {value: formatNumber(size.value)})
    : t('detail.sizeUnpublished');
  return (
    <View className="mx-gutter my-4 flex-row flex-wrap gap-x-5 gap-y-3 rounded-card bg-muted px-4 py-3">
      <SummaryCell
        value={joinLabels(t('project.grade', {grade}), sizeText)}
        caption={t('project.gradeCaption')}
      />
      <SummaryCell
        value={formatMonthsWithoutNews(t, project, today)}
        caption={t('detail.lastNews', {date: formatDate(lastActivityAt)})}
      />
    </View>
  );
}
