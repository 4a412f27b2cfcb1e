import { MAX_LENGTH, type CardInput } from '../../cards/cardRules';
import { UserError } from '../../userError';
import { unguarded, type CsvRow } from '../csv';
import { checkCardCount } from '../files';
import { identityOf } from '../preview';
import {
  checkedCard,
  readEach,
  type Answers,
  type Caution,
  type Defaults,
  type CardContent,
  type Reading,
} from '../reading';
import { moneyReader } from './amounts';
import {
  barcodeFormatOf,
  compact,
  formatNamed,
  identifierOf,
  isBlank,
  statusIn,
  undamaged,
  unformatted,
} from './cells';
import { doubtsAbout, guessRoles, missingColumn, type Roles } from './columns';
import { expiryReader } from './expiries';
import { withoutTotals } from './fillerRows';
import type { Role } from './headerWords';
import { questionnaire, type ColumnText } from './questions';
import { checkAlignment, MisalignedRowError, type Table } from './table';

/** What the user has put right in the preview. */
export type Corrections = Answers & { roles?: Roles; currency?: string };

type Text = (role: Role) => string;
type Codes = Pick<CardInput, 'cardNumber' | 'pin' | 'barcodeValue' | 'barcodeFormat'>;

// What is left of accents after a program has read UTF-8 as something else and saved it again.
const GARBLED = /\ufffd|Ã[\u00a1-\u00bfŸœ–„‰]|â€/;

function codesIn(cell: Text, header: Text, exact: boolean, caution: Caution): Codes {
  function code(role: Role, what: string): string {
    const text = identifierOf(cell(role), what);
    if (exact) return text;
    return isBlank(text) ? '' : unformatted(undamaged(text, what), what, caution);
  }
  const [cardNumber, pin, barcodeValue] = [
    code('cardNumber', 'card number'),
    code('pin', 'PIN'),
    code('barcodeValue', 'barcode'),
  ];
  // Our export writes a lone barcode value in the number's place, and it can be longer than any number.
  if (exact && [...cardNumber].length > MAX_LENGTH.cardNumber) return { pin, barcodeValue: cardNumber };
  if (cell('barcodeFormat')) {
    const barcodeFormat = barcodeFormatOf(cell('barcodeFormat'), caution);
    return {
      cardNumber,
      pin,
      barcodeFormat,
      barcodeValue: barcodeValue || (barcodeFormat === 'NONE' ? null : cardNumber),
    };
  }
  return { cardNumber, pin, barcodeValue, barcodeFormat: formatNamed(header('barcodeValue')) ?? 'CODE128' };
}

/** "18,50" without quotation marks, in a file separated by commas. */
function hasSplitAmount({ headers, separator }: Table, { cells }: CsvRow, at: number): boolean {
  const joined = cells.slice(at, at + 2).join(separator);
  return at >= 0 && cells.length > headers.length && /^\D*\d+(\.\d{3})*,\d{1,3}(\.\d+)?\D*$/.test(joined);
}

export async function readSheet(
  table: Table,
  defaults: Defaults,
  corrections: Corrections,
): Promise<Reading> {
  const { roles = guessRoles(table), currency = defaults.currency } = corrections;
  const missing = missingColumn(table, roles);
  if (missing) return { cards: [], problems: [missing], questions: [] };

  const cellsOf =
    ({ cells }: CsvRow): Text =>
    (role) =>
      unguarded(cells[roles.indexOf(role)]?.trim() ?? '');
  const rows = table.exact ? table.rows : withoutTotals(table.rows, cellsOf);
  checkCardCount(rows.length);
  const header: Text = (role) => table.headers[roles.indexOf(role)] ?? '';
  const column = (role: Role): ColumnText => ({
    header: header(role),
    cells: rows.map((row) => cellsOf(row)(role)),
  });
  const moneyIn = moneyReader(column('balance'), table, { ...defaults, currency });
  const expiryIn = expiryReader(column('expiresOn'), defaults.dateOrder);
  const { questions, askAbout } = questionnaire(corrections);
  const firstRows = new Map<string, number>();

  function cardIn(row: CsvRow, caution: Caution): CardContent {
    checkAlignment(table, row);
    if (hasSplitAmount(table, row, roles.indexOf('balance'))) throw new MisalignedRowError();
    const cell = cellsOf(row);
    const codes = codesIn(cell, header, table.exact, caution);
    const money = moneyIn(cell('balance'), cell('currency'), askAbout(row.row), caution);
    const status = statusIn(cell('status'), header('status'), caution);
    const spentButFunded = status === 'empty' && Boolean(money.balanceMinor);
    if (spentButFunded) caution('It is marked as used but has a balance, so it goes to Archived.');
    return checkedCard(
      {
        retailer: table.exact ? cell('retailer') : cell('retailer').replace(/\s+/g, ' '),
        ...codes,
        ...expiryIn(cell('expiresOn'), askAbout(row.row)),
        currency: money.currency,
        notes: cell('notes'),
        reminderOffsets: defaults.reminderOffsets,
        archived: status === 'archived' || spentButFunded,
      },
      money.balanceMinor ?? (status === 'empty' ? 0 : null),
      caution,
    );
  }

  function homeMadeCardIn(row: CsvRow, caution: Caution): CardContent {
    const card = cardIn(row, caution);
    const identity = [compact(undamaged(card.retailer, 'retailer')), identityOf(card), card.pin].join('\n');
    if (firstRows.has(identity))
      throw new UserError(`This is the same card as in row ${firstRows.get(identity)}.`);
    firstRows.set(identity, row.row);
    if (GARBLED.test(`${card.retailer} ${card.notes}`))
      caution('Some letters were already garbled in the file. Check the name and notes.');
    return card;
  }

  const { cards, problems } = await readEach(
    rows,
    (row) => ({ row: row.row, retailer: cellsOf(row)('retailer') }),
    table.exact ? cardIn : homeMadeCardIn,
  );
  const doubts = corrections.roles ? [] : doubtsAbout(table, roles);
  return { cards, problems: [...doubts, ...table.strays, ...problems], questions };
}
