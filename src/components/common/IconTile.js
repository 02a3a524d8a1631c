import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';

const CORNER_RADIUS_RATIO = 0.3;
const MIN_ICON_SIZE = 18;

export const IconTile = ({
  icon,
  tint = 'neutral',
  size = 40,
  isMirrored = false,
}) => {
  const { tints } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: Math.round(size * CORNER_RADIUS_RATIO),
    backgroundColor: tints[tint].background,
  };

  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon
        icon={icon}
        tint={tint}
        size={Math.max(size / 2, MIN_ICON_SIZE)}
        isMirrored={isMirrored}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
