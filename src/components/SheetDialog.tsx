import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

/** The root of a Sheet's content. The VoiceOver escape gesture calls `onClose`. */
export function SheetDialog({onClose, ...viewProps}: ViewProps & {onClose: () => void}): ReactNode {
  // React Native flattens a view that has only layout props, and would drop the handler with it.
  return <View role="dialog" collapsable={false} onAccessibilityEscape={onClose} {...viewProps} />;
}
