import { isDate } from '../../cards/dateSpellings';
import type { Problem } from '../reading';
import { isBlank } from './cells';
import { claimsOf, RANK, ROLE_NAMES, type Claim, type Role } from './headerWords';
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

export function mostly({ values }: Column, fits: (cell: string) => boolean): boolean {
  const first = values.slice(0, SAMPLE_SIZE);
  return first.filter(fits).length * 2 > first.length;
}

const isNumberLike = (cell: string): boolean =>
  /(\d\D*){4}|^[A-Z\d]*\d[A-Z\d]*$|^[A-Z\d]{3,}(-[A-Z\d]{3,})+$/.test(cell.slice(0, 100));
export const countsRows = ({ values }: Column): boolean =>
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

export function claimsFor(column: Column): Claim[] {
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
