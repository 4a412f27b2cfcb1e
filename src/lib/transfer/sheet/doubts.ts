import { isDate } from '../../cards/dateSpellings';
import { quoted, type Problem } from '../reading';
import { isAmount } from './amounts';
import { claimsFor, columnsOf, countsRows, mostly, type Column, type Roles } from './columns';
import { currenciesFor } from './currencySigns';
import {
  claimsOf,
  namesOtherFigures,
  namesSmallUnits,
  namesSpending,
  RANK,
  ROLE_NAMES,
  type Role,
} from './headerWords';
import type { Table } from './table';

/** The column that has a role. */
type HolderOf = (role: Role) => Column | undefined;

const ifItHolds = (what: string): string => `If it holds ${what}, choose that under Columns.`;
const hasDigit = (cell: string): boolean => /\d/.test(cell);

function rankOf(role: Role, holderOf: HolderOf): number {
  return claimsOf(holderOf(role)?.header ?? '').find((claim) => claim.role === role)?.rank ?? RANK.best;
}

function doubtByName(column: Column, holderOf: HolderOf): string | null {
  const claims = claimsFor(column);
  const rival = claims.find(
    ({ role, rank }) =>
      role === 'cardNumber' ||
      // A longer name, such as "Expiry after extension", may well hold the later truth.
      (role !== 'notes' &&
        (rank === rankOf(role, holderOf) || (rank === RANK.partial && mostly(column, hasDigit)))),
  );
  if (rival)
    return `It could also be the column for ${ROLE_NAMES[rival.role]}, which ${quoted(holderOf(rival.role)?.name ?? '')} is taken for.`;
  const balances = holderOf('balance');
  if (balances && claims[0]?.role === 'balance' && column.values.length > balances.values.length)
    return `Cards with nothing under ${quoted(balances.name)} get no balance.`;
  return !balances && namesSmallUnits(column.header)
    ? 'It counts cents or points. A balance has to be an amount such as 25.00.'
    : null;
}

function doubtByContent(column: Column, holderOf: HolderOf): string | null {
  // "Value" may be what a card held at first.
  const mayBeSpent = rankOf('balance', holderOf) >= RANK.vague;
  if (!holderOf('currency') && mostly(column, (cell) => currenciesFor(cell).length > 0))
    return ifItHolds('the currency');
  if (namesSpending(column.header))
    return mayBeSpent ? 'What was spent is not taken off the balances, so check them.' : null;
  // Words such as "never" can outnumber the dates.
  const figures = { ...column, values: column.values.filter(hasDigit) };
  if (!holderOf('expiresOn') && mostly(figures, isDate)) return ifItHolds('the expiry');
  if (countsRows(column) && column.values[0] === '1') return null;
  if (!holderOf('pin') && mostly(column, (cell) => /^\d{4,8}$/.test(cell))) return ifItHolds('the PIN');
  if (!mostly(column, (cell) => isAmount(cell) && !isDate(cell))) return null;
  if (!holderOf('balance')) return ifItHolds('the balance');
  const isExplained = claimsFor(column).length > 0 || namesOtherFigures(column.header);
  return mayBeSpent && !isExplained ? ifItHolds('the balance that is left') : null;
}

/** Columns that the guess leaves out although they may hold something that a card needs. */
export function doubtsAbout(table: Table, roles: Roles): Problem[] {
  const columns = columnsOf(table).filter(({ values }) => values.length > 0);
  const holderOf: HolderOf = (role) => columns.find(({ index }) => roles[index] === role);
  return columns.flatMap((column) => {
    const doubt =
      roles[column.index] === null && (doubtByName(column, holderOf) ?? doubtByContent(column, holderOf));
    return doubt
      ? { row: null, message: `The column ${quoted(column.name)} is not imported. ${doubt}`, leftOut: false }
      : [];
  });
}
