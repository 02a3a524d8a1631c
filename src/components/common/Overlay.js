import { Portal } from '@gorhom/portal';
import { useEffect, useId } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';

import { useOverlayStack } from '../../context/OverlayContext';

/**
 * Renders a sheet or menu above the navigator. Only the top overlay is visible
 * to screen readers and receives Android back and the VoiceOver escape gesture.
 * Unlike a native modal, it cannot block the system picker that follows it on iOS.
 */
export const Overlay = ({ isOpen = true, onClose, children }) => {
  const overlayId = useId();
  const { topOverlayId, registerOverlay } = useOverlayStack();
  const isTop = topOverlayId === overlayId;

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    // The screen's keyboard would cover the overlay.
    Keyboard.dismiss();
    return registerOverlay(overlayId);
  }, [isOpen, overlayId, registerOverlay]);

  useEffect(() => {
    if (!isTop || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isTop, onClose]);

  return (
    <Portal>
      <View
        key={overlayId}
        aria-hidden={!isTop}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
      >
        {children}
      </View>
    </Portal>
  );
};

const styles = StyleSheet.create({ closing: { pointerEvents: 'none' } });
