import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {ListRow} from '@/components/ListRow';
import {Note} from '@/components/Note';
import {Section} from '@/components/Section';
import {PROJECT_TYPES} from '@/domain/classification';
import {joinLabels} from '@/i18n/joinLabels';

const CREDITS = [
  {
    use: 'streets',
    name: '© OpenStreetMap contributors',
    license: 'ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    use: 'tileSchema',
    name: '© OpenMapTiles',
    license: 'CC BY 4.0',
    url: 'https://openmaptiles.org/',
  },
  {
    use: 'boundaries',
    name: 'TENQUBE react-korea-bubble-map',
    license: 'MIT',
    url: 'https://github.com/tenqube/react-korea-bubble-map',
  },
  {
    use: 'font',
    name: 'Pretendard',
    license: 'SIL OFL 1.1',
    url: 'https://github.com/orioncactus/pretendard',
  },
  {use: 'icons', name: 'Lucide', license: 'ISC', url: 'https://lucide.dev/license'},
] as const;

export function CreditSections(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sources = [
    ...PROJECT_TYPES.map(type => ({
      subject: t(`project.type.${type}`),
      publishers: t(`notice.sources.${type}`),
    })),
    {subject: t('my.favorites.kind.complex'), publishers: t('notice.sources.complexes')},
    {subject: t('my.favorites.kind.region'), publishers: t('notice.sources.regions')},
  ];
  return (
    <>
      <Section title={t('notice.sources.title')}>
        {sources.map(({subject, publishers}) => (
          <View key={subject} accessible className="px-gutter py-1.5">
            <AppText weight="semibold">{subject}</AppText>
            <AppText variant="label" weight="regular" color="secondary">
              {publishers}
            </AppText>
          </View>
        ))}
        <Note text={t('notice.sources.note')} />
      </Section>
      <Section title={t('notice.credits.title')}>
        {CREDITS.map(({use, name, license, url}) => (
          <ListRow
            key={use}
            title={name}
            subtitle={joinLabels(t(`notice.credits.${use}`), license)}
            trailing={<Icon icon={ChevronRight} size={18} color="secondary" />}
            onPress={() => navigation.navigate('SourceBrowser', {url, title: name})}
          />
        ))}
      </Section>
    </>
  );
}
