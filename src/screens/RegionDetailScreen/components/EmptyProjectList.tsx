import {useNavigation} from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {StateMessage} from '@/components/StateMessage';

/** Without `onClearFilter`, the region has no project at all. */
export function EmptyProjectList({onClearFilter}: {onClearFilter?: () => void}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage
      isInline
      icon={LayoutGrid}
      title={t('project.emptyList')}
      description={t('regions.list.emptyHint')}>
      <Button
        variant="secondary"
        label={t(onClearFilter ? 'project.showAll' : 'regions.list.pickAnother')}
        onPress={
          onClearFilter ?? (() => navigation.navigate('Tabs', {screen: 'Regions'}, {pop: true}))
        }
      />
    </StateMessage>
  );
}
