import Papa from 'papaparse';
import { UserError } from '../userError';
import { checkCardCount, MAX_FILE_CARDS } from './files';

/** `row` counts from 1 and includes empty rows, as a spreadsheet does. */
export type CsvRow = { row: number; cells: string[] };

export const LINE_END = '\r\n';

// Leaves room for titles, totals and Catima's other tables.
const MOST_FILLED_ROWS = 4 * MAX_FILE_CARDS;
// A spreadsheet can save every one of its empty rows.
const MOST_ROWS = 2 ** 20;

// Text that already starts with apostrophes gets one more, so that taking one off always gives the original.
const NEEDS_GUARD = /^(?:'*[=+\-@＝＋－＠]|'+\d[\d ]*$)/;
const GUARD = /^'(?='*(?:[=+\-@＝＋－＠]|\d[\d ]*$))/;

// A spreadsheet that expects semicolons starts a cell after each one and on each line, whatever the quotation marks.
// There a dash is mostly a bullet, so it counts only before a call.
const INNER_FORMULA = `(?=['" ]*(?:=|[+@-][^;\t\r\n]*(?:\\w\\(|\\|)))`;
const NEEDS_INNER_GUARD = new RegExp(`([;\t\r\n])${INNER_FORMULA}`, 'g');
const INNER_GUARD = new RegExp(`([;\t\r\n])'${INNER_FORMULA}`, 'g');

/** Puts an apostrophe before text that a spreadsheet would run as a formula. */
export function guarded(text: string): string {
  return (NEEDS_GUARD.test(text) ? `'${text}` : text).replace(NEEDS_INNER_GUARD, "$1'");
}

/** Undoes `guarded`, and the two ways in which people keep a number as text: '0042 and ="0042". */
export function unguarded(cell: string): string {
  return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell.replace(GUARD, '').replace(INNER_GUARD, '$1');
}

export function writeCsv(rows: string[][]): string {
  // Some spreadsheets also split at these unless they are quoted.
  const quotes = (cell: string): boolean => /[;\t]/.test(cell);
  return Papa.unparse(rows, { newline: LINE_END, quotes }) + LINE_END;
}

export function filledCells(cells: readonly string[]): string[] {
  return cells.filter((cell) => cell.trim() !== '');
}

/** The parser takes a quotation mark for text unless it directly follows the separator. */
export function withoutSpaceBeforeQuotes(text: string, separator: string): string {
  if (!text.includes(' "')) return text;
  return text.replace(new RegExp(`(^|[${separator}\\n]) *((?:"[^"]*"){1,1000})`, 'g'), '$1$2');
}

/** The first rows, however badly this separator suits the text. */
export function peekCsv(text: string, delimiter: string): string[][] {
  return Papa.parse<string[]>(text.slice(0, 30_000), { delimiter, newline: '\n' }).data;
}

/** The rows that hold anything. */
export function parseCsv(text: string, delimiter: string, newline: '\n' | '\r\n' = '\n'): CsvRow[] {
  const rows: CsvRow[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline,
    fastMode: false,
    step({ data: cells, errors }) {
      row++;
      // From there on nobody can tell where a cell ends, so the rows after it cannot be trusted either.
      if (errors.length > 0) {
        throw new UserError(
          `Row ${row} has a quotation mark that is misplaced or never closed. Correct it and try again.`,
        );
      }
      if (cells.some((cell) => cell.trim() !== '')) rows.push({ row, cells });
      if (rows.length > MOST_FILLED_ROWS || row > MOST_ROWS + 1) checkCardCount(row);
    },
  });
  return rows;
}
