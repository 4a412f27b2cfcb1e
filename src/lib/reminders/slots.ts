import { bySoonestExpiry, remindersFrom, type RemindedCard } from './mornings';

/** The cards of one notification, soonest first. */
export type Slot = { day: number; cards: RemindedCard[] };

export type Allotment = {
  /** The soonest mornings just as they were chosen, then digests that mention each card those leave out. */
  slots: Slot[];
  /** Where the first kind ends, or null when every morning fits. */
  exactUntil: number | null;
  /** Even the digests ran out of room. */
  overflows: boolean;
};

/** A card must be announced between `opens` and `closes`. `chosen` is its first own reminder in that time. */
type Window = { card: RemindedCard; opens: number; chosen: number; closes: number };

const WINDOW_DAYS = 30;

/**
 * The fewest mornings after `lastExact` that fall in every window not yet served. Windows come in order and
 * are equally long, so a digest takes all that open before its first one closes.
 */
function digestsAfter(lastExact: number, windows: readonly Window[]): Slot[] {
  const digests: Slot[] = [];
  let digest: Slot | undefined;
  let deadline = 0;
  for (const { card, opens, chosen, closes } of windows) {
    if (chosen <= lastExact) continue;
    if (!digest || opens > deadline) {
      digest = { day: lastExact + 1, cards: [] };
      digests.push(digest);
      deadline = closes;
    }
    if (opens > digest.day) digest.day = opens;
    digest.cards.push(card);
  }
  return digests;
}

/** Shares `capacity` notifications among the reminders from `firstDay` on. Up to `exactThrough`, all are kept. */
export function allotSlots(
  cards: readonly RemindedCard[],
  firstDay: number,
  exactThrough: number,
  capacity: number,
): Allotment {
  const byDay = new Map<number, Slot>();
  const windows: Window[] = [];
  for (const card of cards) {
    const reminders = remindersFrom(card, firstDay);
    const closes = reminders.at(-1)?.day;
    if (closes === undefined) continue;
    const window = { card, opens: closes - WINDOW_DAYS + 1, chosen: closes, closes };
    windows.push(window);
    for (const { day } of reminders) {
      // A snooze long before the expiry is no warning of it.
      if (day >= window.opens && day < window.chosen) window.chosen = day;
      const slot = byDay.get(day);
      if (slot) slot.cards.push(card);
      else byDay.set(day, { day, cards: [card] });
    }
  }
  const mornings = [...byDay.values()].sort((a, b) => a.day - b.day).slice(0, capacity);
  windows.sort((a, b) => a.closes - b.closes);

  // Each morning given up to make room for digests can call for more of them, so this repeats until it settles.
  const fewest = mornings.filter(({ day }) => day <= exactThrough).length;
  const endOf = (count: number): number => Math.max(exactThrough, mornings[count - 1]?.day ?? exactThrough);
  let kept = mornings.length;
  let digests = digestsAfter(endOf(kept), windows);
  while (kept + digests.length > capacity && kept > fewest) {
    kept = Math.max(fewest, capacity - digests.length);
    digests = digestsAfter(endOf(kept), windows);
  }

  const slots = [...mornings.slice(0, kept), ...digests].slice(0, capacity);
  for (const slot of slots) slot.cards.sort(bySoonestExpiry);
  return {
    slots,
    exactUntil: kept < byDay.size ? endOf(kept) : null,
    overflows: kept + digests.length > capacity,
  };
}
