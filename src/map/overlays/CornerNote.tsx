import {clsx} from 'clsx';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';

import {useMapPalette} from '../useMapPalette';

const BACKGROUND_ALPHA_HEX = 'EB';
const TEXT_STYLE = {fontSize: 9.5};

/** Small print in a bottom corner of the map. */
export function CornerNote({
  corner,
  text,
  children,
}: PropsWithChildren<{corner: 'left' | 'right'; text: string}>): ReactNode {
  const {land} = useMapPalette();
  return (
    <View
      className={clsx(
        'absolute bottom-0 flex-row items-center gap-1 px-2 py-px',
        corner === 'left' ? 'left-0 rounded-tr-badge' : 'right-0 rounded-tl-badge',
      )}
      style={{backgroundColor: land + BACKGROUND_ALPHA_HEX}}>
      <AppText variant="footnote" color="secondary" allowFontScaling={false} style={TEXT_STYLE}>
        {text}
      </AppText>
      {children}
    </View>
  );
}
