import * as LocalAuthentication from 'expo-local-authentication';

export async function hasBiometrics(): Promise<boolean> {
  return (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync();
}

/** The vault passphrase is the fallback, never the phone's passcode, which a family often shares. */
export async function confirmWithBiometrics(): Promise<boolean> {
  const { success } = await LocalAuthentication.authenticateAsync({
    promptMessage: 'Unlock Spendby',
    cancelLabel: 'Use passphrase',
    fallbackLabel: '',
    disableDeviceFallback: true,
  });
  return success;
}
