import { useEffect } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { FILL_STYLE, spacing, TRANSITION_DURATION_MS } from '../styles/tokens';
import { OverlayWindow } from './OverlayWindow';

const PANEL_STYLE = { flexShrink: 1 };

/** Shows `children` over a backdrop, above the keyboard. `justify` is 'center' or 'flex-end'. */
export function Overlay({ justify, onClose, children }) {
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * spacing.xxxl }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: TRANSITION_DURATION_MS }));
  }, [progress]);

  function handleBackdropPress() {
    // On Android, React Native's Keyboard observes only the activity's window, not a Modal's.
    if (KeyboardController.isVisible()) {
      Keyboard.dismiss();
    } else {
      onClose();
    }
  }

  return (
    <OverlayWindow onClose={onClose}>
      <Animated.View style={[FILL_STYLE, fadeStyle]} onAccessibilityEscape={onClose}>
        <View style={styles.backdrop}>
          <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
            <View style={styles.container(justify, insets.top)}>
              <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={handleBackdropPress}
                style={styles.dismissArea}
              />
              <Animated.View style={[PANEL_STYLE, slideStyle]}>{children}</Animated.View>
            </View>
          </KeyboardAvoidingView>
        </View>
      </Animated.View>
    </OverlayWindow>
  );
}

const styles = StyleSheet.create((theme) => ({
  backdrop: { flex: 1, backgroundColor: theme.colors.backdrop },
  container: (justify, topInset) => ({
    flex: 1,
    justifyContent: justify,
    paddingTop: topInset + theme.spacing.xxxl,
  }),
  dismissArea: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
