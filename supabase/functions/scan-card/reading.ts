// What the two halves of a scan share: image/ turns a photo into a Reading, and fields/ turns that into a ScanResult.
import type { ScanBarcodeFormat } from '../_shared/scanContract.ts';
import type { Box } from './box.ts';

/** `confidence` is on the ScanResult's scale. */
export type Word = { text: string; confidence: number; left: number; right: number };

/**
 * A run of text with no wide gap in it: a label and its value may be one line or two. Places are in pixels, with
 * the photo turned so that its text is upright.
 */
export type Line = Box & { words: Word[] };

/** A faint one was barely readable, and its single check digit lets a few misreads through. */
export type Barcode = { value: string; format: ScanBarcodeFormat; isFaint: boolean };

export type Reading = { lines: Line[]; barcodes: Barcode[] };
