/** A page has no say in the browser's tab previews. */
export async function hideFromAppSwitcher(): Promise<void> {}
