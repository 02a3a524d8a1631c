import { Pressable, StyleSheet } from 'react-native';
import { useContextMenu } from '../../context/ContextMenuContext';
import { useServices } from '../../context/ServicesContext';

/**
 * Opens a menu of `items` on a long press. The message is not one accessibility
 * element, which would hide its links and chips, so screen readers get a
 * separate button named `label` that opens the same menu.
 */
export const MessageMenuTarget = ({
  label,
  items,
  preview,
  isDisabled = false,
  style,
  children,
}) => {
  const openContextMenu = useContextMenu();
  const { haptics } = useServices();

  const openCenteredMenu = () => openContextMenu({ items, preview });

  const handleLongPress = event => {
    haptics.trigger('impactMedium');
    openContextMenu({ items, preview, event });
  };

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={isDisabled ? undefined : handleLongPress}
      style={style}
    >
      {children}
      {!isDisabled && (
        <Pressable
          role="button"
          aria-label={label}
          onPress={openCenteredMenu}
          onAccessibilityTap={openCenteredMenu}
          style={styles.screenReaderButton}
        />
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  screenReaderButton: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
