import { storage } from '@/device/storage';
import { sweepTemporaryFiles } from '@/device/temporaryFiles';
import { endSessions } from '@/lib/supabase/auth';
import { deleteAccountOnServer } from '@/lib/supabase/deleteAccount';
import { inTime } from '@/lib/supabase/request';
import { resetDeviceSettings } from './deviceSettingsStore';
import { clearPhotos } from './photoStore';
import { clearReminders } from './reminderStore';
import { dropSession, keptAccount, keptKey, server } from './services';
import { currentAccount, useSessionStore } from './sessionStore';
import { stopSync } from './syncStore';
import { closeWallet } from './walletStore';

const CLEAN_MARK = 'spendby.v1.installed';
const GOODBYE_MS = 2_000;

/** The mark goes first and comes back last, so the next launch finishes a clearing that was cut short. */
async function clearDevice(): Promise<void> {
  await storage.clear();
  await Promise.all([
    keptKey.forget(),
    keptAccount.forget(),
    dropSession(),
    resetDeviceSettings(),
    clearReminders(),
    clearPhotos(),
  ]);
  sweepTemporaryFiles();
  await storage.setMany([[CLEAN_MARK, '1']]);
}

/** The iOS keychain outlives the app, so a new installation can find the keys of the last one. */
export async function clearLeftovers(): Promise<void> {
  if ((await storage.get(CLEAN_MARK)) === null) await clearDevice();
  else sweepTemporaryFiles();
}

async function leaveAccount(): Promise<void> {
  useSessionStore.setState({ phase: 'starting', account: null, locked: false });
  stopSync();
  try {
    await closeWallet();
    await clearDevice();
    useSessionStore.setState({ phase: 'signed-out' });
  } catch {
    useSessionStore.setState({ phase: 'start-failed' });
  }
}

/** Affects this device only, and works offline: the server is told if it answers quickly. */
export async function signOut(): Promise<void> {
  await inTime(endSessions(server(), 'local'), GOODBYE_MS).catch(() => undefined);
  await leaveAccount();
}

export async function deleteAccount(): Promise<void> {
  await deleteAccountOnServer(server(), currentAccount().userId);
  await leaveAccount();
}
