import type { BarcodeFormat } from './barcode';
import type { CardDetails } from './card';

export type DrawableBarcode = { value: string; format: Exclude<BarcodeFormat, 'NONE'> };
export type Size = { width: number; height: number };

export function drawableBarcodeOf({
  barcodeValue,
  barcodeFormat,
}: Pick<CardDetails, 'barcodeValue' | 'barcodeFormat'>): DrawableBarcode | null {
  return barcodeValue && barcodeFormat !== 'NONE' ? { value: barcodeValue, format: barcodeFormat } : null;
}

type Shape = { aspect: number; quietModules: number; fewestModules: (length: number) => number };

// Encoders differ in how many modules they use. The fewest possible are the widest, so a margin that fits those fits all.
const SHAPES: Record<DrawableBarcode['format'], Shape> = {
  CODE128: { aspect: 2.6, quietModules: 10, fewestModules: (length) => 11 * Math.ceil(length / 2) + 35 },
  EAN13: { aspect: 2.4, quietModules: 11, fewestModules: () => 95 },
  PDF417: { aspect: 2.6, quietModules: 10, fewestModules: () => 86 },
  QR: { aspect: 1, quietModules: 4, fewestModules: () => 21 },
};

const LEAST_MARGIN = 16;

/** The largest drawing that fits the room together with its quiet zone, and the white to leave above and below it. */
export function fitBarcodeInto(room: Size, { value, format }: DrawableBarcode): Size & { margin: number } {
  const { aspect, quietModules, fewestModules } = SHAPES[format];
  const quietShare = quietModules / fewestModules(value.length);
  const tallest = format === 'QR' ? room.height / (1 + 2 * quietShare) : room.height - 2 * LEAST_MARGIN;
  const width = Math.floor(Math.min(room.width / (1 + 2 * quietShare), tallest * aspect));
  return {
    width,
    height: Math.round(width / aspect),
    margin: format === 'QR' ? Math.ceil(width * quietShare) : LEAST_MARGIN,
  };
}

/** A long code's bars are too thin across the width of a phone. */
export function isLongBarcode({ value, format }: DrawableBarcode): boolean {
  if (format === 'CODE128') return value.length > (/^\d+$/.test(value) ? 20 : 10);
  return format === 'PDF417' && value.length > 30;
}
