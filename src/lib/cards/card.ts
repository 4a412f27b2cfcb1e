import type { BarcodeFormat } from './barcode';
import type { CalendarDate } from './calendarDate';
import type { Ledger } from './ledger';

export const REMINDER_OFFSETS = [30, 14, 7, 1] as const;
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

/** Everything about a card that is stored in its own record. Its balance follows from its entries. */
export type CardDetails = {
  retailer: string;
  cardNumber: string | null;
  pin: string | null;
  barcodeValue: string | null;
  barcodeFormat: BarcodeFormat;
  currency: string;
  expiresOn: CalendarDate | null;
  /** The user has said that the card does not expire, so its missing date is no gap. */
  neverExpires: boolean;
  notes: string | null;
  reminderOffsets: ReminderOffset[];
  /** One more reminder morning. */
  snoozedUntil: CalendarDate | null;
  photoRef: string | null;
  archived: boolean;
};

export type CardStatus = 'active' | 'empty' | 'archived';

export type Card = CardDetails &
  Ledger & { id: string; status: CardStatus; createdAt: number; updatedAt: number };

export function statusOf(archived: boolean, balanceMinor: number | null): CardStatus {
  if (archived) return 'archived';
  return balanceMinor === 0 ? 'empty' : 'active';
}
