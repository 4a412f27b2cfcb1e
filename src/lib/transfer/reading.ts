import { fitBarcode } from '../cards/barcode';
import { statusOf, type Card, type CardDetails, type ReminderOffset } from '../cards/card';
import { cardRules, checked, type CardInput } from '../cards/cardRules';
import type { BalanceEntry } from '../cards/ledger';
import type { Region } from '../cards/region';
import { mapInBatches } from '../tasks';
import { UserError } from '../userError';
import type { Preferences } from '../wallet/preferences';

/** What only a backup knows about a card. */
export type CardPast = { id: string; createdAt: number; history: BalanceEntry[] };

export type CardContent = CardDetails & Pick<Card, 'balanceMinor' | 'status'> & { past?: CardPast };

/** `position` is its place in the file, which stays the same however the file is read. */
export type FoundCard = CardContent & { position: number };

export type Problem = {
  /** As a spreadsheet numbers it. Null when the problem is not one row's. */
  row: number | null;
  retailer?: string;
  message: string;
  /** False when the card is imported all the same. */
  leftOut: boolean;
};

export type Answers = Partial<Pick<Region, 'dateOrder' | 'decimalMark'>>;

/** Something that the file leaves open. Until it is answered, its rows are read by the first option. */
export type Question = {
  topic: keyof Answers;
  prompt: string;
  options: { value: string; label: string }[];
  rows: number[];
};

export type Reading = {
  cards: FoundCard[];
  problems: Problem[];
  questions: Question[];
  preferences?: Preferences;
};

/** What holds where the file is silent. */
export type Defaults = Region & { reminderOffsets: ReminderOffset[] };

/** Reports something about a card that is imported all the same. */
export type Caution = (message: string) => void;

const LONGEST_QUOTE = 40;

export function shortened(text: string): string {
  const start = [
    ...text
      .slice(0, 2 * LONGEST_QUOTE)
      .replace(/\s+/g, ' ')
      .trim(),
  ];
  return start.slice(0, LONGEST_QUOTE).join('') + (start.length > LONGEST_QUOTE ? '…' : '');
}

export function quoted(text: string): string {
  return `“${shortened(text)}”`;
}

export function checkedCard(input: CardInput, balanceMinor: number | null, caution: Caution): CardContent {
  if (!input.retailer) throw new UserError('This row has no retailer.');
  if (!input.cardNumber && !input.barcodeValue)
    throw new UserError('This row has no card number or barcode.');
  const details = checked(cardRules, input);
  const { notice } = fitBarcode(input.barcodeValue ?? null, input.barcodeFormat ?? 'NONE');
  if (notice) caution(notice);
  return { ...details, balanceMinor, status: statusOf(details.archived, balanceMinor) };
}

/** Reads each item into a card. One that `read` refuses becomes a problem, and never stops the others. */
export async function readEach<T>(
  items: readonly T[],
  placeOf: (item: T) => { row: number | null; retailer: string },
  read: (item: T, caution: Caution) => CardContent,
): Promise<Reading> {
  const reading: Reading = { cards: [], problems: [], questions: [] };
  function report(item: T, message: string, leftOut: boolean): void {
    const { row, retailer } = placeOf(item);
    reading.problems.push({ row, retailer: shortened(retailer), message, leftOut });
  }
  await mapInBatches([...items.entries()], ([position, item]) => {
    const cautions: string[] = [];
    try {
      reading.cards.push({ ...read(item, (message) => cautions.push(message)), position });
      cautions.forEach((message) => report(item, message, false));
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      report(item, error.message, true);
    }
  });
  return reading;
}
