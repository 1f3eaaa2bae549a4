import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {countTargetMoves} from '@/domain/changes';
import type {ProjectDetail} from '@/domain/types';
import {formatDate} from '@/i18n/formatDates';

import {AppText} from '../AppText';
import {ChangeDescription} from '../ChangeDescription';
import {Section} from '../Section';
import {TextButton} from '../TextButton';

const COLLAPSED_ROW_COUNT = 5;

export function ChangeHistory({project}: {project: ProjectDetail}): ReactNode {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // New sources already appear, with their dates, in the source list.
  const changes = project.changes.filter(({kind}) => kind !== 'source');
  if (changes.length === 0) {
    return null;
  }

  const moveCount = countTargetMoves(changes);
  const visibleChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section
      title={t('detail.change.historyTitle')}
      caption={moveCount > 0 ? t('detail.change.targetMoves', {count: moveCount}) : undefined}>
      {visibleChanges.map(change => (
        <View key={change.id} accessible className="gap-0.5 px-gutter py-2">
          <AppText variant="badge" weight="regular" color="secondary">
            {formatDate(change.at)}
          </AppText>
          <ChangeDescription change={change} project={project} variant="body" />
        </View>
      ))}
      {visibleChanges.length < changes.length && (
        <TextButton
          label={t('detail.change.showAll', {count: changes.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
