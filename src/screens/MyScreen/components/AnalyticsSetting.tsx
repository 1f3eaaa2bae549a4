import {useAtom} from 'jotai';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {isAnalyticsEnabledAtom} from '@/atoms/settings';
import {AppText} from '@/components/AppText';
import {SwitchTrack} from '@/components/SwitchTrack';
import {useSaveUserData} from '@/hooks/useSaveUserData';

export function AnalyticsSetting(): ReactNode {
  const {t} = useTranslation();
  const [isEnabled, setIsEnabled] = useAtom(isAnalyticsEnabledAtom);
  const saveUserData = useSaveUserData();
  return (
    <Pressable
      role="switch"
      aria-checked={isEnabled}
      onPress={() => saveUserData(() => setIsEnabled(!isEnabled))}
      className="flex-row items-center gap-3 px-gutter py-3 active:bg-muted">
      <View className="flex-1 gap-0.5">
        <AppText variant="item" weight="medium">
          {t('my.settings.analytics')}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t('my.settings.analyticsHint')}
        </AppText>
      </View>
      <SwitchTrack isOn={isEnabled} />
    </Pressable>
  );
}
