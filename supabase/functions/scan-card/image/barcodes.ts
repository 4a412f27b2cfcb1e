import type { ScanBarcodeFormat } from '../../_shared/scanContract.ts';
import type { Engines } from '../engines.ts';
import type { Barcode } from '../reading.ts';
import { resampled, rotated, toImageData, type Grey, type Point } from './grey.ts';

export type PlacedBarcode = Barcode & { corners: Point[] };

const DRAWN_AS: Record<string, ScanBarcodeFormat> = {
  Code128: 'CODE128',
  QRCode: 'QR',
  PDF417: 'PDF417',
  EAN13: 'EAN13',
  ISBN: 'EAN13',
  UPCA: 'EAN13',
};

export async function findBarcodes(image: Grey, engines: Engines): Promise<PlacedBarcode[]> {
  const found = await engines.readBarcodes(toImageData(image), {
    formats: [
      'Code128',
      'QRCode',
      'PDF417',
      'EAN13',
      'UPCA',
      'Code39',
      'ITF',
      'Codabar',
      'Aztec',
      'DataMatrix',
    ],
    // The characters that a till would get, without the brackets that zxing adds to GS1 codes for people.
    textMode: 'Plain',
    maxNumberOfSymbols: 3,
  });
  return found.map(({ text, format, position }) => ({
    value: text,
    format: DRAWN_AS[format] ?? 'NONE',
    corners: [position.topLeft, position.topRight, position.bottomRight, position.bottomLeft],
  }));
}

/** The photo turned back by `angle`, less any quarter turns. Striped codes read only when they lie nearly level. */
export function levelled(image: Grey, angle: number): Grey {
  const tilt = angle - (Math.round(angle / (Math.PI / 2)) * Math.PI) / 2;
  const { width, height } = image;
  return resampled(image, width, height, ({ x, y }) => {
    const from = rotated({ x: x - width / 2, y: y - height / 2 }, tilt);
    return { x: from.x + width / 2, y: from.y + height / 2 };
  });
}

export function covers({ corners }: PlacedBarcode, { x, y }: Point): boolean {
  const sides = corners.map((from, i) => {
    const to = corners[(i + 1) % corners.length]!;
    return Math.sign((to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x));
  });
  return sides.every((side) => side === sides[0]);
}
