import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Android has one flag for this and for screenshots, so it blocks those too. */
export function hideFromAppSwitcher(): Promise<void> {
  return Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(FULL_BLUR) : preventScreenCaptureAsync();
}
