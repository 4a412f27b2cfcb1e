import type { ScanField, ScanFields, ScanHints, ScanResult } from '../../_shared/scanContract.ts';
import { ranked } from '../numbers.ts';
import type { Barcode, Reading } from '../reading.ts';
import { findBalance } from './balance.ts';
import { findExpiry } from './expiry.ts';
import { found, type Found } from './found.ts';
import { labelsIn } from './labels.ts';
import { findNumberAndPin } from './numberAndPin.ts';
import { findRetailer } from './retailer.ts';
import { rowsOf } from './rows.ts';
import { valuesIn, valuesOf, type Value } from './values.ts';

/** The kinds that the app draws all have a checksum. */
const CHECKED = 0.99;

/** The card's own barcode, as against the shop's price code or a link to its app. */
function chooseBarcode(barcodes: Barcode[], values: Value[]): (Barcode & Found<string>) | undefined {
  const printed = valuesOf('code', values).filter(({ code }) => code.length >= 8);
  const scoreOf = ({ value, format }: Barcode): number => {
    const same = printed.filter(({ code }) => value.includes(code));
    if (same.some(({ label }) => label?.kind === 'number')) return 4;
    if (/^https?:/i.test(value)) return 0;
    return format === 'EAN13' ? 1 : 2 + Math.sign(same.length);
  };
  const [best, ...others] = ranked(barcodes, scoreOf);
  if (!best) return undefined;
  const isContested = others.some((other) => other.value !== best.value && scoreOf(other) === scoreOf(best));
  const isUnconfirmed =
    (best.isFaint || best.format === 'NONE') && !printed.some(({ code }) => code === best.value);
  return { ...best, ...found(best.value, CHECKED, isContested || isUnconfirmed) };
}

export function extractFields({ lines, barcodes }: Reading, hints: ScanHints, now: Date): ScanResult {
  const rows = rowsOf(lines);
  const labels = rows.flatMap(labelsIn);
  const values = valuesIn(rows, labels);
  const barcode = chooseBarcode(barcodes, values);
  const balance = findBalance(values, rows, hints);
  const today = now.toISOString().slice(0, 10);

  const fields: { [Field in ScanField]?: Found<ScanFields[Field]> } = {
    retailer: findRetailer(rows, values, labels, barcode?.value),
    ...findNumberAndPin(values, barcode),
    barcodeValue: barcode,
    ...balance,
    expiresOn: findExpiry(values, { rows, hints, today, currency: balance.currency?.value }),
  };
  return {
    retailer: fields.retailer?.value ?? null,
    cardNumber: fields.cardNumber?.value ?? null,
    pin: fields.pin?.value ?? null,
    barcodeValue: barcode?.value ?? null,
    barcodeFormat: barcode?.format ?? null,
    balanceMinor: fields.balanceMinor?.value ?? null,
    currency: fields.currency?.value ?? null,
    expiresOn: fields.expiresOn?.value ?? null,
    confidences: Object.fromEntries(
      Object.entries(fields).flatMap(([name, field]) =>
        field ? [[name, Math.floor(100 * field.confidence) / 100]] : [],
      ),
    ),
  };
}
