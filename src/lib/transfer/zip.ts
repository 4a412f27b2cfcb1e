import { unzipSync, type UnzipFileInfo } from 'fflate';
import { UserError } from '../userError';
import { checkFileSize } from './files';

const CATIMA_TABLE = /(^|\/)catima\.csv$/i;
const WORKBOOK_PART = /^(xl\/|content\.xml$|Index\/)/;

export function isZip(bytes: Uint8Array): boolean {
  return [0x50, 0x4b, 3, 4].every((byte, i) => bytes[i] === byte);
}

/** The table in Catima's zip. Its pictures are never unpacked. */
export function unzipCatima(zip: Uint8Array): Uint8Array {
  // The lowest flag of an entry's header, which the library does not look at.
  if ((zip[6] ?? 0) & 1) {
    throw new UserError(
      'This zip is protected by a password. Export from Catima again and leave the password empty.',
    );
  }
  let tables = 0;
  function filter({ name, originalSize }: UnzipFileInfo): boolean {
    if (WORKBOOK_PART.test(name)) {
      throw new UserError(
        'This is a workbook. In your spreadsheet, save it as “CSV UTF-8” and choose that file.',
      );
    }
    if (!CATIMA_TABLE.test(name)) return false;
    if (++tables > 1)
      throw new UserError('This zip holds several exports. Unpack it and choose one catima.csv.');
    checkFileSize(originalSize);
    return true;
  }
  try {
    const [table] = Object.values(unzipSync(zip, { filter }));
    if (!table)
      throw new UserError(
        'This zip holds no catima.csv. Unpack it and choose the CSV file or backup inside.',
      );
    return table;
  } catch (error) {
    throw error instanceof UserError
      ? error
      : new UserError('This zip is damaged or incomplete. Export it again.');
  }
}
