import type { ScanField, ScanHints, ScanResult } from '../../_shared/scanContract.ts';
import type { Reading } from '../reading.ts';

export function extractFields(
  { lines, barcodes: [barcode] }: Reading,
  _hints: ScanHints,
  _now: Date,
): ScanResult {
  const confidences: ScanResult['confidences'] = barcode ? { barcodeValue: 0.99 } : {};
  const find = (field: ScanField, pattern: RegExp): string | null => {
    const word = lines.flatMap(({ words }) => words).find(({ text }) => pattern.test(text));
    if (word) confidences[field] = word.confidence;
    return word?.text.match(pattern)?.[1] ?? null;
  };
  return {
    retailer: find('retailer', /^(\p{L}[\p{L} &]{3,})$/u),
    cardNumber: find('cardNumber', /((?:\d ?){12,23})/)?.replaceAll(' ', '') ?? null,
    pin: find('pin', /PIN:? (\w{4,8})/),
    barcodeValue: barcode?.value ?? null,
    barcodeFormat: barcode?.format ?? null,
    balanceMinor: Number(find('balanceMinor', /\$(\d+\.\d\d)/)?.replace('.', '')) || null,
    currency: find('currency', /(\$)\d/) && 'USD',
    expiresOn: find('expiresOn', /(\d{4}-\d\d-\d\d)/),
    confidences,
  };
}
