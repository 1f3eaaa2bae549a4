import {useAtom, useSetAtom} from 'jotai';
import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {confirmationAtom} from '@/atoms/confirmation';
import {homeAtom} from '@/atoms/home';
import {BottomActionBar} from '@/components/BottomActionBar';
import {Button} from '@/components/Button';
import {FavoriteButton} from '@/components/FavoriteButton';
import type {Complex} from '@/domain/types';
import {createComplexHome, createComplexReference} from '@/domain/userData';
import {useSaveUserData} from '@/hooks/useSaveUserData';
import {useSetHome} from '@/hooks/useSetHome';

export function ComplexActionBar({complex}: {complex: Complex}): ReactNode {
  const {t} = useTranslation();
  const [home, writeHome] = useAtom(homeAtom);
  const setHome = useSetHome();
  const saveUserData = useSaveUserData();
  const requestConfirmation = useSetAtom(confirmationAtom);

  function confirmHomeRemoval(): void {
    requestConfirmation({
      title: t('complex.home.unsetTitle'),
      message: t('complex.home.unsetMessage'),
      confirmLabel: t('complex.home.unset'),
      onConfirm: () => saveUserData(() => writeHome(null), {message: t('complex.home.unsetDone')}),
    });
  }

  return (
    <BottomActionBar>
      <FavoriteButton variant="tile" record={createComplexReference(complex)} />
      {home?.complexId === complex.id ? (
        <Button
          isFlexible
          variant="secondary"
          icon={Check}
          label={t('complex.home.current')}
          onPress={confirmHomeRemoval}
        />
      ) : (
        <Button
          isFlexible
          icon={House}
          label={t('common.home.set')}
          onPress={() => setHome(createComplexHome(complex))}
        />
      )}
    </BottomActionBar>
  );
}
