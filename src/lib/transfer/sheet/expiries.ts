import type { CalendarDate } from '../../cards/calendarDate';
import type { CardDetails } from '../../cards/card';
import { readingsOf } from '../../cards/dateSpellings';
import { formatDate } from '../../cards/dateText';
import type { DateOrder, Region } from '../../cards/region';
import { UserError } from '../../userError';
import { quoted } from '../reading';
import { compact, isBlank } from './cells';
import type { Ask, ColumnText } from './questions';

type Expiry = Pick<CardDetails, 'expiresOn' | 'neverExpires'>;
type Candidate = { order: DateOrder; date: CalendarDate };

const NEVER =
  /^(never(expires)?|none|no|no(exp|expiry|expiration|end|limit)(date)?|does(not|nt)expire|unlimited|indefinite(ly)?|forever|lifetime|∞|nie(mals)?|keine?s?|(kein|ohne)(ablauf|verfalls?)(datum)?|(unbegrenzt|unbefristet)(gultig)?|lauftni(e|cht)ab|verfalltni(e|cht)|jamais|aucune?|illimitee?|(sans|pasde?|aucune)(dated?)?(expiration|limite)|nexpire(pas|jamais)|nunca|ninguna|no(caduca|vence|expira)|sin(fechade)?(caducidad|vencimiento|limite)|ilimitad[ao]|indefinid[ao])$/;

const HEADER_PATTERNS: [DateOrder, RegExp][] = [
  ['dmy', /\b(dd?|tt)\W?mm?\W?[yja]{2}|\bjj\W?mm\W?aa/i],
  ['mdy', /\bmm?\W?(dd?|tt|jj)\W?(yy|aa)/i],
  ['ymd', /\b(yy|aa|jj)+\W?mm\W?(dd|tt|jj)\b/i],
];

/** The days that a cell can mean, the likeliest first. */
function candidatesFor(
  cell: string,
  { dateOrder: regionOrder, decimalMark }: Region,
  namedOrder?: DateOrder,
): Candidate[] {
  // Where spreadsheets write a month as "Dez 27", no day follows its month. In English that is a day without a year.
  const readings = readingsOf(decimalMark === ',' ? cell.replace(/^([^\d\s]+) (\d\d)$/, '$1-$2') : cell);
  const dotted = /\d\. ?\d+\./.test(cell);
  const unusual = new Set<DateOrder>();
  // Wherever points are the custom the day comes first, and a short year hardly ever leads unless hyphens follow.
  if (dotted && readings.dmy) unusual.add('mdy');
  if (!/^\d\d-\d\d-\d\d$/.test(cell)) unusual.add('ymd');
  return [...new Set<DateOrder>([dotted ? 'dmy' : regionOrder, 'dmy', 'mdy', 'ymd'])].flatMap((order) => {
    const date = readings[order];
    return date && (!unusual.has(order) || order === regionOrder || order === namedOrder)
      ? { order, date }
      : [];
  });
}

/** Reads the cells of an expiry column. The column as a whole settles day and month order; failing that, the user does. */
export function expiryReader(column: ColumnText, region: Region): (cell: string, ask: Ask) => Expiry {
  const named = HEADER_PATTERNS.find(([, pattern]) => pattern.test(column.header))?.[0];
  const cells = [...new Set(column.cells)];
  const monthFirst = cells.map(readingsOf).some(({ dmy, mdy }) => mdy && !dmy);
  const candidatesOf = new Map(
    cells.map((cell) => [cell, candidatesFor(cell, region, named ?? (monthFirst ? 'mdy' : undefined))]),
  );
  const dated = [...candidatesOf.values()].filter((candidates) => candidates.length > 0);
  const suitsAll = (order: DateOrder): boolean =>
    dated.every((candidates) => candidates.some((one) => one.order === order));
  const orders =
    named && suitsAll(named) ? [named] : HEADER_PATTERNS.map(([order]) => order).filter(suitsAll);

  function dateIn(cell: string, ask: Ask): CalendarDate {
    const all = candidatesOf.get(cell) ?? [];
    const left = orders.length > 0 ? all.filter(({ order }) => orders.includes(order)) : all;
    const [first] = left;
    if (!first) {
      throw new UserError(
        `The expiry ${quoted(cell)} is not a date that exists, or lacks its year. Write it like 2028-03-31, or leave it empty.`,
      );
    }
    const distinct = left.filter(({ date }, i) => left.findIndex((other) => other.date === date) === i);
    if (distinct.length === 1) return first.date;
    const options = distinct.map(({ order, date }) => ({
      value: order,
      label: formatDate(date, date, order, { year: true }),
    }));
    const answer = ask('dateOrder', `Which date is ${quoted(cell)}?`, options);
    const chosen = left.find(({ order }) => order === answer);
    if (!chosen) throw new UserError(`The expiry ${quoted(cell)} is in another order than the other dates.`);
    return chosen.date;
  }

  return (cell, ask) => {
    const neverExpires = NEVER.test(compact(cell));
    return { neverExpires, expiresOn: neverExpires || isBlank(cell) ? null : dateIn(cell, ask) };
  };
}
