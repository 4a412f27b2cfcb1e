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

async function barcodesIn(image: Grey, engines: Engines): Promise<PlacedBarcode[]> {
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

/** Undoes some blur, which otherwise greys out the thinnest bars. */
function sharpened({ pixels, width, height }: Grey): Grey {
  const sharp = new Uint8ClampedArray(pixels);
  for (let at = 2 * width; at < pixels.length - 2 * width; at++)
    sharp[at] =
      4 * pixels[at]! -
      0.75 * (pixels[at - 2]! + pixels[at + 2]! + pixels[at - 2 * width]! + pixels[at + 2 * width]!);
  return { pixels: new Uint8Array(sharp.buffer), width, height };
}

/** Striped codes read only when they lie nearly level, so a second try turns the photo by the text's angle. */
export async function findBarcodes(
  image: Grey,
  textAngle: number,
  engines: Engines,
): Promise<PlacedBarcode[]> {
  const found = await barcodesIn(image, engines);
  if (found.length > 0) return found;

  const { width, height } = image;
  const tilt = textAngle - (Math.round(textAngle / (Math.PI / 2)) * Math.PI) / 2;
  const inPhoto = ({ x, y }: Point): Point => {
    const from = rotated({ x: x - width / 2, y: y - height / 2 }, tilt);
    return { x: from.x + width / 2, y: from.y + height / 2 };
  };
  const level = await barcodesIn(sharpened(resampled(image, width, height, inPhoto)), engines);
  return level.map((barcode) => ({ ...barcode, corners: barcode.corners.map(inPhoto) }));
}

export function covers({ corners }: PlacedBarcode, { x, y }: Point): boolean {
  const sides = corners.map((from, i) => {
    const to = corners[(i + 1) % corners.length]!;
    return Math.sign((to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x));
  });
  return sides.every((side) => side === sides[0]);
}
