import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

function ignoreFailure() {}

/** Plays haptic feedback. No method rejects, because a phone may have no vibration motor. */
export function createHaptics() {
  return {
    playLight: () => impactAsync(ImpactFeedbackStyle.Light).catch(ignoreFailure),
    playMedium: () => impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreFailure),
    playSuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure),
    playError: () => notificationAsync(NotificationFeedbackType.Error).catch(ignoreFailure),
  };
}
