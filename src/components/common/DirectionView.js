import { View } from 'react-native';

/** Sets the layout direction of its subtree. Yoga reads `style.direction`; the DOM reads `dir`. */
export const DirectionView = ({ direction, style, ...viewProps }) => (
  <View {...viewProps} dir={direction} style={[style, { direction }]} />
);
