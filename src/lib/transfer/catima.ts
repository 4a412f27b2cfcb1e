import { DAY_MS, fromDayNumber, localDateOf, type CalendarDate } from '../cards/calendarDate';
import { UserError } from '../userError';
import { filledCells, type CsvRow } from './csv';
import { checkCardCount } from './files';
import { checkedCard, quoted, readEach, shortened, type Defaults, type Reading } from './reading';
import { minorUnitsOf } from './sheet/amounts';
import { barcodeFormatOf, identifierOf } from './sheet/cells';
import { doubtIfAmount } from './sheet/codes';
import { currencyNamed } from './sheet/currencySigns';
import { checkAlignment, tableOf, type Grid, type Table } from './sheet/table';

const NEWEST_VERSION = 2;

const namesIn = (cells: string[]): string[] => cells.map((cell) => cell.trim().toLowerCase());

function isCardsHeader({ cells }: CsvRow): boolean {
  const names = namesIn(cells);
  return (
    names.includes('cardid') && ['_id', 'balancetype', 'starstatus'].some((name) => names.includes(name))
  );
}

/** Version 1 is the table of cards alone. Version 2 has groups before it and links after it. */
export function findCatimaTable({ rows, separator }: Grid): Table | null {
  const header = rows.find(isCardsHeader);
  if (!header) return null;
  if (Number(filledCells(rows[0]?.cells ?? []).join()) > NEWEST_VERSION) {
    throw new UserError(
      'This export is from a newer Catima than Spendby can read. Update Spendby and try again.',
    );
  }
  const below = rows.filter(({ row }) => row > header.row);
  const links = below.findIndex(({ cells }) =>
    ['cardid', 'groupid'].every((name) => namesIn(cells).includes(name)),
  );
  return tableOf(namesIn(header.cells), links < 0 ? below : below.slice(0, links), { separator });
}

/** Catima has stored both the UTC midnight and a local moment of the day that was picked. */
function expiryOf(text: string): CalendarDate | null {
  if (!text) return null;
  if (!/^-?\d{1,14}$/.test(text))
    throw new UserError(`The expiry ${quoted(text)} is not a date as Catima writes it.`);
  const moment = Number(text);
  return moment % DAY_MS === 0 ? fromDayNumber(moment / DAY_MS) : localDateOf(moment);
}

export function readCatima(table: Table, defaults: Defaults): Promise<Reading> {
  checkCardCount(table.rows.length);
  const cellOf = ({ cells }: CsvRow, name: string): string =>
    cells[table.headers.indexOf(name)]?.trim() ?? '';
  return readEach(
    table.rows,
    (row) => ({ row: row.row, retailer: cellOf(row, 'store') }),
    (row, caution) => {
      const cell = (name: string): string => cellOf(row, name);
      checkAlignment(table, row);
      const [balance, unit] = [cell('balance'), cell('balancetype')];
      const currency = unit ? currencyNamed(unit, defaults.currency) : defaults.currency;
      if (!unit && Number(balance) !== 0) {
        caution(`Its ${shortened(balance)} points are not money, so it has no balance here.`);
      }
      const cardNumber = identifierOf(cell('cardid'), 'card number');
      doubtIfAmount(cardNumber, 'card number', caution);
      return checkedCard(
        {
          retailer: cell('store'),
          cardNumber,
          barcodeValue: identifierOf(cell('barcodeid'), 'barcode') || (cell('barcodetype') && cardNumber),
          barcodeFormat: barcodeFormatOf(cell('barcodetype'), caution),
          currency,
          expiresOn: expiryOf(cell('expiry')),
          notes: cell('note'),
          reminderOffsets: defaults.reminderOffsets,
          archived: /^(1|true)/i.test(cell('archive')),
        },
        unit && balance ? minorUnitsOf(balance, currency, '.') : null,
        caution,
      );
    },
  );
}
