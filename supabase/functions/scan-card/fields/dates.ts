import type { ScanHints } from '../../_shared/scanContract.ts';
import { spansIn, withoutOverlaps, type Row, type Span } from './rows.ts';
import { asDigits, editDistance, fold } from '../text.ts';
import { MONTHS } from './vocabulary.ts';

export type DateOrder = ScanHints['dateOrder'];

/** The day that the text means in each order in which it is a real one. `any` holds where order does not matter. */
type Meanings = Partial<Record<DateOrder | 'any', string>>;

export type PrintedDate = Span & { type: 'date'; meanings: Meanings };

/** A year outside these is a misread, or no date at all. */
const YEARS = { first: 2010, last: 2060 };

/** Without a day, the month's last. */
function dayOf(yearText: string, month: number, day?: number): string | undefined {
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const date = new Date(day === undefined ? Date.UTC(year, month, 0) : Date.UTC(year, month - 1, day));
  const isReal = year >= YEARS.first && year <= YEARS.last && date.getUTCMonth() === month - 1;
  return isReal ? date.toISOString().slice(0, 10) : undefined;
}

/** From 1, for a name that is whole, cut short or slightly misread, and 0 for any other word. */
function monthOf(word: string): number {
  const isNear = (name: string): boolean =>
    name.startsWith(word) || (word.length > 4 && editDistance(name, word) === 1);
  return MONTHS.findIndex((names) => names.some(isNear)) + 1;
}

const PARTS: Record<string, string> = {
  DAY: String.raw`(\d\d?)(?:st|nd|rd|th|er)?`,
  MONTH: '(?<![a-z])([a-z]{3,10})',
  YEAR: String.raw`(20\d\d|\d\d)`,
  MARK: ' ?[-/.,] ?',
  GAP: "(?:[-/.,'_ ]{0,4}| del? | of )",
};

const pattern = (source: string): RegExp =>
  new RegExp(
    String.raw`(?<!\d|\d[-/.,])${source.replace(/<(\w+)>/g, (_, name: string) => PARTS[name]!)}(?![\da-z]|[-/]\d)`,
    'g',
  );

/** The fullest forms come first. */
const FORMS: [RegExp, (a: string, b: string, c: string) => Meanings][] = [
  [pattern(String.raw`(20\d\d)<MARK><DAY><MARK><DAY>`), (y, m, d) => ({ any: dayOf(y, +m, +d) })],
  [
    pattern(String.raw`<DAY>\. ?<DAY>\. ?<YEAR>`),
    (d, m, y) => ({ any: dayOf(y, +m, +d) ?? dayOf(y, +d, +m) }),
  ],
  [
    pattern('<DAY><MARK><DAY><MARK><YEAR>'),
    (a, b, c) => ({
      dmy: dayOf(c, +b, +a),
      mdy: dayOf(c, +a, +b),
      ymd: c.length === 2 ? dayOf(a, +b, +c) : undefined,
    }),
  ],
  [pattern('<DAY><GAP><MONTH><GAP><YEAR>'), (d, m, y) => ({ any: dayOf(y, monthOf(m), +d) })],
  [pattern('<MONTH><GAP><DAY>[-/., ]{1,4}<YEAR>'), (m, d, y) => ({ any: dayOf(y, monthOf(m), +d) })],
  [pattern(String.raw`<MONTH><GAP>(20\d\d)`), (m, y) => ({ any: dayOf(y, monthOf(m)) })],
  [pattern(String.raw`<DAY>(?: ?/ ?|[-.](?=20\d\d))<YEAR>`), (m, y) => ({ any: dayOf(y, +m) })],
];

/** Also returns what is shaped like a date but means none, so that it is not taken for anything else. */
export function datesIn(row: Row): PrintedDate[] {
  const text = fold(
    `${row.text} ${row.runsOn}`.replace(
      /(?<=[\d/])[Oo@Il](?![a-zA-Z])|(?<![a-zA-Z])[Oo@Il](?=\d)/g,
      asDigits,
    ),
  );
  const isOtherWord = (part: string): boolean => /^[a-z]/.test(part) && monthOf(part) === 0;
  return withoutOverlaps(
    FORMS.flatMap(([form, read]) =>
      spansIn(row, text, form, ([, a = '', b = '', c = '']) =>
        [a, b].some(isOtherWord) ? undefined : { type: 'date' as const, meanings: read(a, b, c) },
      ),
    ),
  );
}
