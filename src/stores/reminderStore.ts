export function watchReminders(): () => void {
  return () => {};
}

export async function clearReminders(): Promise<void> {}
