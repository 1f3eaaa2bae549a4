import {useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {type Toast, toastAtom} from '@/atoms/toast';

/** Returns a function that runs a storage `write`, then shows `successToast` or the failure. */
export function useSaveUserData(): (write: () => void, successToast?: Toast) => void {
  const {t} = useTranslation();
  const showToast = useSetAtom(toastAtom);
  return (write, successToast) => {
    try {
      write();
    } catch {
      showToast({message: t('common.state.saveFailed')});
      return;
    }
    if (successToast) {
      showToast(successToast);
    }
  };
}
