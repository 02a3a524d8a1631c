import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { ListRow } from './ListRow';
import { RadioMark } from './RadioMark';

export const RadioRow = ({ isSelected, onPress, ...rowProps }) => {
  const { colors } = useTheme();
  const { haptics } = useServices();

  const handlePress = () => {
    haptics.trigger('selection');
    onPress();
  };

  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={<RadioMark isSelected={isSelected} />}
      onPress={handlePress}
      style={isSelected && { backgroundColor: colors.primarySoft }}
    />
  );
};
