import fc from 'fast-check';
import { BARCODE_FORMATS } from '@/lib/cards/barcode';
import { fromDayNumber } from '@/lib/cards/calendarDate';
import { REMINDER_OFFSETS } from '@/lib/cards/card';
import { MAX_LENGTH } from '@/lib/cards/cardRules';
import { CURRENCIES } from '@/lib/cards/currencies';
import { ENTRY_KINDS, foldLedger } from '@/lib/cards/ledger';
import { MAX_AMOUNT_MINOR } from '@/lib/cards/money';
import { localWallet } from '../../dev/accounts/localWallet';

// Pieces that mean something to a spreadsheet, a CSV parser or our own reader.
const LOADED = [
  ...`'"=+-@,;|\t\n\r \0\u00a0\ufeff＝１`,
  ...'\r\n e\u0301 007 Total n/a #REF! Store Code ``` 😀'.split(' '),
];

const text = (limit) =>
  fc
    .oneof(
      { weight: 3, arbitrary: fc.string({ unit: fc.constantFrom(...LOADED), maxLength: 4 }) },
      { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 150, size: 'max' }) },
      { weight: 1, arbitrary: fc.stringMatching(/^\d{1,23}$/) },
    )
    .map((value) => [...value].slice(0, limit).join('').trim())
    .filter(Boolean);
const optional = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const currency = fc.oneof(
  fc.constantFrom('EUR', 'JPY', 'KWD'),
  fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
);
const amount = fc.oneof(fc.nat(200_000), fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }));
const date = fc.integer({ min: -25_000, max: 370_000 }).map(fromDayNumber);
const offsets = fc.subarray([...REMINDER_OFFSETS]);

const entry = fc.record({
  kind: fc.constantFrom(...ENTRY_KINDS),
  amountMinor: amount,
  currency,
  at: fc.integer({ min: 0, max: 2e12 }),
  note: optional(text(MAX_LENGTH.entryNote)),
  replacedMinor: optional(amount),
});

const card = fc
  .record({
    retailer: text(MAX_LENGTH.retailer),
    cardNumber: optional(text(MAX_LENGTH.cardNumber)),
    pin: optional(text(MAX_LENGTH.pin)),
    barcodeValue: optional(text(MAX_LENGTH.barcodeValue)),
    barcodeFormat: fc.constantFrom(...BARCODE_FORMATS),
    currency,
    expiresOn: optional(date),
    neverExpires: fc.boolean(),
    notes: optional(text(MAX_LENGTH.notes)),
    reminderOffsets: offsets,
    snoozedUntil: optional(date),
    archived: fc.boolean(),
    history: fc.array(entry, { maxLength: 3 }),
  })
  .filter(({ cardNumber, barcodeValue }) => cardNumber !== null || barcodeValue !== null);

export const anyContent = fc.record({
  cards: fc.array(card, { minLength: 1, maxLength: 8 }),
  preferences: fc.record({ primaryCurrency: currency, defaultOffsets: offsets }),
});

export async function walletHolding({ cards, preferences }) {
  const wallet = await localWallet();
  await wallet.addCards(
    cards.map((each) => {
      // Entries of one moment would be ordered by their random ids.
      const history = each.history.map((one, i) => ({ ...one, id: wallet.newId(), at: one.at * 4 + i }));
      return { ...each, history, currency: foldLedger(history, each.currency).currency };
    }),
  );
  await wallet.setPreferences(preferences);
  return wallet;
}
