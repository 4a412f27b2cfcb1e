import { addDays } from '@/lib/cards/calendarDate';
import { REMINDER_OFFSETS } from '@/lib/cards/card';

export const VOICE = { primaryCurrency: 'USD', discreet: false };

export function remindedCard(changes = {}) {
  const retailer = changes.retailer ?? 'Cinema';
  return {
    id: retailer,
    retailer,
    balanceMinor: 1850,
    currency: 'USD',
    status: 'active',
    expiresOn: '2027-01-27',
    neverExpires: false,
    reminderOffsets: [7, 1],
    snoozedUntil: null,
    ...changes,
  };
}

/** A card with any choice of offsets, that expires within so many days of `today`. */
export function randomCard(random, today, days) {
  return remindedCard({
    retailer: `Shop ${random.below(1e9)}`,
    expiresOn: addDays(today, random.below(days)),
    reminderOffsets: REMINDER_OFFSETS.filter(() => random.chance(0.6)),
  });
}

export function planInput(cards, now, changes = {}) {
  return { ...VOICE, cards, now: new Date(now).getTime(), pausesUnusedApps: false, ...changes };
}

/** The rule worked out without the planner: 09:00 on each chosen day that is still to come. */
export function chosenTimes({ status, expiresOn, reminderOffsets, snoozedUntil }, now) {
  if (status !== 'active' || !expiresOn) return [];
  const times = reminderOffsets.map((offset) => nineOClock(`${expiresOn}T12:00`, -offset));
  if (snoozedUntil && snoozedUntil <= expiresOn) times.push(nineOClock(`${snoozedUntil}T12:00`, 0));
  return [...new Set(times)].filter((time) => time > now).sort((a, b) => a - b);
}

export function nineOClock(moment, daysLater) {
  const date = new Date(moment);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + daysLater, 9).getTime();
}

/** The cards that no notification mentions in the 30 days that end on their last chosen reminder. */
export function unannounced(cards, now, notices) {
  return cards.filter((card) => {
    const last = chosenTimes(card, now).at(-1);
    if (!last) return false;
    const first = nineOClock(last, -29);
    return !notices.some(
      ({ fireAt, cardIds }) => fireAt >= first && fireAt <= last && cardIds.includes(card.id),
    );
  });
}
