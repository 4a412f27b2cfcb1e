import { z } from 'zod';
import { UserError } from '../userError';
import { BARCODE_FORMATS, fitBarcode } from './barcode';
import { isCalendarDate } from './calendarDate';
import { REMINDER_OFFSETS, type CardDetails } from './card';
import { isCurrency } from './currencies';
import { MAX_AMOUNT_MINOR } from './money';

export const MAX_LENGTH = {
  retailer: 60,
  cardNumber: 100,
  pin: 16,
  barcodeValue: 1000,
  notes: 2000,
  entryNote: 200,
} as const;

function text(name: string, limit: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((value) => [...value].length <= limit, `${name} can have at most ${limit} characters.`);
}

function optionalText(name: string, limit: number) {
  return text(name, limit)
    .nullish()
    .transform((value) => value || null);
}

const optionalDate = z.string().refine(isCalendarDate, 'That date does not exist.').nullable().default(null);

export const currencyRule = z.string().refine(isCurrency, 'Choose a currency.');
export const amountRule = z
  .int()
  .min(0, 'An amount cannot be negative.')
  .max(MAX_AMOUNT_MINOR, 'That amount is too large.');
export const entryNoteRule = optionalText('A note', MAX_LENGTH.entryNote);
export const offsetsRule = z
  .array(z.literal(REMINDER_OFFSETS))
  .transform((chosen) => REMINDER_OFFSETS.filter((offset) => chosen.includes(offset)));

/** The rules of a card, whether it comes from the form, a scan or a file. */
export const cardRules = z
  .object({
    retailer: text('The retailer', MAX_LENGTH.retailer).min(1, 'Enter the retailer.'),
    cardNumber: optionalText('The card number', MAX_LENGTH.cardNumber),
    pin: optionalText('The PIN', MAX_LENGTH.pin),
    barcodeValue: optionalText('The barcode value', MAX_LENGTH.barcodeValue),
    barcodeFormat: z.enum(BARCODE_FORMATS).default('NONE'),
    currency: currencyRule,
    expiresOn: optionalDate,
    neverExpires: z.boolean().default(false),
    notes: optionalText('Notes', MAX_LENGTH.notes),
    reminderOffsets: offsetsRule,
    snoozedUntil: optionalDate,
    photoRef: z.string().nullable().default(null),
    archived: z.boolean().default(false),
  })
  .refine((card) => Boolean(card.cardNumber || card.barcodeValue), {
    path: ['cardNumber'],
    error: 'Enter a card number or a barcode value.',
  })
  .transform((card): CardDetails => {
    const { barcodeValue, barcodeFormat } = fitBarcode(card.barcodeValue, card.barcodeFormat);
    return {
      ...card,
      barcodeValue,
      barcodeFormat,
      neverExpires: card.neverExpires && card.expiresOn === null,
    };
  });

export type CardInput = z.input<typeof cardRules>;

/** The value as the rule tidies it, or a refusal that names the first thing wrong with it. */
export function checked<T>(rule: z.ZodType<T>, value: unknown): T {
  const result = rule.safeParse(value);
  if (!result.success) throw new UserError(result.error.issues[0]?.message);
  return result.data;
}
