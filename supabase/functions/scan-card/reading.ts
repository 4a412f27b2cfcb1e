// What the two halves of a scan share: image/ turns a photo into a Reading, and fields/ turns that into a ScanResult.
import type { ScanBarcodeFormat } from '../_shared/scanContract.ts';

/** In pixels, with the photo turned so that its text is upright. */
export type Box = { left: number; top: number; right: number; bottom: number };

/** `confidence` is on the ScanResult's scale. */
export type Word = { text: string; confidence: number; left: number; right: number };

/** A run of text with no wide gap in it. A label and its value may be one line or two. */
export type Line = Box & { words: Word[] };

export type Barcode = { value: string; format: ScanBarcodeFormat };

export type Reading = { lines: Line[]; barcodes: Barcode[] };
