import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { FADE_IN, SELECTION_TRANSITION } from '../../theme/motion';

/** Fills the screen behind a sheet or menu, and closes it when pressed. */
export const Backdrop = ({ isDimmed, onPress }) => {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const scrimStyle = {
    backgroundColor: colors.scrim,
    opacity: isDimmed ? 1 : 0,
  };

  return (
    <Pressable
      role="button"
      aria-label={t('dismiss')}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          scrimStyle,
          FADE_IN,
          SELECTION_TRANSITION,
        ]}
      />
    </Pressable>
  );
};
