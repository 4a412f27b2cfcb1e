import { isDate } from '../../cards/dateSpellings';
import { quoted, type Problem } from '../reading';
import { isBlank } from './cells';
import { currenciesFor } from './currencySigns';
import { claimsOf, namesSpending, RANK, ROLE_NAMES, type Claim, type Role } from './headerWords';
import type { Table } from './table';

/** What each column of a table holds, or null where it is not imported. No role appears twice. */
export type Roles = readonly (Role | null)[];

export type Column = { index: number; header: string; name: string; values: string[] };

const SAMPLE_SIZE = 50;
const LONGEST_USUAL_PIN = 10;

/** The columns that have a name or any value. */
export function columnsOf({ headers, rows }: Table): Column[] {
  return headers.flatMap((header, index) => {
    const values = rows.map(({ cells }) => cells[index]?.trim() ?? '').filter((cell) => !isBlank(cell));
    return header || values.length > 0
      ? { index, header, name: header || `Column ${index + 1}`, values }
      : [];
  });
}

function mostly({ values }: Column, fits: (cell: string) => boolean): boolean {
  const first = values.slice(0, SAMPLE_SIZE);
  return first.filter(fits).length * 2 > first.length;
}

const isNumberLike = (cell: string): boolean =>
  /(\d\D*){4}|^[A-Z\d]*\d[A-Z\d]*$|^[A-Z\d]{3,}(-[A-Z\d]{3,})+$/.test(cell.slice(0, 100));
const isAmountLike = (cell: string): boolean => /^\D{0,4}\d[\d ,.']{0,9}\D{0,6}$/.test(cell);
const countsRows = ({ values }: Column): boolean =>
  Number(values[0]) < 100 && values.every((cell) => /^\d{1,3}\.?$/.test(cell));

/** Some names fit several roles: "Card" can head names or numbers, "No." can count the rows, "Used" can be money. */
function suits(column: Column, { role, rank }: Claim): boolean {
  if (role === 'retailer') return rank < RANK.vague || !mostly(column, isNumberLike);
  if (role === 'status') return rank < RANK.vague || !column.values.some((cell) => /[2-9]|\d\d/.test(cell));
  if (role === 'balance') return rank < RANK.partial || !mostly(column, isDate);
  if (role === 'pin') return rank < RANK.last || !mostly(column, (cell) => cell.length > LONGEST_USUAL_PIN);
  if (role !== 'cardNumber' || rank === RANK.best) return true;
  return !countsRows(column) && (rank < RANK.vague || mostly(column, isNumberLike));
}

function claimsFor(column: Column): Claim[] {
  return claimsOf(column.header).filter((claim) => suits(column, claim));
}

export function guessRoles(table: Table): Roles {
  const roles: (Role | null)[] = table.headers.map(() => null);
  const claims = columnsOf(table).flatMap((column) =>
    claimsFor(column).map((claim) => ({
      ...claim,
      index: column.index,
      unlikely: Number(column.values.length === 0 || (claim.role === 'cardNumber' && countsRows(column))),
    })),
  );
  claims.sort((a, b) => a.unlikely - b.unlikely || a.rank - b.rank || a.index - b.index);
  for (const { index, role } of claims) {
    if (roles[index] === null && !roles.includes(role)) roles[index] = role;
  }
  return roles;
}

/** Gives a column a role, and takes it from the column that had it. */
export function withRole(roles: Roles, index: number, role: Role | null): Roles {
  return roles.map((held, i) => (i === index ? role : held === role ? null : held));
}

/** Why no row can be read with these roles, if that is so. */
export function missingColumn({ headers }: Table, roles: Roles): Problem | null {
  const missing = (what: string, name: string): Problem => ({
    row: null,
    message: headers.some(Boolean)
      ? `No column was recognised as the ${what}. Choose it under Columns, or head it “${name}” in the file.`
      : `This file has no header row. Choose the ${what} under Columns, or add a row of column names to the file.`,
    leftOut: true,
  });
  if (!roles.includes('retailer')) return missing('retailer', ROLE_NAMES.retailer);
  return roles.includes('cardNumber') || roles.includes('barcodeValue')
    ? null
    : missing('card number', ROLE_NAMES.cardNumber);
}

const ifItHolds = (what: string): string => `If it holds the ${what}, choose that under Columns.`;

function doubtAbout(column: Column, holderOf: (role: Role) => Column | undefined): string | null {
  const rankOf = (role: Role): number =>
    claimsOf(holderOf(role)?.header ?? '').find((claim) => claim.role === role)?.rank ?? 0;
  const rival = claimsFor(column).find(
    ({ role, rank }) => (rank === rankOf(role) && role !== 'notes') || role === 'cardNumber',
  );
  if (rival)
    return `It could also be the column for ${ROLE_NAMES[rival.role]}, which ${quoted(holderOf(rival.role)?.name ?? '')} is taken for.`;
  const balances = holderOf('balance');
  if (balances && claimsFor(column)[0]?.role === 'balance' && column.values.length > balances.values.length) {
    return `Cards with nothing under ${quoted(balances.name)} get no balance.`;
  }
  if (!holderOf('currency') && mostly(column, (cell) => currenciesFor(cell).length > 0))
    return ifItHolds('currency');
  if (namesSpending(column.header)) {
    return rankOf('balance') >= RANK.vague
      ? 'What was spent is not taken off the balances, so check them.'
      : null;
  }
  if (!holderOf('expiresOn') && mostly(column, isDate)) return ifItHolds('expiry');
  if (countsRows(column) && column.values[0] === '1') return null;
  if (!holderOf('pin') && mostly(column, (cell) => /^\d{4,8}$/.test(cell))) return ifItHolds('PIN');
  return !holderOf('balance') && mostly(column, isAmountLike) ? ifItHolds('balance') : null;
}

/** Columns that the guess leaves out although they may hold something that a card needs. */
export function doubtsAbout(table: Table, roles: Roles): Problem[] {
  const columns = columnsOf(table).filter(({ values }) => values.length > 0);
  const holderOf = (role: Role): Column | undefined => columns.find(({ index }) => roles[index] === role);
  return columns.flatMap((column) => {
    const doubt = roles[column.index] === null && doubtAbout(column, holderOf);
    return doubt
      ? { row: null, message: `The column ${quoted(column.name)} is not imported. ${doubt}`, leftOut: false }
      : [];
  });
}
