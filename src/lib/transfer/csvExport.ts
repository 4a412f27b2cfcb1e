import { isCalendarDate, type CalendarDate } from '../cards/calendarDate';
import type { Card } from '../cards/card';
import { plainAmount } from '../cards/money';
import { numberOf } from '../cards/numbers';
import { inStackOrder } from '../cards/order';
import { guarded, writeCsv } from './csv';
import type { OutgoingFile } from './files';

export const CSV_COLUMNS = [
  'retailer',
  'cardNumber',
  'pin',
  'balance',
  'currency',
  'expiresOn',
  'status',
  'notes',
];

function cellsOf(card: Card): string[] {
  return [
    card.retailer,
    // There is no barcode column, and a card that has only a barcode would be worthless without it.
    numberOf(card),
    card.pin,
    card.balanceMinor === null ? null : plainAmount(card.balanceMinor, card.currency),
    card.currency,
    card.expiresOn,
    card.status,
    card.notes,
  ].map((text) => guarded(text ?? ''));
}

/** A spreadsheet that saves the file again gives itself away by how it writes balances and dates. */
export function isAsExported(cells: string[]): boolean {
  const [, , , balance, currency = '', expiresOn] = cells;
  return (
    cells.length === CSV_COLUMNS.length &&
    (!balance || balance === plainAmount(Number(balance.replace('.', '')), currency)) &&
    (!expiresOn || isCalendarDate(expiresOn))
  );
}

export function csvFile(cards: readonly Card[], today: CalendarDate): OutgoingFile {
  const text = writeCsv([CSV_COLUMNS, ...inStackOrder(cards, today).map(cellsOf)]);
  // Excel garbles accents without a byte-order mark, while some scripts stumble over one.
  const mark = /[\u0080-\uffff]/.test(text) ? '\ufeff' : '';
  return { name: `spendby-cards-${today}.csv`, mimeType: 'text/csv', text: mark + text };
}
