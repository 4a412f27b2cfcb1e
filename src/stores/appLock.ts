import { confirmWithBiometrics } from '@/device/biometrics';
import { changeDeviceSettings, useDeviceSettingsStore } from './deviceSettingsStore';
import { checkPassphrase } from './passphrase';
import { useSessionStore } from './sessionStore';

export function lockIfWanted(): void {
  if (useDeviceSettingsStore.getState().appLock && useSessionStore.getState().phase === 'open') {
    useSessionStore.setState({ locked: true });
  }
}

export async function unlockWithBiometrics(): Promise<void> {
  if (await confirmWithBiometrics()) useSessionStore.setState({ locked: false });
}

/** Someone who has forgotten the passphrase would shut themselves out of their last unlocked phone. */
export async function turnOnAppLock(passphrase: string): Promise<void> {
  await checkPassphrase(passphrase);
  await changeDeviceSettings({ appLock: true });
}
