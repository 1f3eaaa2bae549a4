import {useQueryClient} from '@tanstack/react-query';
import {useAtom, useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {getCellProjectsQueryOptions} from '@/api/projects';
import {confirmationAtom} from '@/atoms/confirmation';
import {homeAtom} from '@/atoms/home';
import {getSurroundingCells} from '@/domain/gridCells';
import type {Home} from '@/domain/userData';
import {useServices} from '@/services/ServicesContext';

import {useSaveUserData} from './useSaveUserData';

/** Returns a function that saves the home, after a confirmation if it replaces another. */
export function useSetHome(): (home: Home, onSaved?: () => void) => void {
  const {t} = useTranslation();
  const {api} = useServices();
  const queryClient = useQueryClient();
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
    // The home card needs these cells offline, even if the My tab has not been opened by then.
    for (const cell of getSurroundingCells(home)) {
      void queryClient.prefetchQuery(getCellProjectsQueryOptions(api, cell));
    }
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
