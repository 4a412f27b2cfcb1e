import { usePathname } from 'expo-router';
import { use, useEffect, useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { NotificationPreview } from '@/components/ui/NotificationPreview';
import { AnySheetOpen } from '@/components/ui/SheetStage';
import { notifierHost } from '@/device/notifierHost';
import { useNextMorning, useVoice } from '@/hooks/useReminders';
import { remindersFrom } from '@/lib/reminders/mornings';
import { noticeText } from '@/lib/reminders/wording';
import { useDeviceSettingsStore } from '@/stores/deviceSettingsStore';
import { askForNotifications, remember, useReminderStore } from '@/stores/reminderStore';
import { isUnlocked, useSessionStore } from '@/stores/sessionStore';
import { toast } from '@/stores/toastStore';
import { useWalletStore } from '@/stores/walletStore';
import { PauseAdviceSheet } from './PauseAdvice';

const TABS = ['/', '/reminders', '/settings'];
const FORM = /^\/card\/(new|.+\/edit)$/;
const CARD_DETAIL = /^\/card\/(?!new$|scan$)[^/]+$/;
const PAUSE_MS = 500;

/** On a tab, or on a card that has just been saved. A card opened any other way may be at the till. */
function useGoodPlaceToAsk(): boolean {
  const path = usePathname();
  const [trail, setTrail] = useState({ path, before: '' });
  if (path !== trail.path) setTrail({ path, before: trail.path });
  return TABS.includes(path) || (CARD_DETAIL.test(path) && FORM.test(trail.before));
}

/** Turns true once `due` has held for a moment and no sheet is open, and stays so while it holds. */
function useTurnOnStage(due: boolean): boolean {
  const taken = use(AnySheetOpen);
  const [hasTurn, setHasTurn] = useState(false);
  if (hasTurn && !due) setHasTurn(false);
  useEffect(() => {
    if (!due || taken) return;
    const timer = setTimeout(() => setHasTurn(true), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [due, taken]);
  return hasTurn;
}

/** The next reminder of the first card that wants one, in words. */
function useSampleReminder(): string | null {
  const nextMorning = useNextMorning();
  const voice = useVoice();
  const card = useWalletStore(({ cards }) =>
    cards.find((each) => remindersFrom(each, nextMorning).length > 0),
  );
  const next = card && remindersFrom(card, nextMorning)[0];
  return next ? noticeText([card], next.day, voice) : null;
}

/** Asks once, as soon as this device holds a card that wants a reminder, however the card got here. */
export function PermissionQuestion(): ReactNode {
  const askable = useReminderStore((state) => state.permission === 'askable');
  const asked = useDeviceSettingsStore((state) => state.notificationsAsked);
  const unlocked = useSessionStore(isUnlocked);
  const sample = useSampleReminder();
  const goodPlace = useGoodPlaceToAsk();
  const open = useTurnOnStage(askable && !asked && unlocked && sample !== null && goodPlace);
  const [advising, setAdvising] = useState(false);

  async function allow(): Promise<void> {
    await askForNotifications();
    setAdvising(notifierHost.kind === 'android' && useReminderStore.getState().permission === 'granted');
  }
  function decline(): void {
    remember({ notificationsAsked: true });
    toast('You can turn notifications on in the Reminders tab.');
  }

  return (
    <>
      <ConfirmSheet
        open={open}
        onClose={decline}
        title="Get reminded in time"
        closeLabel="Not now"
        message="Spendby needs your permission to warn you before a card expires. It sends nothing else."
        confirmLabel="Turn on notifications"
        onConfirm={allow}
      >
        {sample && <NotificationPreview text={sample} />}
      </ConfirmSheet>
      <PauseAdviceSheet open={advising} onClose={() => setAdvising(false)} />
    </>
  );
}
