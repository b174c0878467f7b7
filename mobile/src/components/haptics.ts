import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTICS = {
  selection: () => selectionAsync(),
  key: () => impactAsync(ImpactFeedbackStyle.Light),
  largeKey: () => impactAsync(ImpactFeedbackStyle.Heavy),
  save: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Does nothing on a phone without a haptic engine. */
export function triggerHaptic(kind: keyof typeof HAPTICS): void {
  HAPTICS[kind]().catch(() => undefined);
}
