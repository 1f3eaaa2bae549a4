import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Note} from '@/components/Note';
import {Section} from '@/components/Section';
import {STAGE_NAMES} from '@/domain/classification';

export function StageSection(): ReactNode {
  const {t} = useTranslation();
  return (
    <Section title={t('notice.stages.title')}>
      {STAGE_NAMES.map((stage, index) => (
        <View key={stage} accessible className="flex-row gap-3 px-gutter">
          <View className="items-center">
            <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-primary">
              <AppText variant="badge" color="on-primary">
                {index + 1}
              </AppText>
            </View>
            {stage !== 'completed' && <View className="w-0.5 flex-1 bg-border" />}
          </View>
          <View className="flex-1 pb-3">
            <AppText weight="semibold">{t(`project.stage.${stage}`)}</AppText>
            <AppText variant="label" weight="regular" color="secondary">
              {t(`notice.stages.${stage}`)}
            </AppText>
          </View>
        </View>
      ))}
      <Note text={t('notice.stages.note')} />
    </Section>
  );
}
