import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playSuccessHaptic() {
  return notificationAsync(NotificationFeedbackType.Success);
}
