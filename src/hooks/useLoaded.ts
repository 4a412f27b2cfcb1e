import { useEffect, useState } from 'react';
import { messageOf } from '@/lib/userError';

type Outcome<T> = { value?: T; error?: string };

/** What a stable `load` function resolves to. While it is at work there is neither a value nor an error. */
export function useLoaded<T>(load: () => Promise<T>): Outcome<T> & { reload: () => void } {
  const [attempt, setAttempt] = useState(0);
  const [settled, setSettled] = useState<{ load: unknown; attempt: number; outcome: Outcome<T> }>();
  useEffect(() => {
    let wanted = true;
    void load()
      .then(
        (value) => ({ value }),
        (error: unknown) => ({ error: messageOf(error) }),
      )
      .then((outcome) => wanted && setSettled({ load, attempt, outcome }));
    return () => {
      wanted = false;
    };
  }, [load, attempt]);
  const outcome = settled?.load === load && settled.attempt === attempt ? settled.outcome : {};
  return { ...outcome, reload: () => setAttempt(attempt + 1) };
}
