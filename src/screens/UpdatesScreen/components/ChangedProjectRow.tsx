import dayjs from 'dayjs';
import Heart from 'lucide-react-native/icons/heart';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {ChangeDescription} from '@/components/ChangeDescription';
import {Icon} from '@/components/Icon';
import {IconTile} from '@/components/IconTile';
import {LifecycleBadge} from '@/components/LifecycleBadge';
import {ListRow} from '@/components/ListRow';
import {UnseenDot} from '@/components/UnseenDot';
import type {ChangedProject} from '@/domain/changeFeed';
import {createProjectReference} from '@/domain/userData';
import {useOpenRecord} from '@/hooks/useOpenRecord';
import {formatProjectTitle} from '@/i18n/formatProject';
import {SUBTYPE_ICONS} from '@/theme/icons';

interface ChangedProjectRowProps extends ChangedProject {
  isFavorite: boolean;
  isNew: boolean;
}

/** One line per change, newest first. Changes of the same day share one date. */
export function ChangedProjectRow({
  project,
  changes,
  isFavorite,
  isNew,
}: ChangedProjectRowProps): ReactNode {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  return (
    <ListRow
      testID={`change-row-${project.id}`}
      leading={
        <View className="self-start">
          <IconTile icon={SUBTYPE_ICONS[project.subtype]} type={project.type} />
        </View>
      }
      title={formatProjectTitle(t, project)}
      titleAccessory={
        <>
          <LifecycleBadge status={project.lifecycleStatus} />
          {isFavorite && (
            <View role="img" aria-label={t('updates.favorite')}>
              <Icon icon={Heart} size={13} isFilled />
            </View>
          )}
          {isNew && <UnseenDot />}
        </>
      }
      onPress={() => openRecord(createProjectReference(project))}>
      {changes.map((change, index) => (
        <View key={change.id} className="flex-row gap-2">
          <View className="flex-1">
            <ChangeDescription change={change} project={project} variant="caption" />
          </View>
          {change.at !== changes[index - 1]?.at && (
            <AppText variant="caption" color="secondary">
              {dayjs(change.at).format(t('updates.datePattern'))}
            </AppText>
          )}
        </View>
      ))}
    </ListRow>
  );
}
