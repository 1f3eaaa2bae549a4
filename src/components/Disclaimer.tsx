import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from './AppText';

export function Disclaimer(): ReactNode {
  const {t} = useTranslation();
  return (
    <AppText variant="caption" color="secondary" className="px-gutter py-5">
      {t('common.disclaimer')}
    </AppText>
  );
}
