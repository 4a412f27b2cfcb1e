import { Platform } from 'react-native';
import type { NotifierHost } from '@/lib/reminders/notifier';

export const notifierHost: NotifierHost = {
  kind: Platform.OS === 'android' ? 'android' : 'ios',
  place: 'on this phone',
  // A phone's permission changes in its settings, and coming back from them is noticed anyway.
  onPermissionChange: () => () => {},
};
