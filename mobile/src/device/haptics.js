import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export const buzzSuccess = () =>
  notificationAsync(NotificationFeedbackType.Success).catch(() => {});
