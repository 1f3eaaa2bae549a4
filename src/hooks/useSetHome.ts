import {useAtom, useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {confirmationAtom} from '@/atoms/confirmation';
import {homeAtom} from '@/atoms/home';
import type {Home} from '@/domain/userData';

import {useSaveUserData} from './useSaveUserData';

/** Returns a function that saves the home, after a confirmation if it replaces another. */
export function useSetHome(): (home: Home, onSaved?: () => void) => void {
  const {t} = useTranslation();
  const [currentHome, setHome] = useAtom(homeAtom);
  const requestConfirmation = useSetAtom(confirmationAtom);
  const saveUserData = useSaveUserData();

  function saveHome(home: Home, onSaved?: () => void): void {
    saveUserData(
      () => {
        setHome(home);
        onSaved?.();
      },
      {message: t('common.home.saved')},
    );
  }

  return (home, onSaved) => {
    if (!currentHome) {
      saveHome(home, onSaved);
      return;
    }
    requestConfirmation({
      title: t('common.home.replaceTitle'),
      message: t('common.home.replaceMessage', {current: currentHome.label, next: home.label}),
      confirmLabel: t('common.home.replace'),
      onConfirm: () => saveHome(home, onSaved),
    });
  };
}
