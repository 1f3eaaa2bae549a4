import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Note} from '@/components/Note';
import {Section} from '@/components/Section';
import type {ProjectDetail} from '@/domain/types';
import {useOpenRecord} from '@/hooks/useOpenRecord';
import {formatPrecision} from '@/i18n/formatProject';

import {SiteMap} from './SiteMap';

export function LocationSection({project}: {project: ProjectDetail}): ReactNode {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const {address, precision, regionCode, regionLabel} = project;
  return (
    <Section title={t('detail.location.title')} caption={formatPrecision(t, project)}>
      {precision !== 'unknown' && <SiteMap project={project} precision={precision} />}
      <AppText selectable weight="medium" className="px-gutter pt-3">
        {address ?? regionLabel}
      </AppText>
      {precision === 'approximate' && (
        <Note icon={CircleDashed} text={t('detail.location.approximateNote')} />
      )}
      {precision === 'unknown' && <Note icon={MapPinOff} text={t('detail.location.unknownNote')} />}
      <View className="px-gutter pb-1 pt-4">
        <Button
          variant="secondary"
          label={t('detail.location.openRegion', {region: regionLabel})}
          onPress={() => openRecord({kind: 'region', refId: regionCode})}
        />
      </View>
    </Section>
  );
}
