import { create } from 'zustand';
import { messageOf } from '@/lib/userError';

export const useToastStore = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

export function toast(message: string): void {
  useToastStore.setState({ toast: { message } });
}

/** For an action that has no form or sheet of its own in which to show its failure. */
export function toastFailure(error: unknown): void {
  toast(messageOf(error));
}
