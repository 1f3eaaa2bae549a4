import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Badge} from '@/components/Badge';
import {Icon} from '@/components/Icon';
import type {RegionGroup} from '@/domain/changeFeed';
import {useOpenRecord} from '@/hooks/useOpenRecord';

interface RegionHeadingProps {
  group: RegionGroup;
  hasDivider: boolean;
}

export function RegionHeading({group, hasDivider}: RegionHeadingProps): ReactNode {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  return (
    <>
      {hasDivider && <View className="my-2 h-2 bg-muted" />}
      <Pressable
        role="button"
        testID="region-heading"
        onPress={() => openRecord({kind: 'region', refId: group.regionCode})}
        className="min-h-touch flex-row items-center gap-0.5 pl-gutter pr-4 active:bg-muted">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5">
          <AppText variant="section" className="shrink">
            {group.regionLabel}
          </AppText>
          {group.isHomeRegion && <Badge label={t('updates.homeRegion')} />}
        </View>
        <AppText variant="caption" color="secondary">
          {t('updates.projectCount', {count: group.changedProjects.length})}
        </AppText>
        <Icon icon={ChevronRight} size={16} color="secondary" />
      </Pressable>
    </>
  );
}
