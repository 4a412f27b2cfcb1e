import { localDateOf } from '@/lib/cards/calendarDate';
import type { Notice, Notifier } from '@/lib/reminders/notifier';

// A timer cannot be set more than 24 days ahead and stands still while the computer sleeps, so the clock is read often.
const LONGEST_WAIT_MS = 60_000;

const waiting = new Map<string, Notice>();
const showing = new Map<string, Notification>();
const tapListeners = new Set<(notice: Notice) => void>();
let timer: ReturnType<typeof setTimeout> | undefined;
let supported = 'Notification' in globalThis;

function show(notice: Notice): void {
  try {
    // The tag makes two open tabs show one notification between them.
    const shown = new Notification(notice.title, { body: notice.text, tag: String(notice.fireAt) });
    showing.set(notice.id, shown);
    shown.addEventListener('click', () => {
      window.focus();
      shown.close();
      tapListeners.forEach((listener) => listener(notice));
    });
  } catch {
    // Browsers on phones grant the permission, but let only a service worker use it.
    supported = false;
  }
}

function wait(): void {
  clearTimeout(timer);
  if (waiting.size === 0) return;
  const delays = [...waiting.values()].map(({ fireAt }) => fireAt - Date.now());
  timer = setTimeout(showWhatIsDue, Math.min(LONGEST_WAIT_MS, ...delays));
}

function showWhatIsDue(): void {
  for (const notice of waiting.values()) {
    if (notice.fireAt > Date.now()) continue;
    waiting.delete(notice.id);
    // After a long sleep, an earlier day's text would give the wrong number of days.
    if (localDateOf(notice.fireAt) === localDateOf(Date.now())) show(notice);
  }
  wait();
}

/** A page cannot leave a notification with the browser for later, so these last only as long as the tab. */
export const notifier: Notifier = {
  async schedule(notice) {
    waiting.set(notice.id, notice);
    wait();
  },

  async cancel(id) {
    waiting.delete(id);
  },

  async permission() {
    if (!supported) return 'denied';
    const { state } = await navigator.permissions.query({ name: 'notifications' });
    return state === 'prompt' ? 'askable' : state;
  },

  async askPermission() {
    await Notification.requestPermission();
  },

  pending: async () => [...waiting.values()],

  async clear() {
    waiting.clear();
    showing.forEach((shown) => shown.close());
    showing.clear();
  },

  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
