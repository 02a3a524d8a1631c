import { PortalHost } from '@gorhom/portal';
import { StyleSheet, View } from 'react-native';

import { useOverlayStack } from '../../context/OverlayContext';

/** Displays each `Overlay` above `children`, and hides them from screen readers meanwhile. */
export const OverlayHost = ({ children }) => {
  const { topOverlayId } = useOverlayStack();

  return (
    <>
      <View
        aria-hidden={topOverlayId !== null}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      <PortalHost name="root" />
    </>
  );
};

const styles = StyleSheet.create({ content: { flex: 1 } });
