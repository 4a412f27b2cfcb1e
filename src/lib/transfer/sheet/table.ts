import { UserError } from '../../userError';
import {
  filledCells,
  LINE_END,
  parseCsv,
  peekCsv,
  withoutSpaceBeforeQuotes,
  writeCsv,
  type CsvRow,
} from '../csv';
import { CSV_COLUMNS, isAsExported } from '../csvExport';
import type { Problem } from '../reading';
import { compact } from './cells';
import { isUnitsRow } from './fillerRows';
import { headerScore, namesCardColumns } from './headerWords';

export type Grid = { rows: CsvRow[]; separator: string };

export type Table = Grid & {
  /** Empty texts when the file has no header row. */
  headers: string[];
  /** The titles above the header. */
  caption: string;
  /** How many cells a row may have. */
  width: number;
  /** Our own export, byte for byte, so every cell means exactly what it says. */
  exact: boolean;
  /** What lies outside the table and may be cards. */
  strays: Problem[];
};

const SEPARATORS = [',', ';', '\t', '|'];
const MOST_COLUMNS = 100;
const HEADER_WITHIN = 30;

const hasSeveralCells = (cells: string[]): boolean => filledCells(cells).length > 1;
const holdsNumber = (cells: string[]): boolean =>
  cells.some((cell) => /\d{5}|\d{4}[ -]\d{4}|^\s*[\d.,]+\s*$/.test(cell));

function best<T>(items: readonly T[], scoreOf: (item: T) => number): T | undefined {
  const scores = items.map(scoreOf);
  const top = Math.max(...scores);
  return top > 0 ? items[scores.indexOf(top)] : undefined;
}

export function tableOf(headers: string[], rows: CsvRow[], rest: Partial<Table>): Table {
  if (rows.length === 0) throw new UserError('This file has column names but no cards below them.');
  // Some programs end every row but the header with a separator.
  const narrowest = Math.min(...rows.map(({ cells }) => (hasSeveralCells(cells) ? cells.length : Infinity)));
  const width = Math.max(headers.length, narrowest);
  return { headers, rows, width, separator: ',', caption: '', exact: false, strays: [], ...rest };
}

export function untouchedExport(text: string): Table | null {
  if (!text.startsWith(writeCsv([CSV_COLUMNS]))) return null;
  let rows: CsvRow[];
  try {
    rows = parseCsv(text, ',', LINE_END);
  } catch {
    // It has been edited, and the reader of edited files says what is wrong, if anything is.
    return null;
  }
  const grid = rows.map(({ cells }) => cells);
  const untouched = grid.slice(1).every(isAsExported) && writeCsv(grid) === text;
  return untouched ? tableOf(CSV_COLUMNS, rows.slice(1), { exact: true }) : null;
}

/** Without what differs from one system to the next and cannot be seen. */
function tidied(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u2007\u2009\u202f]/g, ' ')
    .replace(/\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\x7f\u200b\u200e\u202a-\u202e\ufeff]/g, '')
    .replace(/[０-９Ａ-Ｚａ-ｚ]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/^```\w*$/gm, '');
}

/** Splits at the separator that brings out the most column names or, without any, splits the most rows. */
export function splitRows(original: string): Grid {
  const text = tidied(original);
  const trials = SEPARATORS.map((separator) => ({
    separator,
    rows: peekCsv(text, separator).filter(hasSeveralCells).slice(0, HEADER_WITHIN),
  }));
  const { separator = ',' } =
    best(trials, ({ rows }) => Math.max(0, ...rows.map(headerScore))) ??
    // Commas come last here, because they also stand inside amounts.
    best(trials.reverse(), ({ rows }) => rows.length) ??
    {};
  const rows = parseCsv(withoutSpaceBeforeQuotes(text, separator), separator);
  if (rows.length === 0) throw new UserError('This file is empty.');
  if (rows.some(({ cells }) => filledCells(cells.splice(MOST_COLUMNS)).length > 0)) {
    throw new UserError(`This file has more than ${MOST_COLUMNS} columns. Keep only those about your cards.`);
  }
  return { rows, separator };
}

/** A spreadsheet that expects another separator takes each line for one cell, and saves some of them in quotation marks. */
function unwrapped(row: CsvRow, separator: string, width: number): CsvRow {
  const [line = '', ...others] = row.cells;
  const [cells, ...more] = others.length === 0 && width > 2 ? peekCsv(line, separator) : [];
  return cells?.length === width && more.length === 0 ? { ...row, cells } : row;
}

function stray({ row }: CsvRow, message: string): Problem {
  return { row, message, leftOut: true };
}

/** Finds the header among titles, and leaves out repeats of it. */
export function findTable({ rows, separator }: Grid): Table {
  const top = rows.filter(({ cells }) => hasSeveralCells(cells)).slice(0, HEADER_WITHIN);
  const widest = best(top, ({ cells }) => filledCells(cells).length);
  if (!widest) {
    throw new UserError(
      'This file holds no table. It needs a column of retailers and one of card numbers, separated by commas, semicolons or tabs.',
    );
  }
  const header = best(top, ({ cells }) => headerScore(cells)) ?? (holdsNumber(widest.cells) ? null : widest);
  if (!header) {
    const unnamed = widest.cells.map(() => '');
    return tableOf(unnamed, rows, { separator });
  }

  const named = filledCells(header.cells).length;
  const strays = top
    .filter(
      ({ row, cells }) =>
        row < header.row && holdsNumber(cells) && filledCells(cells).length >= Math.min(3, named),
    )
    .map((row) => stray(row, 'This row stands above the column names. If it is a card, move it below them.'));

  const names = compact(header.cells.join());
  const isRepeat = ({ cells }: CsvRow): boolean => !holdsNumber(cells) && compact(cells.join()) === names;
  let below = rows
    .filter((row) => row.row > header.row && !isRepeat(row))
    .map((row) => unwrapped(row, separator, header.cells.length));
  const second = below.find(({ cells }) => !/\d/.test(cells.join()) && namesCardColumns(cells));
  if (second) {
    below = below.filter(({ row }) => row < second.row);
    strays.push(
      stray(second, 'A table with other columns starts here. Save it as a file of its own to import it.'),
    );
  }
  const units = below[0] && isUnitsRow(below[0]) ? below.shift()?.cells : undefined;
  const headers = header.cells.map((name, i) => (units?.[i]?.trim() ? `${name} (${units[i]})` : name).trim());
  const caption = rows
    .slice(0, rows.indexOf(header))
    .flatMap(({ cells }) => cells)
    .join(' ');
  return tableOf(headers, below, { separator, strays, caption: strays.length > 0 ? '' : caption });
}

/** A separator inside a value moves everything after it into the wrong column. */
export function checkAlignment({ headers, width }: Table, { cells }: CsvRow): void {
  if (cells.length > width || filledCells(cells.slice(headers.length)).length > 0) {
    throw new UserError(
      'This row has more cells than there are columns. Put quotation marks around any value that holds the separator.',
    );
  }
}
