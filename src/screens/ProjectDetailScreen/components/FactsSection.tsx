import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Note} from '@/components/Note';
import {Section} from '@/components/Section';
import type {ProjectDetail} from '@/domain/types';

import {listFacts} from '../listFacts';

export function FactsSection({project}: {project: ProjectDetail}): ReactNode {
  const {t} = useTranslation();
  const facts = listFacts(t, project);
  const hasAssignedPupils =
    project.subtype === 'school' && !project.facts.officialKind?.includes('대학');
  if (facts.length === 0) {
    return null;
  }
  return (
    <Section title={t('detail.facts.title')}>
      {facts.map(({label, value}) => (
        <View key={label} accessible testID="fact" className="flex-row gap-4 px-gutter py-1.5">
          <AppText color="secondary">{label}</AppText>
          <AppText
            weight={value === null ? 'regular' : 'semibold'}
            color={value === null ? 'secondary' : 'foreground'}
            className="flex-1 text-right">
            {value ?? t('common.missingValue')}
          </AppText>
        </View>
      ))}
      {hasAssignedPupils && <Note text={t('project.schoolNote')} />}
    </Section>
  );
}
