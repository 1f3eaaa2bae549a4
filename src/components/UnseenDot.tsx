import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function UnseenDot(): ReactNode {
  const {t} = useTranslation();
  return (
    <View
      role="img"
      aria-label={t('updates.unseen')}
      className="size-[7px] rounded-full bg-danger"
    />
  );
}
