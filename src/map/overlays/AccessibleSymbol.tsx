import type {PropsWithChildren, ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

import type {MapSymbol} from '../symbols/types';

const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

interface AccessibleSymbolProps {
  symbol: MapSymbol;
  /** Called for a screen reader's activation. Touches go through the map's hit testing. */
  onPress?: () => void;
}

function getAccessibilityLabel({content}: MapSymbol): string | undefined {
  if (content.kind === 'marker') {
    const {marker} = content;
    return marker.accessibilityLabel ?? ('label' in marker ? marker.label : undefined);
  }
  return content.kind === 'lineLabel' ? content.text : undefined;
}

export function AccessibleSymbol({
  symbol,
  onPress,
  children,
}: PropsWithChildren<AccessibleSymbolProps>): ReactNode {
  const {content, groupKey} = symbol;
  const label = getAccessibilityLabel(symbol);
  const isRecord = content.kind === 'marker' || content.kind === 'lineLabel';
  const isUserPosition = content.kind === 'marker' && content.marker.kind === 'user';
  const roleProps: ViewProps =
    onPress && !isUserPosition
      ? {
          role: 'button',
          accessibilityActions: ACCESSIBILITY_ACTIONS,
          onAccessibilityAction: onPress,
        }
      : {role: 'img'};
  const accessibilityProps: ViewProps = label
    ? {accessible: true, 'aria-label': label, ...roleProps}
    : {'aria-hidden': true};

  return (
    <View testID={isRecord ? `map-${groupKey}` : undefined} {...accessibilityProps}>
      {children}
    </View>
  );
}
