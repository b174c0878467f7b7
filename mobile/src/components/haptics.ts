import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEEDBACK = {
  selection: () => impactAsync(ImpactFeedbackStyle.Light),
  save: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

/** A phone that cannot vibrate stays still. */
export function feel(kind: keyof typeof FEEDBACK): void {
  FEEDBACK[kind]().catch(() => undefined);
}
