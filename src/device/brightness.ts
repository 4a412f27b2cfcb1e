import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

/** Turns the screen up fully, and returns what turns it back. */
export async function brighten(): Promise<() => Promise<void>> {
  // Android overrides only this window and can drop the override. iOS changes the phone's own level.
  const before = Platform.OS === 'ios' ? await getBrightnessAsync() : null;
  await setBrightnessAsync(1);
  return () => (before === null ? restoreSystemBrightnessAsync() : setBrightnessAsync(before));
}
