import { UserError } from '../userError';

/** A file that leaves the app. */
export type OutgoingFile = { name: string; mimeType: string; text: string };

export type IncomingFile = { name: string; bytes: Uint8Array };

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_FILE_CARDS = 5_000;

/** Call it before reading or unpacking the bytes. */
export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES)
    throw new UserError('This file holds more than 20 MB, the most that Spendby imports.');
}

export function checkCardCount(count: number): void {
  if (count > MAX_FILE_CARDS) {
    throw new UserError(
      'This file has more than 5,000 cards or rows. Split it and import one part at a time.',
    );
  }
}

export class UnreadableFileError extends UserError {
  constructor() {
    super('That file could not be read. If it is in the cloud, download it to this device first.');
  }
}
