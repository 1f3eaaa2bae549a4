import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';

import type {TileSetName} from '../tiles/types';
import {useMapPalette} from '../useMapPalette';

const BACKGROUND_ALPHA_HEX = 'CC';

export function Attribution({tileSetName}: {tileSetName: TileSetName}): ReactNode {
  const {t} = useTranslation();
  const {land} = useMapPalette();
  return (
    <View
      className="absolute bottom-0 left-0 rounded-tr-badge py-px pl-2.5 pr-1.5"
      style={{backgroundColor: land + BACKGROUND_ALPHA_HEX}}>
      <AppText
        variant="footnote"
        color="secondary"
        allowFontScaling={false}
        style={{fontSize: 9.5}}>
        {t(`mapView.attribution.${tileSetName}`)}
      </AppText>
    </View>
  );
}
