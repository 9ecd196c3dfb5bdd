import { createContext, useContext } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const IsInsideModalContext = createContext(false);

/**
 * Draws `children` over the whole screen. `onClose` handles Android's back button.
 *
 * iOS refuses to present during a dismissal's animation, so the modal has none. Dismissing a modal
 * that presents another dismisses only the inner one, so a nested layer there is a window overlay.
 */
export default function ModalLayer({ label, onClose, children }) {
  const isInsideModal = useContext(IsInsideModalContext);
  if (isInsideModal && Platform.OS === 'ios') {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <IsInsideModalContext value>{children}</IsInsideModalContext>
    </Modal>
  );
}
