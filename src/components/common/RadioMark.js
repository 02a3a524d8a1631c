import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

/** The circle of a radio button. The enclosing control carries the role and state. */
export const RadioMark = ({ isSelected, color = 'primary' }) => {
  const { colors } = useTheme();
  const borderColor = colors[isSelected ? color : 'borderStrong'];

  return (
    <View
      style={[styles.mark, isSelected && styles.selectedMark, { borderColor }]}
    />
  );
};

const styles = StyleSheet.create({
  mark: { width: 22, height: 22, borderWidth: 1.5, borderRadius: 11 },
  selectedMark: { borderWidth: 7 },
});
