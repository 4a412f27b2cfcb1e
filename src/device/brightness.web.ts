/** A page cannot change the screen's brightness. */
export async function brighten(): Promise<() => Promise<void>> {
  return async () => {};
}
