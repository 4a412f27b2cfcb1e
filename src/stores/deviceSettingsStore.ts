import { create } from 'zustand';
import { secrets } from '@/device/secrets';
import { keptIn } from '@/lib/account/secretStore';
import { createQueue } from '@/lib/tasks';

const DEFAULTS = {
  appLock: false,
  scanNoticeSeen: false,
  notificationsAsked: false,
  discreetReminders: false,
  pauseAdviceSeen: false,
  /** The last few notifications opened, because Android can report a tap again at a later launch. */
  openedNotices: [] as string[],
};

/** What holds for this device alone. Kept with the secrets, so that editing the app's files cannot lift the lock. */
export type DeviceSettings = typeof DEFAULTS;

const kept = keptIn<DeviceSettings>(secrets, 'settings');
const inTurn = createQueue();

export const useDeviceSettingsStore = create<DeviceSettings>(() => DEFAULTS);

export async function loadDeviceSettings(): Promise<void> {
  useDeviceSettingsStore.setState({ ...DEFAULTS, ...(await kept.read()) });
}

export function changeDeviceSettings(changes: Partial<DeviceSettings>): Promise<void> {
  return inTurn(async () => {
    await kept.save({ ...useDeviceSettingsStore.getState(), ...changes });
    useDeviceSettingsStore.setState(changes);
  });
}

export async function resetDeviceSettings(): Promise<void> {
  await inTurn(kept.forget);
  useDeviceSettingsStore.setState(DEFAULTS);
}
