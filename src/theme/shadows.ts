import type {ViewStyle} from 'react-native';

/** For controls that float above the map or the content. The white ring shows in the dark theme. */
export const FLOATING_SHADOW: ViewStyle = {
  boxShadow: '0 2px 10px rgba(10, 14, 25, 0.16), 0 0 0 1px rgba(255, 255, 255, 0.12)',
};
