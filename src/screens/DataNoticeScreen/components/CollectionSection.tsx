import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Section} from '@/components/Section';

import {Statement} from './Statement';

export function CollectionSection(): ReactNode {
  const {t} = useTranslation();
  return (
    <Section title={t('notice.collectionTitle')}>
      <Statement icon={ShieldCheck} topic="identity" />
      <Statement icon={Smartphone} topic="local" />
      <Statement icon={Send} topic="requests" />
      <Statement icon={ChartNoAxesColumn} topic="analytics" />
    </Section>
  );
}
