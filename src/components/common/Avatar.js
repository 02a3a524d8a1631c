import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { BilingualText } from './BilingualText';

export const Avatar = ({ email, tint = 'primary' }) => {
  const { tints } = useTheme();

  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: tints[tint].background }]}
    >
      <BilingualText
        variant="label"
        tint={tint}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {email[0].toUpperCase()}
      </BilingualText>
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: 20,
  },
});
