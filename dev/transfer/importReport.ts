import type { Region } from '@/lib/cards/region';
import { openBackup } from '@/lib/transfer/backup';
import { openFile, readTableFile } from '@/lib/transfer/openFile';
import type { FoundCard, Problem, Question, Reading } from '@/lib/transfer/reading';
import { UserError } from '@/lib/userError';

type ReportedProblem = Pick<Problem, 'row' | 'message'>;
type Report = { cards: Partial<FoundCard>[]; problems: ReportedProblem[] };

/** Reads a file of any kind as the app does before the user has corrected anything. */
export async function readAnyFile(bytes: Uint8Array, region: Region, passphrase?: string): Promise<Reading> {
  const file = openFile(bytes);
  if (file.kind !== 'backup') return readTableFile(file, { ...region, reminderOffsets: [] });
  if (!passphrase)
    throw new UserError('This is an encrypted backup. Put its passphrase in SPENDBY_PASSPHRASE.');
  return openBackup(crypto, file.sealed, passphrase);
}

const REPORTED = [
  'retailer',
  'cardNumber',
  'pin',
  'barcodeValue',
  'barcodeFormat',
  'balanceMinor',
  'currency',
  'expiresOn',
  'status',
  'notes',
] as const;

function reportedCard(card: FoundCard): Partial<FoundCard> {
  return Object.fromEntries(REPORTED.map((name) => [name, card[name]]));
}

const OPEN_POINTS: Record<Question['topic'], string> = {
  dateOrder: 'The order of day and month in the expiry column is ambiguous.',
  decimalMark: 'The decimal mark in the balance column is ambiguous.',
};

function asProblems({ topic, prompt, options, rows }: Question): ReportedProblem[] {
  const choices = options.map(({ label }) => label).join(' or ');
  const message = `${OPEN_POINTS[topic]} ${prompt} ${choices}? The app asks before it saves; this output follows the first.`;
  return rows.map((row) => ({ row, message }));
}

/** A refusal of the whole file is a problem without a row. */
export async function importReport(
  load: () => Uint8Array,
  region: Region,
  passphrase?: string,
): Promise<Report> {
  try {
    const { cards, problems, questions } = await readAnyFile(load(), region, passphrase);
    const named = problems.map(({ row, retailer, message }) => ({
      row,
      message: retailer ? `${retailer}: ${message}` : message,
    }));
    return { cards: cards.map(reportedCard), problems: [...questions.flatMap(asProblems), ...named] };
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    return { cards: [], problems: [{ row: null, message: error.message }] };
  }
}
