import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {SectionDivider} from '@/components/SectionDivider';
import type {Complex} from '@/domain/types';
import {formatNumber} from '@/i18n/formatNumbers';
import {joinLabels} from '@/i18n/joinLabels';

import {Fact} from './Fact';
import {RatioFact} from './RatioFact';

export function ComplexSummary({complex}: {complex: Complex}): ReactNode {
  const {t} = useTranslation();
  const {name, address, completionYear, households, floorAreaRatio, coverageRatio} = complex;
  const completion = completionYear !== null && t('complex.completionYear', {year: completionYear});
  return (
    <>
      <View className="px-gutter pt-2">
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        <AppText variant="label" weight="regular" color="secondary" className="mt-0.5">
          {joinLabels(address, completion)}
        </AppText>
        <View className="mt-3 flex-row overflow-hidden rounded-card bg-muted">
          <View accessible className="grow px-1">
            <Fact
              name={t('complex.households')}
              value={households ? formatNumber(households) : null}
            />
          </View>
          <View className="my-3 w-px bg-border" />
          <RatioFact ratio="floorAreaRatio" percent={floorAreaRatio} />
          <View className="my-3 w-px bg-border" />
          <RatioFact ratio="coverageRatio" percent={coverageRatio} />
        </View>
      </View>
      <SectionDivider />
    </>
  );
}
