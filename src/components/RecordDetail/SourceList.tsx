import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {trackEventAtom} from '@/atoms/analytics';
import type {Source} from '@/domain/types';
import {formatDate} from '@/i18n/formatDates';
import {joinLabels} from '@/i18n/joinLabels';

import {Icon} from '../Icon';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';
import {Section} from '../Section';

export function SourceList({sources}: {sources: Source[]}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const trackEvent = useSetAtom(trackEventAtom);
  return (
    <Section title={t('detail.sources.title')}>
      {sources.map(({title, issuer, publishedAt, url, isDataset}, index) => (
        <ListRow
          key={index}
          testID="source-row"
          leading={<IconTile icon={isDataset ? Database : FileText} />}
          title={title}
          subtitle={joinLabels(
            issuer,
            formatDate(publishedAt),
            isDataset && t('detail.sources.dataset'),
          )}
          trailing={<Icon icon={ChevronRight} size={18} color="secondary" />}
          onPress={() => {
            trackEvent({name: 'source_opened'});
            navigation.navigate('SourceBrowser', {url, title});
          }}
        />
      ))}
    </Section>
  );
}
