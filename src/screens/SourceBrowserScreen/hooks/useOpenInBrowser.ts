import {useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {toastAtom} from '@/atoms/toast';
import {classifySourceUrl} from '@/domain/sourceUrl';
import {useServices} from '@/services/ServicesContext';

/** Returns a function that opens an http or https address in the system browser. */
export function useOpenInBrowser(): (url: string) => void {
  const {t} = useTranslation();
  const {openExternalUrl} = useServices();
  const showToast = useSetAtom(toastAtom);
  return url => {
    if (classifySourceUrl(url) !== 'blocked') {
      openExternalUrl(url).catch(() => showToast({message: t('browser.openFailed')}));
    }
  };
}
