import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Chip} from '@/components/Chip';
import {ChipRow} from '@/components/ChipRow';
import {Note} from '@/components/Note';
import {Section} from '@/components/Section';
import {getSubtypes, PROJECT_TYPES} from '@/domain/classification';

import {RuleCard} from './RuleCard';

export function RuleSection(): ReactNode {
  const {t} = useTranslation();
  const [selectedType, setSelectedType] = useState(PROJECT_TYPES[0]);
  return (
    <Section title={t('notice.rules.title')}>
      <AppText variant="label" weight="regular" color="secondary" className="px-gutter pb-2">
        {t('notice.rules.introduction')}
      </AppText>
      <View role="radiogroup">
        <ChipRow>
          {PROJECT_TYPES.map(type => (
            <Chip
              key={type}
              role="radio"
              type={type}
              label={t(`project.type.${type}`)}
              isSelected={type === selectedType}
              onPress={() => setSelectedType(type)}
            />
          ))}
        </ChipRow>
      </View>
      {getSubtypes(selectedType).map(subtype => (
        <RuleCard key={subtype} subtype={subtype} />
      ))}
      <Note text={t('notice.rules.note')} />
    </Section>
  );
}
