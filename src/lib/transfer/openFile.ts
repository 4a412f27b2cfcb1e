import { UserError } from '../userError';
import { findBackup, type SealedBackup } from './backup';
import { DamagedBackupError } from './backupContent';
import { findCatimaTable, readCatima } from './catima';
import { checkFileSize } from './files';
import type { Defaults, Reading } from './reading';
import { readSheet, type Corrections } from './sheet/readSheet';
import { findTable, splitRows, untouchedExport, type Table } from './sheet/table';
import { isZip, unzipCatima } from './zip';

export type TableFile = { kind: 'sheet' | 'catima'; table: Table };
export type OpenedFile = TableFile | { kind: 'backup'; sealed: SealedBackup };

const OPENING_BRACE = 0x7b;
const OVERLONG_LINE = /^.{100000}/m;
const NOT_UTF8 =
  'This file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” and choose that file.';

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw bytes[0] === OPENING_BRACE ? new DamagedBackupError() : new UserError(NOT_UTF8);
  }
}

/** Tells by its content, never its name, what kind of file this is. */
export function openFile(bytes: Uint8Array): OpenedFile {
  checkFileSize(bytes.length);
  const text = textOf(isZip(bytes) ? unzipCatima(bytes) : bytes);
  const sealed = findBackup(text);
  if (sealed) return { kind: 'backup', sealed };
  if (OVERLONG_LINE.test(text))
    throw new UserError('This file has a line that is far too long for a table of cards.');
  const ours = untouchedExport(text);
  if (ours) return { kind: 'sheet', table: ours };

  if (text.slice(0, 4).includes('\0')) throw new UserError(NOT_UTF8);
  const grid = splitRows(text);
  const catima = findCatimaTable(grid);
  return catima ? { kind: 'catima', table: catima } : { kind: 'sheet', table: findTable(grid) };
}

export function readTableFile(
  { kind, table }: TableFile,
  defaults: Defaults,
  corrections: Corrections = {},
): Promise<Reading> {
  return kind === 'catima' ? readCatima(table, defaults) : readSheet(table, defaults, corrections);
}
