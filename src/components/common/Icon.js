import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../context/LanguageContext';
import { useTheme } from '../../context/ThemeContext';

/** A decorative Lucide icon. `isMirrored` flips it in a right-to-left UI. */
export const Icon = ({
  icon: LucideIcon,
  size = 20,
  color = 'textSecondary',
  tint,
  strokeWidth = 2,
  isMirrored = false,
  isFilled = false,
}) => {
  const { colors, tints } = useTheme();
  const { isRtl } = useLanguage();
  const strokeColor = tint ? tints[tint].foreground : colors[color];

  return (
    <View aria-hidden style={isMirrored && isRtl && styles.mirrored}>
      <LucideIcon
        size={size}
        color={strokeColor}
        strokeWidth={strokeWidth}
        fill={isFilled ? strokeColor : 'none'}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
