import { asDigits } from '../text.ts';
import { spansIn, textWithout, type Row, type Span } from './rows.ts';
import { CARD_TITLE } from './vocabulary.ts';

/** `isRepaired` says that letters in it were taken for the digits that they resemble. */
export type PrintedCode = Span & { type: 'code'; code: string; isRepaired: boolean };

const SHORTEST = 3;

// A group holds a digit, or is capitals that are unlikely to be a word: on a hyphen, after a colon, or one of
// several blocks of four.
const GROUP = [
  String.raw`[A-Za-z@]*\d[A-Za-z\d@]*`,
  String.raw`[A-Z]+(?= ?-\w)`,
  String.raw`(?<=\w ?-|\w- )[A-Z]+\b`,
  String.raw`(?<=: )[A-Z]{8,}$`,
  String.raw`[A-Z]{4}(?= [A-Z\d]{4} [A-Z\d]{4}\b)`,
  String.raw`(?<=\b[A-Z\d]{4} )[A-Z]{4}(?= [A-Z\d]{4}\b)`,
  String.raw`(?<=\b[A-Z\d]{4} [A-Z\d]{4} )[A-Z]{4}\b`,
  // Or they stand beside a group that mixes letters and digits.
  String.raw`[A-Z]{3,6}(?= \w*(?:\d[A-Z]|[A-Z]\d))`,
  String.raw`(?<=(?:\d[A-Z]|[A-Z]\d)\w* )[A-Z]{3,6}\b`,
].join('|');
const GROUPS = new RegExp(String.raw`(?<![\p{L}\d])(?:${GROUP})(?:(?: ?-{1,2} ?| )(?:${GROUP}))*`, 'gu');

const WITHOUT_DIGITS = /^\w{4,}([- ]\w{4,}){2,}$|^\w{8,}$/;
/** The payment card on a receipt, as in "XXXX XXXX XXXX 4242". */
const MASKED_NUMBER = /X{4}/i;
const PHONE_NUMBER = /^(1[- ])?\d{3}-\d{3}-\d{4}$|^0\d( \d\d){4}$/;
const INTERNATIONAL_PHONE_NUMBER = /\+\d[\d ]{8,14}\d(?![\d ]*\d)/g;

function codeOf([printed = '']: string[]): Omit<PrintedCode, keyof Span> | undefined {
  const text = printed.replaceAll(' ', '').replace(/-+/g, '-');
  if (text.length < SHORTEST || PHONE_NUMBER.test(printed) || MASKED_NUMBER.test(text)) return undefined;
  if (!/\d/.test(text) && !WITHOUT_DIGITS.test(printed)) return undefined;
  const letters = text.replace(/[\d-]/g, '');
  // A B or an S may well belong in a short code. Issuers avoid O and I, for this very reason.
  const isRepaired =
    /^\d+$/.test(asDigits(letters)) && letters.length <= text.length / (/[SB]/.test(letters) ? 6 : 2);
  return {
    type: 'code',
    code: isRepaired ? asDigits(text) : text.toUpperCase().replaceAll('@', '0'),
    isRepaired,
  };
}

/** `taken` are the parts of the row that are already known to be something else. */
export function codesIn(row: Row, taken: Span[]): PrintedCode[] {
  const others = [CARD_TITLE, /\bcard\b/g, INTERNATIONAL_PHONE_NUMBER].flatMap((pattern) =>
    spansIn(row, row.folded, pattern, () => ({})),
  );
  return spansIn(row, textWithout(row, [...taken, ...others]), GROUPS, codeOf);
}
