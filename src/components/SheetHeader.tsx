import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from './AppText';
import {IconButton} from './IconButton';

export interface SheetHeaderProps {
  title: string;
  description?: string;
  onClose: () => void;
}

export function SheetHeader({title, description, onClose}: SheetHeaderProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="pb-2">
      <View className="flex-row items-center pl-gutter pr-2">
        <AppText role="heading" variant="headline" className="flex-1">
          {title}
        </AppText>
        <IconButton icon={X} label={t('common.action.close')} onPress={onClose} />
      </View>
      {description !== undefined && (
        <AppText color="secondary" className="px-gutter">
          {description}
        </AppText>
      )}
    </View>
  );
}
