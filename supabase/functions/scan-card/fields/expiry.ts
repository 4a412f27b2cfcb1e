import type { ScanHints } from '../../_shared/scanContract.ts';
import { languageOf } from '../language.ts';
import { ranked } from '../numbers.ts';
import type { DateOrder, PrintedDate } from './dates.ts';
import { found, type Found } from './found.ts';
import type { Row } from './rows.ts';
import { valuesOf, type Value } from './values.ts';
import { PROMOTION } from './vocabulary.ts';

export type DateClues = { rows: Row[]; hints: ScanHints; currency?: string; today: string };

/** An expiry further off than this is more likely a misread. */
const MOST_YEARS_AHEAD = 12;

/** The order that the card itself shows, by its language or by a date that works only one way. */
function orderShown(dates: PrintedDate[], rows: Row[]): DateOrder | undefined {
  if (languageOf(rows.map(({ text }) => text).join(' ')) !== 'eng') return 'dmy';
  const telling = dates.find(({ meanings }) => Boolean(meanings.dmy) !== Boolean(meanings.mdy));
  return telling && (telling.meanings.dmy ? 'dmy' : 'mdy');
}

/** The user's own order, unless the card's money shows that it comes from elsewhere. */
function likelyOrder({ hints, currency = hints.currency }: DateClues): DateOrder {
  if (currency === hints.currency) return hints.dateOrder;
  return currency === 'USD' ? 'mdy' : 'dmy';
}

function dayMeant(
  { meanings, confidence }: PrintedDate,
  shown: DateOrder | undefined,
  likely: DateOrder,
): Found<string> | undefined {
  const settled = meanings.any ?? (shown && likely !== 'ymd' ? meanings[shown] : undefined);
  const [day, ...otherDays] = new Set(
    settled ? [settled] : [meanings[likely], meanings.dmy, meanings.mdy].filter(Boolean),
  );
  return day ? found(day, confidence, otherDays.length > 0) : undefined;
}

export function findExpiry(values: Value[], clues: DateClues): Found<string> | undefined {
  const dates = valuesOf('date', values);
  const shown = orderShown(dates, clues.rows);
  const candidates = dates.flatMap((date) => {
    const day = dayMeant(date, shown, likelyOrder(clues));
    const isLabelled = date.label?.kind === 'expiry';
    const isPromotion = PROMOTION.test(date.row.folded);
    // The other dates on a card, of order and issue, are past. So one ahead is an expiry whose label was not read.
    return day && (isLabelled || (!date.label && day.value > clues.today))
      ? { ...day, isLabelled, isPromotion }
      : [];
  });
  const labelled = candidates.filter(({ isLabelled }) => isLabelled);
  const [best] = ranked(labelled.length > 0 ? labelled : candidates, ({ value }) => Date.parse(value));
  if (!best) return undefined;
  const isOdd = best.value < clues.today || parseInt(best.value) > parseInt(clues.today) + MOST_YEARS_AHEAD;
  return found(
    best.value,
    best.confidence,
    isOdd || best.isPromotion || !best.isLabelled || labelled.some(({ value }) => value !== best.value),
  );
}
