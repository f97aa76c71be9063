import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

// A phone with no motor rejects these, and nothing depends on them.
export const lightTap = () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
export const warningBuzz = () =>
  void notificationAsync(NotificationFeedbackType.Warning).catch(() => {});
