import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {SheetHeader} from '@/components/SheetHeader';
import type {Home} from '@/domain/userData';
import {useIsHome} from '@/hooks/useIsHome';
import {useSetHome} from '@/hooks/useSetHome';
import {joinLabels} from '@/i18n/joinLabels';

interface AddressSummaryProps {
  address: Home;
  isApproximate: boolean;
  onClose: () => void;
}

export function AddressSummary({address, isApproximate, onClose}: AddressSummaryProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const setHome = useSetHome();
  const isHome = useIsHome(address);
  const {label, regionLabel} = address;
  return (
    <>
      <SheetHeader
        title={label}
        description={joinLabels(regionLabel, isApproximate && t('project.precision.approximate'))}
        onClose={onClose}
      />
      <View className="gap-2 px-gutter pt-3">
        <Button
          icon={List}
          label={t('map.address.nearby')}
          onPress={() => navigation.navigate('Nearby', {origin: address})}
        />
        <Button
          variant="secondary"
          icon={isHome ? Check : House}
          label={t(isHome ? 'map.address.isHome' : 'common.home.set')}
          isDisabled={isHome}
          onPress={() => setHome(address, onClose)}
        />
      </View>
    </>
  );
}
