import { useEffect, useState } from 'react';
import { Modal, Platform, TextInput } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { WindowFocusContext } from './WindowFocusContext';

// Android focuses a Modal's window shortly after `onShow`, and React Native has no event for that.
const WINDOW_FOCUS_DELAY_MS = 150;

/**
 * Draws `children` above every screen. On iOS it also covers share sheets and pickers, so close it
 * before opening one.
 */
export const OverlayWindow = Platform.OS === 'ios' ? IosOverlayWindow : ModalWindow;

// iOS presents one Modal at a time, and no share sheet or picker while one is closing.
// FullWindowOverlay presents no view controller, so it has neither limit.
function IosOverlayWindow({ children }) {
  // Unlike a Modal, it leaves the focus in the input that it covers.
  const [coveredInput] = useState(() => TextInput.State.currentlyFocusedInput());
  useEffect(() => {
    coveredInput?.blur();
  }, [coveredInput]);

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
  );
}

function ModalWindow({ onClose, children }) {
  const [isShown, setIsShown] = useState(false);
  const [hasWindowFocus, setHasWindowFocus] = useState(Platform.OS !== 'android');

  useEffect(() => {
    if (!isShown) return undefined;
    const timer = setTimeout(() => setHasWindowFocus(true), WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isShown]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <WindowFocusContext value={hasWindowFocus}>{children}</WindowFocusContext>
    </Modal>
  );
}
