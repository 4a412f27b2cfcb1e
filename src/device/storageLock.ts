/** Always resolves to true: iOS and Android run one JavaScript runtime per app, so storage has a single writer. */
export async function acquireStorageLock(): Promise<boolean> {
  return true;
}
