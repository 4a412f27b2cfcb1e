import { filledCells, type CsvRow } from '../csv';
import { isBlank } from './cells';
import { currenciesFor } from './currencySigns';
import { isTotalLabel } from './headerWords';

// A count, or an amount with decimals or a sign: nothing that could be a card number.
const SUMMARY = /^(\D{0,4}(\d{1,3}( [a-z]+)?|\d[\d ,.']{0,12}[.,]\d+)?\D{0,4}|[^\w\s]\s?\d+|\d+\s?[^\w\s])$/i;
const UNIT = /^([([].*[)\]]|[dmytja]{1,4}([./-][dmytja]{1,4}){1,2}|text|date)$/i;

/** Total is also a retailer, so its row goes only when each long number in it is the sum of those above. */
export function withoutTotals(rows: CsvRow[]): CsvRow[] {
  const sums: number[] = [];
  const isSum = (cell: string, column: number): boolean =>
    Math.abs(Number(cell) / (sums[column] ?? 0) - 1) < 1e-5;
  const summarises = (cell: string, column: number): boolean =>
    isTotalLabel(cell) || SUMMARY.test(cell.trim()) || isSum(cell, column);
  return rows.filter(({ cells }) => {
    if (cells.some(isTotalLabel) && cells.every(summarises)) return false;
    cells.forEach(
      (cell, column) => (sums[column] = (sums[column] ?? 0) + (Number(cell.replace(',', '.')) || 0)),
    );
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
