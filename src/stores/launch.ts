import { hideFromAppSwitcher } from '@/device/appSwitcher';
import { acquireStorageLock } from '@/device/storageLock';
import { together } from '@/lib/together';
import { keepSessionFresh } from '@/lib/supabase/auth';
import { lockIfWanted } from './appLock';
import { loadDeviceSettings, useDeviceSettingsStore } from './deviceSettingsStore';
import { watchPhotos } from './photoStore';
import { watchPlan } from './planStore';
import { onPresenceChange, watchPresence } from './presenceStore';
import { refreshProfile } from './profile';
import { watchReminders } from './reminderStore';
import { keptAccount, keptKey, server } from './services';
import { enterVault, useSessionStore } from './sessionStore';
import { clearLeftovers } from './signOut';
import { syncNow } from './syncStore';

async function resume(): Promise<void> {
  if (!(await acquireStorageLock())) return useSessionStore.setState({ phase: 'storage-in-use' });
  await clearLeftovers();
  const [account, key] = await Promise.all([keptAccount.read(), keptKey.read(), loadDeviceSettings()]);
  useSessionStore.setState({ account });
  if (!account) return useSessionStore.setState({ phase: 'signed-out' });
  if (!account.profile) return useSessionStore.setState({ phase: 'vault-unknown' });
  refreshProfile().catch(() => undefined);
  if (key?.keyId !== account.profile.keyId) return useSessionStore.setState({ phase: 'sealed' });
  await enterVault(key, { locked: useDeviceSettingsStore.getState().appLock });
}

/** Picks up where the device left off, from local state alone. Storage that fails to read is never taken for empty. */
export async function resumeSession(): Promise<void> {
  await resume().catch(() => useSessionStore.setState({ phase: 'start-failed' }));
}

function onForeground(foreground: boolean): void {
  keepSessionFresh(server(), foreground);
  if (!foreground) return lockIfWanted();
  void syncNow();
  refreshProfile().catch(() => undefined);
}

/** Starts everything that runs behind the screens, and returns what stops it. */
export function launch(): () => void {
  hideFromAppSwitcher().catch(() => undefined);
  if (useSessionStore.getState().phase === 'starting') void resumeSession();
  return together(
    watchPlan(),
    watchReminders(),
    watchPhotos(),
    onPresenceChange('foreground', onForeground),
    onPresenceChange('online', (online) => online && void syncNow()),
    // Must be last: it emits the current foreground state synchronously to the subscribers above.
    watchPresence(),
  );
}
