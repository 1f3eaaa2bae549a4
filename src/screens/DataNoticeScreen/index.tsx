import FileText from 'lucide-react-native/icons/file-text';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {useBottomPadding} from '@/hooks/useBottomPadding';

import {CollectionSection} from './components/CollectionSection';
import {CreditSections} from './components/CreditSections';
import {RuleSection} from './components/RuleSection';
import {StageSection} from './components/StageSection';
import {Statement} from './components/Statement';

export function DataNoticeScreen(): ReactNode {
  const {t} = useTranslation();
  const paddingBottom = useBottomPadding();
  return (
    <Screen>
      <ScreenHeader title={t('notice.title')} hasDivider />
      <ScrollView contentContainerStyle={{paddingTop: 12, paddingBottom}}>
        <Statement icon={TriangleAlert} topic="uncertainty" />
        <Statement icon={FileText} topic="facts" />
        <Statement icon={SearchX} topic="coverage" />
        <StageSection />
        <RuleSection />
        <CollectionSection />
        <CreditSections />
      </ScrollView>
    </Screen>
  );
}
