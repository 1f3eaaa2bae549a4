import type {ViewStyle} from 'react-native';

/** For controls that float above the map or the content. */
export const FLOATING_SHADOW: ViewStyle = {boxShadow: '0 2px 10px rgba(10, 14, 25, 0.16)'};
