import { filledCells, type CsvRow } from '../csv';
import { isAmount } from './amounts';
import { isBlank } from './cells';
import { currenciesFor } from './currencySigns';
import { isTotalLabel, type Role, type TextOf } from './headerWords';

const UNIT = /^([([].*[)\]]|[dmytja]{1,4}([./-][dmytja]{1,4}){1,2}|text|date)$/i;

/** Total is also a retailer, so a row with a number goes only if that counts or adds up the numbers above it. */
export function withoutTotals(rows: CsvRow[], cellsOf: (row: CsvRow) => TextOf): CsvRow[] {
  const above = { count: 0, sum: 0, namedTotal: false };
  return rows.filter((row) => {
    const cell = cellsOf(row);
    const isFree = (role: Role): boolean => isBlank(cell(role)) || isTotalLabel(cell(role));
    const code = isFree('cardNumber') ? 'barcodeValue' : 'cardNumber';
    const number = Number(cell(code));
    const tallies = !above.namedTotal && (number === above.count || Math.abs(number / above.sum - 1) < 1e-14);
    const isLabelled = (isFree(code) || tallies) && row.cells.some(isTotalLabel);
    const isBareSum =
      row === rows.at(-1) &&
      above.count > 0 &&
      isFree(code) &&
      filledCells(row.cells).every((text) => isAmount(text.trim()));
    if (isFree('retailer') && isFree('expiresOn') && (isLabelled || isBareSum)) return false;
    above.count++;
    above.sum += number || 0;
    above.namedTotal ||= isTotalLabel(cell('retailer'));
    return true;
  });
}

/** A row such as ", (EUR), DD/MM/YYYY" that says more about the columns. */
export function isUnitsRow({ cells }: CsvRow): boolean {
  return filledCells(cells)
    .map((cell) => cell.trim())
    .every(
      (cell) => !/\d/.test(cell) && (isBlank(cell) || UNIT.test(cell) || currenciesFor(cell).length > 0),
    );
}
