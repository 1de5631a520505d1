import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { Dialog } from '../../components/Dialog';
import { FooterHint } from '../../components/FooterHint';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { sizes, TRANSITION_DURATION_MS } from '../../styles/tokens';

const CONFIRM_HOLD_DURATION_MS = 1000;
const BUTTON_HEIGHT = 68;

// The fill shows how long to keep holding, so it also runs with reduced motion.
const FILL_TIMING = {
  duration: CONFIRM_HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const FILL_POSITION = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
  transformOrigin: 'left',
};

// Pressable's own long press is cancelled by a 10-point drift, which a resting thumb exceeds.
function useHoldGesture(onComplete) {
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const timer = useRef(null);

  useEffect(() => () => clearTimeout(timer.current), []);

  function startHold() {
    clearTimeout(timer.current);
    timer.current = setTimeout(onComplete, CONFIRM_HOLD_DURATION_MS);
    progress.set(0);
    progress.set(withTiming(1, FILL_TIMING));
  }

  function cancelHold() {
    clearTimeout(timer.current);
    progress.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
  }

  return { fillStyle, startHold, cancelHold };
}

/** A screen reader cannot hold a button, so activating it opens a confirmation dialog instead. */
export function HoldToConfirmButton({ dialogTitle, hint, onConfirm }) {
  const { t } = useTranslation();
  const { fillStyle, startHold, cancelHold } = useHoldGesture(onConfirm);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const openDialog = () => setIsDialogVisible(true);

  function confirmFromDialog() {
    setIsDialogVisible(false);
    onConfirm();
  }

  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('checkout.activateHint')}
        accessibilityActions={[{ name: 'activate', label: t('checkout.issueInvoice') }]}
        onAccessibilityAction={openDialog}
        onAccessibilityTap={openDialog}
        onPressIn={startHold}
        onPressOut={cancelHold}
        style={styles.button}
      >
        <Animated.View style={[FILL_POSITION, fillStyle]}>
          <View style={styles.fill} />
        </Animated.View>
        <Icon name="checkmark-circle" size={sizes.iconLarge} color="onSolid" />
        <Text variant="heading" color="onSolid" style={styles.label}>
          {t('checkout.holdToConfirm')}
        </Text>
      </Pressable>
      <FooterHint text={hint ?? t('checkout.holdInstruction')} />
      <Dialog
        visible={isDialogVisible}
        icon="receipt-outline"
        title={dialogTitle}
        confirmLabel={t('checkout.issueInvoice')}
        onConfirm={confirmFromDialog}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: theme.spacing.lg,
    overflow: 'hidden',
    borderRadius: theme.radius.bar,
    backgroundColor: theme.colors.confirm,
  },
  fill: { flex: 1, backgroundColor: theme.colors.confirmProgress },
  label: { flexShrink: 1, userSelect: 'none' },
}));
