import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {FavoriteButton} from '@/components/FavoriteButton';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {ProjectBadges} from '@/components/ProjectBadges';
import {StageTimeline} from '@/components/StageTimeline';
import type {Project} from '@/domain/types';
import {createProjectReference} from '@/domain/userData';
import {useOpenRecord} from '@/hooks/useOpenRecord';
import {useToday} from '@/hooks/useToday';
import {formatMonthsWithoutNews, formatPrecision, formatProjectTitle} from '@/i18n/formatProject';

const PRECISION_ICONS = {exact: MapPin, approximate: CircleDashed, unknown: MapPinOff};

export function ProjectSummary({
  project,
  onClose,
}: {
  project: Project;
  onClose: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const openRecord = useOpenRecord();
  const record = createProjectReference(project);
  const facts = [
    {icon: PRECISION_ICONS[project.precision], text: formatPrecision(t, project)},
    {icon: Clock, text: formatMonthsWithoutNews(t, project, today)},
  ];
  return (
    <>
      <View className="flex-row items-start pl-gutter pr-2">
        <View className="flex-1 py-2.5">
          <ProjectBadges project={project} />
        </View>
        <IconButton icon={X} label={t('common.action.close')} onPress={onClose} />
      </View>
      <View className="gap-1.5 px-gutter pb-4">
        <AppText role="heading" variant="headline" numberOfLines={3}>
          {formatProjectTitle(t, project)}
        </AppText>
        <View className="flex-row flex-wrap gap-x-3 gap-y-1">
          {facts.map(({icon, text}) => (
            <View key={text} className="max-w-full flex-row items-center gap-1">
              <Icon icon={icon} size={14} color="secondary" />
              <AppText variant="caption" color="secondary" className="shrink">
                {text}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      <StageTimeline project={project} />
      <View className="flex-row items-center gap-2 px-gutter pt-5">
        <FavoriteButton variant="tile" record={record} />
        <Button isFlexible label={t('map.details')} onPress={() => openRecord(record)} />
      </View>
    </>
  );
}
