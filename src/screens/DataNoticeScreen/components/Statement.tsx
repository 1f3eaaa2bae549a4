import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconTile} from '@/components/IconTile';
import {ANALYTICS_RETENTION_DAYS} from '@/domain/publishedRules';
import type {notice} from '@/i18n/ko/notice';

interface StatementProps {
  icon: LucideIcon;
  topic: keyof typeof notice.statement;
}

export function Statement({icon, topic}: StatementProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View accessible className="flex-row gap-3 px-gutter py-2.5">
      <IconTile icon={icon} />
      <View className="flex-1 gap-0.5">
        <AppText variant="item">{t(`notice.statement.${topic}.title`)}</AppText>
        <AppText variant="label" weight="regular" color="secondary">
          {t(`notice.statement.${topic}.text`, {retentionDays: ANALYTICS_RETENTION_DAYS})}
        </AppText>
      </View>
    </View>
  );
}
