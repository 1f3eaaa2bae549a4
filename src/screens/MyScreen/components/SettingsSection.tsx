import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {languageSettingAtom, themeSettingAtom} from '@/atoms/settings';
import {SectionDivider} from '@/components/SectionDivider';

import {useClearLocalData} from '../hooks/useClearLocalData';
import {AnalyticsSetting} from './AnalyticsSetting';
import {ChoiceSetting} from './ChoiceSetting';
import {SettingRow} from './SettingRow';

// Each language is named in that language, so a user can find it from any other.
const LANGUAGE_NAMES = {ko: '한국어', en: 'English'};

export function SettingsSection(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const clearLocalData = useClearLocalData();
  const system = t('my.settings.system');
  return (
    <>
      <SectionDivider />
      <View className="pb-6 pt-2">
        <SettingRow label={t('notice.title')} onPress={() => navigation.navigate('DataNotice')} />
        <ChoiceSetting
          title={t('my.settings.language')}
          description={t('my.settings.languageHint')}
          settingAtom={languageSettingAtom}
          labels={{system, ...LANGUAGE_NAMES}}
        />
        <ChoiceSetting
          title={t('my.settings.theme')}
          settingAtom={themeSettingAtom}
          labels={{system, light: t('my.settings.light'), dark: t('my.settings.dark')}}
        />
        <AnalyticsSetting />
        <SettingRow isDestructive label={t('my.clear.label')} onPress={clearLocalData} />
      </View>
    </>
  );
}
