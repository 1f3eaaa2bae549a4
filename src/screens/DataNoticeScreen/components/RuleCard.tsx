import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {TYPE_BY_SUBTYPE} from '@/domain/classification';
import {listSizeRules} from '@/domain/publishedRules';
import type {Subtype} from '@/domain/types';
import {SUBTYPE_ICONS} from '@/theme/icons';

import {Definition} from './Definition';
import {Thresholds} from './Thresholds';

export function RuleCard({subtype}: {subtype: Subtype}): ReactNode {
  const {t} = useTranslation();
  const sizeRules = listSizeRules(subtype);
  return (
    <View
      testID={`rule-card-${subtype}`}
      className="mx-gutter mt-2 gap-1.5 rounded-card border border-border p-3.5">
      <View className="flex-row items-center gap-1.5 pb-0.5">
        <Icon icon={SUBTYPE_ICONS[subtype]} size={18} color={TYPE_BY_SUBTYPE[subtype]} />
        <AppText role="heading" variant="item" className="flex-1">
          {t(`project.subtype.${subtype}`)}
        </AppText>
      </View>
      <Definition term={t('project.stage.confirmed')} text={t(`notice.confirmedAt.${subtype}`)} />
      <Definition term={t('project.stage.completed')} text={t(`project.completion.${subtype}`)} />
      {sizeRules.length === 0 && (
        <Definition term={t('notice.rules.size')} text={t('notice.rules.setByEditor')} />
      )}
      {sizeRules.map(({metric, thresholds}, index) => (
        <View key={metric} className="gap-1.5">
          <Definition
            term={t(index === 0 ? 'notice.rules.size' : 'notice.rules.fallbackSize')}
            text={t(`notice.metric.${metric}`)}
          />
          <Thresholds thresholds={thresholds} />
        </View>
      ))}
    </View>
  );
}
