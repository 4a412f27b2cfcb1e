import { create } from 'zustand';
import { notifier } from '@/device/notifier';
import { notifierHost } from '@/device/notifierHost';
import { shareFile } from '@/device/shareFile';
import { nextMorningAt } from '@/lib/reminders/mornings';
import type { Notice } from '@/lib/reminders/notifier';
import type { PlanInput } from '@/lib/reminders/plan';
import { NO_SCHEDULE, Scheduler, TEST_DELAY_SECONDS, type Schedule } from '@/lib/reminders/scheduler';
import type { Voice } from '@/lib/reminders/wording';
import { together } from '@/lib/together';
import { calendarFile } from '@/lib/transfer/calendarFile';
import { changeDeviceSettings, useDeviceSettingsStore, type DeviceSettings } from './deviceSettingsStore';
import { usePresenceStore } from './presenceStore';
import { useSyncStore } from './syncStore';
import { toast } from './toastStore';
import { useWalletStore } from './walletStore';

type Reminders = Schedule & {
  /** A tapped notification that waits for the wallet to be unlocked. */
  tapped: Notice | null;
  /** The cards of the notification that led to the Reminders tab, until the user leaves the app. */
  announcedIds: readonly string[];
};

const NO_TAP = { tapped: null, announcedIds: [] };

// Long enough for a save to reach the screen first, and for a download's next page to arrive.
const AFTER_CHANGE_MS = 250;
const AFTER_PAGE_MS = 3_000;
const TAPS_REMEMBERED = 10;

export const useReminderStore = create<Reminders>(() => ({ ...NO_SCHEDULE, ...NO_TAP }));

function planInput(): PlanInput | null {
  const { wallet, cards, preferences } = useWalletStore.getState();
  if (!wallet) return null;
  return {
    cards,
    now: Date.now(),
    primaryCurrency: preferences.primaryCurrency,
    discreet: useDeviceSettingsStore.getState().discreetReminders,
    pausesUnusedApps: notifierHost.kind === 'android',
  };
}

const scheduler = new Scheduler(notifier, planInput, (schedule) => useReminderStore.setState(schedule));
let timer: ReturnType<typeof setTimeout> | undefined;

export function reschedule(): Promise<void> {
  clearTimeout(timer);
  return scheduler.reconcile();
}

function rescheduleSoon(): void {
  // Timers stop in the background.
  if (!usePresenceStore.getState().foreground) return void reschedule();
  clearTimeout(timer);
  timer = setTimeout(reschedule, useSyncStore.getState().firstDownload ? AFTER_PAGE_MS : AFTER_CHANGE_MS);
}

export function watchReminders(): () => void {
  void reschedule();
  return together(
    () => clearTimeout(timer),
    notifier.onTap((tapped) => useReminderStore.setState({ tapped })),
    notifierHost.onPermissionChange(reschedule),
    useWalletStore.subscribe(rescheduleSoon),
    useSyncStore.subscribe((state, before) => {
      if (before.firstDownload && !state.firstDownload) rescheduleSoon();
    }),
    useDeviceSettingsStore.subscribe((state, before) => {
      if (state.discreetReminders !== before.discreetReminders) rescheduleSoon();
    }),
    usePresenceStore.subscribe((state, before) => {
      if (before.foreground && !state.foreground)
        useReminderStore.setState({ announcedIds: NO_TAP.announcedIds });
      const movedOn = state.today !== before.today || nextMorningAt(state.now) !== nextMorningAt(before.now);
      // The clock moves each minute, which is also how often a failure is tried again.
      if (movedOn || state.foreground !== before.foreground || useReminderStore.getState().failed)
        void reschedule();
    }),
  );
}

/** Never rejects: whatever it leaves behind is cancelled when the next wallet opens. */
export async function clearReminders(): Promise<void> {
  useReminderStore.setState(NO_TAP);
  await scheduler.clear().catch(() => undefined);
}

/** Takes effect at once. If it cannot be stored, the worst is that something is shown again at the next launch. */
export function remember(seen: Partial<DeviceSettings>): void {
  useDeviceSettingsStore.setState(seen);
  changeDeviceSettings(seen).catch(() => undefined);
}

export async function askForNotifications(): Promise<void> {
  await notifier.askPermission();
  await reschedule();
  remember({ notificationsAsked: true });
}

export function sendTestReminder(): Promise<void> {
  return scheduler.sendTest(Date.now).then(
    () => toast(`A test will arrive in about ${TEST_DELAY_SECONDS} seconds.`),
    () => toast('The test could not be sent. Please try again.'),
  );
}

/** The cards of the notification that was tapped, or null if there is none or it has been opened before. */
export function takeTappedCards(): string[] | null {
  const { tapped } = useReminderStore.getState();
  if (!tapped) return null;
  useReminderStore.setState({ tapped: null });
  const key = `${tapped.id}@${tapped.fireAt}`;
  const { openedNotices } = useDeviceSettingsStore.getState();
  if (openedNotices.includes(key)) return null;
  remember({ openedNotices: [key, ...openedNotices].slice(0, TAPS_REMEMBERED) });
  if (tapped.cardIds.length > 1) useReminderStore.setState({ announcedIds: tapped.cardIds });
  return tapped.cardIds;
}

export function shareCalendar(voice: Voice): Promise<void> {
  return shareFile(calendarFile(useWalletStore.getState().cards, Date.now(), voice));
}
