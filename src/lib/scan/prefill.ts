import { fitBarcode } from '../cards/barcode';
import type { CardFormField, CardFormSource } from '../cards/cardForm';
import { DOUBTFUL_BELOW, type ScanField, type ScanResult } from './contract';

export type Prefill = {
  card: Partial<CardFormSource>;
  /** Fields to highlight until the user changes them, each with its words. */
  warnings: Partial<Record<CardFormField, string>>;
};

const FIELDS: [scanned: ScanField, inForm: CardFormField, name: string][] = [
  ['retailer', 'retailer', 'retailer'],
  ['cardNumber', 'cardNumber', 'number'],
  ['pin', 'pin', 'PIN'],
  ['barcodeValue', 'barcodeValue', 'barcode'],
  ['balanceMinor', 'balance', 'balance'],
  ['currency', 'currency', 'currency'],
  ['expiresOn', 'expiresOn', 'expiry date'],
];

const NO_CURRENCY = 'The scan found no currency. Check that this one is right.';
const UNDRAWABLE = 'Spendby cannot draw this kind of barcode. Keep the photo to show at the till.';

/** What a scan puts in the form. Null when it found no more than a name, which any photo with words in it has. */
export function prefillFrom(scan: ScanResult): Prefill | null {
  const found = FIELDS.filter(([field]) => scan[field] !== null);
  if (found.every(([field]) => field === 'retailer' || field === 'currency')) return null;

  const warnings: Prefill['warnings'] = {};
  for (const [field, inForm, name] of found) {
    if ((scan.confidences[field] ?? 0) < DOUBTFUL_BELOW)
      warnings[inForm] = `The ${name} was hard to read. Check the card.`;
  }
  if (scan.balanceMinor !== null && scan.currency === null) warnings.currency = NO_CURRENCY;

  const { barcodeValue, barcodeFormat } = fitBarcode(scan.barcodeValue, scan.barcodeFormat ?? 'NONE');
  if (barcodeValue !== null && barcodeFormat === 'NONE') warnings.barcodeFormat = UNDRAWABLE;

  const values = Object.fromEntries(found.map(([field]) => [field, scan[field]]));
  return { card: { ...values, barcodeValue, barcodeFormat }, warnings };
}
