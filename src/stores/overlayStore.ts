import { create } from 'zustand';
import { messageOf } from '@/lib/userError';

type OverlayState = { toast: { message: string } | null; openSheets: number };

export const useOverlayStore = create<OverlayState>(() => ({ toast: null, openSheets: 0 }));

export function toast(message: string): void {
  useOverlayStore.setState({ toast: { message } });
}

/** For an action that has no form or sheet of its own in which to show its failure. */
export function toastFailure(error: unknown): void {
  toast(messageOf(error));
}

/** Counts a sheet as open until the returned function is called. */
export function noteOpenSheet(): () => void {
  const add = (step: number): void =>
    useOverlayStore.setState(({ openSheets }) => ({ openSheets: openSheets + step }));
  add(1);
  return () => add(-1);
}
