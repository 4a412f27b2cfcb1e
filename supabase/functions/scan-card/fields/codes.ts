import { spansIn, type Row, type Span } from './rows.ts';
import { asDigits } from '../text.ts';

/** `isRepaired` says that letters in it were taken for the digits that they resemble. */
export type PrintedCode = Span & { type: 'code'; code: string; isRepaired: boolean };

const SHORTEST = 3;

/** Groups that hold a digit or are all capitals, with single spaces or hyphens between them. */
const GROUP = String.raw`(?:[A-Za-z@]*\d[A-Za-z\d@]*|[A-Z]{3,}(?![a-z]))`;
const GROUPS = new RegExp(String.raw`(?<![\p{L}\d])${GROUP}(?:(?: ?-{1,2} ?| )${GROUP})*`, 'gu');

const PHONE_NUMBER = /^(1[- ])?\d{3}-\d{3}-\d{4}$|^0\d( \d\d){4}$/;

function codeOf([printed = '']: string[]): Omit<PrintedCode, keyof Span> | undefined {
  const text = printed.replaceAll(' ', '').replace(/-+/g, '-');
  if (text.length < SHORTEST || !/\d|-.*-/.test(text) || PHONE_NUMBER.test(printed)) return undefined;
  const letters = text.replace(/[\d-]/g, '');
  // A B or an S may well belong in a short code. Issuers avoid O and I, for this very reason.
  const isRepaired =
    letters !== '' &&
    /^\d+$/.test(asDigits(letters)) &&
    letters.length <= text.length / (/[SB]/.test(letters) ? 6 : 2);
  return {
    type: 'code',
    code: isRepaired ? asDigits(text) : text.toUpperCase().replaceAll('@', '0'),
    isRepaired,
  };
}

/** `taken` are the parts of the row that are already known to be something else. */
export function codesIn(row: Row, taken: Span[]): PrintedCode[] {
  const blank = (text: string): string => ' '.repeat(text.length);
  const rest = taken.reduce(
    (text, span) => text.slice(0, span.start) + blank(span.text) + text.slice(span.end),
    row.text,
  );
  return spansIn(row, rest.replace(/\+\d[\d ]{8,14}\d(?![\d ]*\d)/g, blank), GROUPS, codeOf);
}
