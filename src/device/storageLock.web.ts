// On a reload, the previous document releases its lock asynchronously.
const LOCK_TIMEOUT_MS = 1500;

let isLockHeld = false;

/** Tabs share one IndexedDB and would overwrite each other's unsynced records. Resolves to false on timeout. */
export async function acquireStorageLock(): Promise<boolean> {
  isLockHeld ||= await requestLock();
  return isLockHeld;
}

function requestLock(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('spendby-storage', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve(true);
        // The lock is held while this promise is pending, which is until the tab closes.
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}
