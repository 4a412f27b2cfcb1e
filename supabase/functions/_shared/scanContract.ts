// What the app and the scan-card function agree on. It has no imports, so that both can load it.
//
// Request: POST scan-card?dateOrder=dmy&currency=EUR, with the bytes of a JPEG as the body.
// Reply: 200 with a ScanResult, or a ScanRefusal with 400 (bad hints), 401 (signed out), 410 (account deleted),
// 413 (too large), 415 (not a readable JPEG) or 429 (too many scans).

/** The long side, in pixels, to shrink a larger photo to. Less loses a screenshot's labels; more only costs time. */
export const SCAN_LONG_SIDE = 1600;

export const MAX_SCAN_BYTES = 4_000_000;
export const MAX_SCAN_PIXELS = 4_000_000;

/** A field whose confidence is below this needs the user's eye. */
export const DOUBTFUL_BELOW = 0.6;

/** The user's own conventions. They settle only what the card leaves open, such as 03/04/2030 or "$". */
export type ScanHints = { dateOrder: 'dmy' | 'mdy' | 'ymd'; currency: string };

/** What was read. Whatever the card does not show is null. */
export type ScanFields = {
  retailer: string | null;
  /** Without the spaces that group its digits. */
  cardNumber: string | null;
  pin: string | null;
  barcodeValue: string | null;
  balanceMinor: number | null;
  /** ISO 4217. */
  currency: string | null;
  /** YYYY-MM-DD. A card that names only a month lasts to the end of it. */
  expiresOn: string | null;
};

export type ScanField = keyof ScanFields;

/** NONE is a barcode that was read but is of a kind that the app does not draw. */
export type ScanBarcodeFormat = 'CODE128' | 'QR' | 'PDF417' | 'EAN13' | 'NONE';

export type ScanResult = ScanFields & {
  barcodeFormat: ScanBarcodeFormat | null;
  /** From 0 to 1, for each field that is not null. */
  confidences: Partial<Record<ScanField, number>>;
};

export type ScanRefusal = { error: string };
