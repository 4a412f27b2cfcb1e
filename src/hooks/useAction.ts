import { useRef, useState } from 'react';
import { messageOf } from '@/lib/userError';

export type Action<Args extends unknown[]> = {
  /** Never rejects, and ignores a call while the last is still running, so a double tap acts once. */
  run: (...args: Args) => Promise<void>;
  busy: boolean;
  error: string | undefined;
  clearError: () => void;
};

/** Something that a button does, with its progress and its failure in words. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown> | void,
): Action<Args> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(undefined);
    try {
      await work(...args);
    } catch (failure) {
      setError(messageOf(failure));
    }
    running.current = false;
    setBusy(false);
  }

  return { run, busy, error, clearError: () => setError(undefined) };
}
