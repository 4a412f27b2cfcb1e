import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function feel(outcome: 'Success' | 'Error'): void {
  notificationAsync(NotificationFeedbackType[outcome]).catch(() => undefined);
}
