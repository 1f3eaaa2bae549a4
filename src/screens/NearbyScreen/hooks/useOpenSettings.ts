import {useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {toastAtom} from '@/atoms/toast';
import {useServices} from '@/services/ServicesContext';
import type {SettingsPage} from '@/services/types';

export function useOpenSettings(): (page: SettingsPage) => void {
  const {t} = useTranslation();
  const {location} = useServices();
  const showToast = useSetAtom(toastAtom);
  return page => {
    location.openSettings(page).catch(() => showToast({message: t('nearby.settingsFailed')}));
  };
}
