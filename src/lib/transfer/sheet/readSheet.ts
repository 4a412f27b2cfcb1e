import { UserError } from '../../userError';
import { unguarded, type CsvRow } from '../csv';
import { checkCardCount } from '../files';
import { identityOf } from '../preview';
import {
  checkedCard,
  quoted,
  readEach,
  type Answers,
  type Caution,
  type Defaults,
  type CardContent,
  type Reading,
} from '../reading';
import { moneyReader } from './amounts';
import { compact, statusIn, undamaged } from './cells';
import { codesReader } from './codes';
import { guessRoles, missingColumn, type Roles } from './columns';
import { doubtsAbout } from './doubts';
import { expiryReader } from './expiries';
import { withoutTotals } from './fillerRows';
import type { Role, TextOf } from './headerWords';
import { questionnaire, type ColumnText } from './questions';
import { checkAlignment, type Table } from './table';

/** What the user has put right in the preview. */
export type Corrections = Answers & { roles?: Roles; currency?: string };

// What is left of accents after a program has read UTF-8 as something else and saved it again.
const GARBLED = /\ufffd|Ã[\u00a1-\u00bfŸœ–„‰]|â€/;
const SPLIT_AMOUNT = /^\D*\d+(\.\d{3})*,\d{1,3}(\.\d+)?\D{0,6}$/;

/** "18,50" without quotation marks, in a file separated by commas. Its end is one cell too many, or passes for a note. */
function checkWholeAmount(
  { headers, separator }: Table,
  { cells }: CsvRow,
  roles: Roles,
  caution: Caution,
): void {
  const at = roles.indexOf('balance');
  const joined = cells.slice(at, at + 2).join(separator);
  if (at < 0 || cells[at]?.includes(',') || !SPLIT_AMOUNT.test(joined)) return;
  const message = `The balance may be ${quoted(joined)}, split at its comma. If so, put quotation marks around it.`;
  if (cells.length > headers.length) throw new UserError(message);
  if (roles[at + 1] === 'notes') caution(message);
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
    ({ cells }: CsvRow): TextOf =>
    (role) =>
      unguarded(cells[roles.indexOf(role)]?.trim() ?? '');
  const rows = table.exact ? table.rows : withoutTotals(table.rows, cellsOf);
  checkCardCount(rows.length);
  const header: TextOf = (role) => table.headers[roles.indexOf(role)] ?? '';
  const column = (role: Role): ColumnText => ({
    header: header(role),
    cells: rows.map((row) => cellsOf(row)(role)),
  });
  const codesIn = codesReader(column, table.exact);
  const moneyIn = moneyReader(column('balance'), table, { ...defaults, currency });
  const expiryIn = expiryReader(column('expiresOn'), defaults);
  const { questions, askAbout } = questionnaire(corrections);
  const firstRows = new Map<string, number>();

  function cardIn(row: CsvRow, caution: Caution): CardContent {
    checkWholeAmount(table, row, roles, caution);
    checkAlignment(table, row);
    const cell = cellsOf(row);
    const codes = codesIn(cell, caution);
    const money = moneyIn(cell('balance'), cell('currency'), askAbout(row.row), caution);
    const status = statusIn(cell('status'), header('status'), caution);
    const spentButFunded = status === 'empty' && Boolean(money.balanceMinor);
    if (spentButFunded) caution('It is marked as used but has a balance, so it goes to Archived.');
    const expiry = expiryIn(cell('expiresOn'), askAbout(row.row));
    const expiredUndated = status === 'expired' && !expiry.expiresOn;
    if (expiredUndated) caution('It is marked as expired but has no date, so it goes to Archived.');
    return checkedCard(
      {
        retailer: table.exact ? cell('retailer') : cell('retailer').replace(/\s+/g, ' '),
        ...codes,
        ...expiry,
        currency: money.currency,
        notes: cell('notes'),
        reminderOffsets: defaults.reminderOffsets,
        archived: status === 'archived' || spentButFunded || expiredUndated,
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
