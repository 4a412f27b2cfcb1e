import { useEffect, useState } from 'react';

/** Seconds left, by the clock: timers stand still while the user is away reading their mail. */
export function useCountdown(seconds: number): [left: number, restart: () => void] {
  const [endsAt, setEndsAt] = useState(() => Date.now() + seconds * 1000);
  const [left, setLeft] = useState(seconds);
  useEffect(() => {
    const timer = setInterval(() => setLeft(Math.max(0, Math.round((endsAt - Date.now()) / 1000))), 1000);
    return () => clearInterval(timer);
  }, [endsAt]);

  function restart(): void {
    setEndsAt(Date.now() + seconds * 1000);
    setLeft(seconds);
  }
  return [left, restart];
}
