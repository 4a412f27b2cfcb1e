import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

let windows = 0;

/** Android has one flag for this and for screenshots, so it blocks those too. */
export function hideFromAppSwitcher(): Promise<void> {
  if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(FULL_BLUR);
  // Android can give a running app a new window without the flag, and the library skips a key that it has seen.
  return preventScreenCaptureAsync(`window-${++windows}`);
}
