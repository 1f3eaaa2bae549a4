import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {useRefresh} from '@/hooks/useRefresh';
import {useTheme} from '@/theme/ThemeProvider';

export function RefreshPositionButton({onRefresh}: {onRefresh: () => Promise<void>}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {isRefreshing, startRefresh} = useRefresh(onRefresh);
  if (isRefreshing) {
    return (
      <View className="size-touch items-center justify-center">
        <ActivityIndicator aria-label={t('nearby.locating')} color={colors.foreground} />
      </View>
    );
  }
  return (
    <IconButton icon={LocateFixed} label={t('nearby.refreshPosition')} onPress={startRefresh} />
  );
}
