import Info from 'lucide-react-native/icons/info';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Sheet} from '@/components/Sheet';
import {SheetContent} from '@/components/SheetContent';
import {formatNumber} from '@/i18n/formatNumbers';

import {AreaBar} from './AreaBar';
import {Fact} from './Fact';

const SITE_PERCENT = 100;

interface RatioFactProps {
  ratio: 'floorAreaRatio' | 'coverageRatio';
  percent: number | null;
}

/** A ratio whose press opens its explanation. */
export function RatioFact({ratio, percent}: RatioFactProps): ReactNode {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const name = t(`complex.${ratio}.name`);
  const maxPercent = Math.max(SITE_PERCENT, percent ?? 0);
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('complex.explainHint')}
        onPress={() => setIsSheetOpen(true)}
        className="shrink grow bg-muted px-0.5 active:bg-fill">
        <Fact name={name} value={percent ? `${formatNumber(percent)}%` : null} icon={Info} />
      </Pressable>
      <Sheet isOpen={isSheetOpen} onClose={closeSheet}>
        <SheetContent
          title={name}
          description={t(`complex.${ratio}.explanation`)}
          onClose={closeSheet}>
          <View className="mx-gutter my-2 gap-4 rounded-card bg-muted p-4">
            {percent ? (
              <>
                <AreaBar
                  label={t('complex.siteArea')}
                  percent={SITE_PERCENT}
                  maxPercent={maxPercent}
                  color="outline"
                />
                <AreaBar
                  label={t(`complex.${ratio}.measuredArea`)}
                  percent={percent}
                  maxPercent={maxPercent}
                  color="primary"
                />
              </>
            ) : (
              <AppText color="secondary">{t('complex.missingRatio')}</AppText>
            )}
          </View>
        </SheetContent>
      </Sheet>
    </>
  );
}
