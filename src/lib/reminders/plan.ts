import { fromDayNumber } from '../cards/calendarDate';
import { dayOf, fireTimeOn, nextMorningAt, type RemindedCard } from './mornings';
import type { Notice } from './notifier';
import { allotSlots, type Slot } from './slots';
import { APPEALS, noticeText, noticeTitle, type Voice } from './wording';

export type PlanInput = Voice & {
  cards: readonly RemindedCard[];
  now: number;
  /** The system stops the alarms of an app that is left unopened for months, as Android does. */
  pausesUnusedApps: boolean;
};

export type Plan = {
  /** In the order in which they fire. */
  notices: Notice[];
  /** The last day up to which every reminder is set as chosen, or null when they all are. */
  exactUntil: number | null;
};

/** iOS keeps 64 notifications. Two are left for a test and the check-in. */
const CAPACITY = 62;
const ALWAYS_EXACT_DAYS = 30;
const CHECK_IN_DAYS = 60;

export function noticeIdOn(day: number): string {
  return `reminder-${fromDayNumber(day)}`;
}

function noticeOf({ day, cards }: Slot, appeal: string | undefined, voice: Voice): Notice {
  return {
    id: noticeIdOn(day),
    cardIds: cards.map(({ id }) => id),
    fireAt: fireTimeOn(day),
    title: appeal ? APPEALS.title : noticeTitle(cards.length),
    text: [noticeText(cards, day, voice), appeal].filter(Boolean).join('\n'),
  };
}

/** What the system should hold, if the app were never opened again. */
export function planReminders(input: PlanInput, capacity = CAPACITY): Plan {
  const { cards, now, pausesUnusedApps } = input;
  const today = dayOf(now);
  const { slots, exactUntil, overflows } = allotSlots(
    cards,
    nextMorningAt(now),
    today + ALWAYS_EXACT_DAYS,
    capacity,
  );

  const appeals = new Map<number, string>();
  const lastDay = slots.at(-1)?.day ?? today;
  // The last digest comes before the window of the first card that did not fit.
  if (overflows) appeals.set(lastDay, APPEALS.overflow);
  const checkInDay = today + CHECK_IN_DAYS;
  if (pausesUnusedApps && lastDay > checkInDay) {
    appeals.set(checkInDay, APPEALS.checkIn);
    const place = slots.findIndex(({ day }) => day >= checkInDay);
    if (slots[place]?.day !== checkInDay) slots.splice(place, 0, { day: checkInDay, cards: [] });
  }
  return { notices: slots.map((slot) => noticeOf(slot, appeals.get(slot.day), input)), exactUntil };
}
