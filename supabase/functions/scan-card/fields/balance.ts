import type { ScanHints } from '../../_shared/scanContract.ts';
import { heightOf } from '../box.ts';
import { ranked } from '../numbers.ts';
import { findCurrencies } from './amounts.ts';
import { found, type Found } from './found.ts';
import { isProse, usualHeightOf, type Row } from './rows.ts';
import { hasUnknownLabel, valuesOf, type Value, type ValueOf } from './values.ts';
import {
  AMOUNT_RANGE,
  CARD_TITLE,
  GIVING,
  NOT_A_BALANCE,
  REMAINING,
  THRESHOLD_PREFIX,
} from './vocabulary.ts';

type Amount = ValueOf<'amount'>;

/** A different amount that scores within this of the best makes it doubtful. */
const CLOSE_SCORES = 0.4;

/** The height, relative to the usual row, from which an amount counts as a heading. */
const HEADING_HEIGHT_RATIO = 1.3;

const mentionsGift = ({ folded }: Row): boolean => GIVING.test(folded) || folded.search(CARD_TITLE) >= 0;

function isCandidate({ label, row, currencies, start, end }: Amount): boolean {
  if (THRESHOLD_PREFIX.test(row.folded.slice(0, start))) return false;
  if (NOT_A_BALANCE.test(row.folded.slice(end)) || AMOUNT_RANGE.test(row.folded)) return false;
  if (label) return label.kind === 'amount';
  // Money in a sentence is a fee, unless the sentence hands it over.
  const isSentence = (row.text.match(/\p{L}{3,}/gu)?.length ?? 0) >= 4;
  return currencies.length > 0 && (!isSentence || mentionsGift(row));
}

/** An amount without a currency sign takes the one that follows its label. */
function resolveCurrencies({ currencies, label }: Amount): string[] {
  return currencies.length === 0 && label ? findCurrencies(label.row.text.slice(label.end)) : currencies;
}

/** ISO 4217's exceptions to two decimals. */
function decimalsOf(currency: string): number {
  if (/BIF|CLP|DJF|GNF|ISK|JPY|KMF|KRW|PYG|RWF|UGX|VND|VUV|XAF|XOF|XPF/.test(currency)) return 0;
  return /BHD|IQD|JOD|KWD|LYD|OMR|TND/.test(currency) ? 3 : 2;
}

export function findBalance(
  values: Value[],
  rows: Row[],
  hints: ScanHints,
): { balanceMinor?: Found<number>; currency?: Found<string> } {
  const amounts = valuesOf('amount', values);
  const usualHeight = usualHeightOf(rows);
  const scoreOf = (amount: Amount): number =>
    heightOf(amount) / usualHeight +
    (amount.label ? 2 + Number(REMAINING.test(amount.label.row.folded)) : 0) -
    (isProse(amount.row) ? 1.5 : 0);
  const [best, ...others] = ranked(amounts.filter(isCandidate), scoreOf);
  if (!best) return {};

  const { major, confidence } = best;
  const currencies = resolveCurrencies(best);
  const currency = currencies.includes(hints.currency) ? hints.currency : currencies[0];
  const decimals = decimalsOf(currency ?? hints.currency);
  const isContested = others.some(
    (other) => other.major !== major && scoreOf(best) - scoreOf(other) < CLOSE_SCORES,
  );
  const isSmallPrint = !best.label && heightOf(best) < 0.85 * usualHeight;
  const mayBePrice =
    hasUnknownLabel(best) && !mentionsGift(best.row) && heightOf(best) < HEADING_HEIGHT_RATIO * usualHeight;
  const hasOtherCurrency = amounts.some(
    (other) => other.currencies.length > 0 && !other.currencies.includes(currency ?? ''),
  );
  // A digit just outside it, or thousands that are not round, suggest a lost decimal mark.
  const { text } = best.row;
  const isGarbled =
    /\d\W{0,3}$/.test(text.slice(0, best.start)) ||
    /^[.,' ]{0,2}\d(?!\d\d)/.test(text.slice(best.end)) ||
    (major >= 1000 && !/[.,]/.test(best.text) && decimals > 0);
  const isGuess = currencies.length > 1 && currency !== hints.currency;
  return {
    balanceMinor: found(
      Math.round(major * 10 ** decimals),
      confidence,
      isContested || isGarbled || isSmallPrint || mayBePrice || !currency,
    ),
    currency: currency ? found(currency, confidence, hasOtherCurrency || isGuess || isSmallPrint) : undefined,
  };
}
