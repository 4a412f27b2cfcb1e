export const BARCODE_FORMATS = ['CODE128', 'QR', 'PDF417', 'EAN13', 'NONE'] as const;
export type BarcodeFormat = (typeof BARCODE_FORMATS)[number];

export const BARCODE_NAMES: Record<BarcodeFormat, string> = {
  CODE128: 'Code 128',
  QR: 'QR',
  PDF417: 'PDF417',
  EAN13: 'EAN-13',
  NONE: 'None',
};

const LONGEST: Partial<Record<BarcodeFormat, number>> = {
  // Past this, the bars are too thin for a till to read from a phone held sideways.
  CODE128: 60,
  // Text that keeps changing between letters, digits and signs fills the symbol long before 1,000 characters.
  PDF417: 500,
};

function hasValidCheckDigit(digits: string): boolean {
  return [...digits].reduce((sum, digit, i) => sum + Number(digit) * (i % 2 === 0 ? 1 : 3), 0) % 10 === 0;
}

function misfitOf(value: string, format: BarcodeFormat): string | null {
  if (format === 'NONE') return null;
  if (format === 'EAN13') {
    if (!/^\d{13}$/.test(value)) return 'EAN-13 needs 13 digits';
    return hasValidCheckDigit(value) ? null : 'The last digit does not fit an EAN-13 code';
  }
  // Scanners disagree about other characters, and a wrong barcode is worse than none.
  const drawable = format === 'CODE128' ? /^[ -~]+$/ : /^[ -~\t\r\n]+$/;
  if (!drawable.test(value))
    return `${BARCODE_NAMES[format]} takes only plain letters, digits and punctuation`;
  const longest = LONGEST[format] ?? Infinity;
  return value.length > longest ? `${BARCODE_NAMES[format]} takes at most ${longest} characters` : null;
}

/** The spaces in a printed number are not in its barcode. */
export function numberAsBarcode(cardNumber: string): string {
  return cardNumber.replace(/\s/g, '');
}

export type FittedBarcode = {
  barcodeValue: string | null;
  barcodeFormat: BarcodeFormat;
  notice: string | null;
};

/** The barcode as it can be drawn. A value that does not fit its format is kept, under NONE and with a notice. */
export function fitBarcode(value: string | null, format: BarcodeFormat): FittedBarcode {
  if (!value) return { barcodeValue: null, barcodeFormat: 'NONE', notice: null };
  // A 12-digit UPC-A has the same bars as the EAN-13 that starts with a zero.
  const digits = value.replace(/ /g, '');
  const isUpc = /^\d{12}$/.test(digits) && hasValidCheckDigit(`0${digits}`);
  const candidate = format === 'EAN13' ? `${isUpc ? '0' : ''}${digits}` : value;
  const misfit = misfitOf(candidate, format);
  return misfit === null
    ? { barcodeValue: candidate, barcodeFormat: format, notice: null }
    : {
        barcodeValue: value,
        barcodeFormat: 'NONE',
        notice: `${misfit}, so this card shows its number instead.`,
      };
}
