import type {PropsWithChildren, ReactNode} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';

import type {Box} from '../geometry';
import {getTouchBox} from '../symbols/symbolMetrics';
import type {MapSymbol} from '../symbols/types';

const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

interface AccessibleSymbolProps {
  symbol: MapSymbol;
  /** A symbol in the margin around the viewport is hidden from screen readers. */
  isInViewport: boolean;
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

/** Grows a view of the size of `box` to its touch target, without moving its content. */
function getTouchTargetStyle(box: Box): ViewStyle {
  const touchBox = getTouchBox(box);
  const paddingHorizontal = box.left - touchBox.left;
  const paddingVertical = box.top - touchBox.top;
  return {
    paddingHorizontal,
    paddingVertical,
    marginHorizontal: -paddingHorizontal,
    marginVertical: -paddingVertical,
  };
}

export function AccessibleSymbol({
  symbol,
  isInViewport,
  onPress,
  children,
}: PropsWithChildren<AccessibleSymbolProps>): ReactNode {
  const {content, groupKey, box} = symbol;
  const label = getAccessibilityLabel(symbol);

  const isUserPosition = content.kind === 'marker' && content.marker.kind === 'user';
  const roleProps: ViewProps =
    onPress && !isUserPosition
      ? {
          role: 'button',
          accessibilityActions: ACCESSIBILITY_ACTIONS,
          onAccessibilityAction: onPress,
          // iOS reports an activation here instead of as an action.
          onAccessibilityTap: onPress,
        }
      : {role: 'img'};
  const accessibilityProps: ViewProps =
    label && isInViewport
      ? {accessible: true, 'aria-label': label, ...roleProps}
      : {'aria-hidden': true};

  return (
    <View testID={`map-${groupKey}`} style={getTouchTargetStyle(box)} {...accessibilityProps}>
      <View>{children}</View>
    </View>
  );
}
