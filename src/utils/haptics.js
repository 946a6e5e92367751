import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playSuccessHaptic() {
  return notificationAsync(NotificationFeedbackType.Success);
}

export function playErrorHaptic() {
  return notificationAsync(NotificationFeedbackType.Error);
}
