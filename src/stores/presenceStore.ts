import { create } from 'zustand';
import { watchConnection, watchForeground } from '@/device/presence';
import { localDateOf, type CalendarDate } from '@/lib/cards/calendarDate';
import { together } from '@/lib/together';

type Time = {
  /** Moves on each full minute and on returning to the app. */
  now: number;
  today: CalendarDate;
};

type Presence = Time & { online: boolean; foreground: boolean };

const MINUTE_MS = 60_000;

function readClock(): Time {
  return { now: Date.now(), today: localDateOf(Date.now()) };
}

/** The time, the connection, and whether the app is in front. */
export const usePresenceStore = create<Presence>(() => ({ ...readClock(), online: true, foreground: true }));

export function watchPresence(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick(): void {
    usePresenceStore.setState(readClock());
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  tick();
  return together(
    () => clearTimeout(timer),
    watchConnection((online) => usePresenceStore.setState({ online })),
    watchForeground((foreground) => usePresenceStore.setState({ foreground, ...readClock() })),
  );
}

/** Calls back each time the app comes to the front or leaves it, or the connection comes or goes. */
export function onPresenceChange(
  name: 'online' | 'foreground',
  listener: (value: boolean) => void,
): () => void {
  return usePresenceStore.subscribe((state, before) => {
    if (state[name] !== before[name]) listener(state[name]);
  });
}
