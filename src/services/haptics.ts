import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";

// Many cheap phones have no motor, and that must never get in a lesson's way.
const optional = (feedback: () => Promise<void>) => () => void feedback().catch(() => undefined);

export const haptics = {
  record: optional(() => impactAsync(ImpactFeedbackStyle.Medium)),
  pass: optional(() => notificationAsync(NotificationFeedbackType.Success)),
  miss: optional(() => notificationAsync(NotificationFeedbackType.Warning)),
};
