import { z } from 'zod';
import { fitBarcode } from './barcode';
import type { Card, CardDetails } from './card';
import { cardRules } from './cardRules';
import { parseAmount, plainAmount } from './money';
import type { DecimalMark } from './region';

type Chosen = Pick<
  CardDetails,
  'barcodeFormat' | 'currency' | 'expiresOn' | 'neverExpires' | 'reminderOffsets'
>;

/** The form as typed. Text stays exactly as it is until it is saved. */
export type CardFormValues = Chosen &
  Record<'retailer' | 'cardNumber' | 'pin' | 'barcodeValue' | 'balance' | 'notes', string>;

export type CardFormField = keyof CardFormValues;

export type FilledCard = CardDetails & {
  balanceMinor: number | null;
  /** Why the chosen barcode format fell back to NONE. */
  barcodeNotice: string | null;
};

export type CardFormSource = Pick<Card, 'currency' | 'reminderOffsets'> & {
  [Name in keyof FilledCard]?: FilledCard[Name] | null;
};

export function formValuesOf(card: CardFormSource): CardFormValues {
  return {
    retailer: card.retailer ?? '',
    cardNumber: card.cardNumber ?? '',
    pin: card.pin ?? '',
    barcodeValue: card.barcodeValue ?? '',
    barcodeFormat: (card.barcodeValue && card.barcodeFormat) || 'CODE128',
    balance: typeof card.balanceMinor === 'number' ? plainAmount(card.balanceMinor, card.currency) : '',
    currency: card.currency,
    expiresOn: card.expiresOn ?? null,
    neverExpires: card.neverExpires ?? false,
    notes: card.notes ?? '',
    reminderOffsets: card.reminderOffsets,
  };
}

/** `hasBalance`: a balance on record can be changed, but only undoing its entries takes it away. */
export function cardFormRules(
  decimalMark: DecimalMark,
  hasBalance: boolean,
): z.ZodType<FilledCard, CardFormValues> {
  return z.custom<CardFormValues>().transform((values, context) => {
    const details = cardRules.safeParse(values);
    details.error?.issues.forEach(({ path, message }) => context.addIssue({ code: 'custom', path, message }));

    const blank = {
      minor: null,
      error: hasBalance ? 'Enter the balance, or 0 if the card is empty.' : undefined,
    };
    const { minor = null, error } = values.balance.trim()
      ? parseAmount(values.balance, values.currency, decimalMark)
      : blank;
    if (error) context.addIssue({ code: 'custom', path: ['balance'], message: error });

    const barcodeNotice = fitBarcode(values.barcodeValue.trim(), values.barcodeFormat).notice;
    return details.data ? { ...details.data, balanceMinor: minor, barcodeNotice } : z.NEVER;
  });
}

/** Only what the user changed, so that saving does not undo what another phone did while the form was open. */
export function editsTo(opened: Card, filled: FilledCard): Partial<CardDetails> & { balanceMinor?: number } {
  const { balanceMinor, barcodeNotice, snoozedUntil, photoRef, archived, ...editable } = filled;
  const changed = Object.entries(editable).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(opened[name as keyof Card]),
  );
  const restated = balanceMinor !== opened.balanceMinor || filled.currency !== opened.currency;
  return {
    ...Object.fromEntries(changed),
    ...(balanceMinor !== null && restated && { balanceMinor, currency: filled.currency }),
  };
}
