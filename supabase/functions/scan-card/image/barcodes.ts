import type { ScanBarcodeFormat } from '../../_shared/scanContract.ts';
import type { Engines } from '../engines.ts';
import type { Barcode } from '../reading.ts';
import { resampled, rotated, toImageData, type Grey, type Point } from './grey.ts';

export type PlacedBarcode = Barcode & { corners: Point[] };

type Search = Parameters<Engines['readBarcodes']>[1];

const DRAWN_AS: Record<string, ScanBarcodeFormat> = {
  Code128: 'CODE128',
  QRCode: 'QR',
  PDF417: 'PDF417',
  EAN13: 'EAN13',
  ISBN: 'EAN13',
  UPCA: 'EAN13',
};

// Data Matrix is left out: the app cannot draw it, and in a grainy photo the search for it is costly.
const FIRST_TRY: Search = {
  formats: ['Code128', 'QRCode', 'PDF417', 'EAN13', 'UPCA', 'Code39', 'ITF', 'Codabar', 'Aztec'],
};
const SECOND_TRY: Search = { formats: ['Code128', 'QRCode', 'PDF417', 'EAN13', 'UPCA'], tryInvert: false };

/** A clear barcode reads the same along at least this many lines across it. */
const CLEAR_LINES = 4;

async function barcodesIn(image: Grey, search: Search, engines: Engines): Promise<PlacedBarcode[]> {
  const found = await engines.readBarcodes(toImageData(image), {
    ...search,
    // The characters that a till would get, without the brackets that zxing adds to GS1 codes for people.
    textMode: 'Plain',
    maxNumberOfSymbols: 3,
  });
  return found.map(({ text, format, position, lineCount }) => ({
    value: text,
    format: DRAWN_AS[format] ?? 'NONE',
    // Only plain stripes are read in lines.
    isFaint: lineCount > 0 && (lineCount < CLEAR_LINES || search === SECOND_TRY),
    corners: [position.topLeft, position.topRight, position.bottomRight, position.bottomLeft],
  }));
}

/** Sharpens across the bars, which blur greys out, and smooths along them against grain. */
function cleaned({ pixels, width, height }: Grey, isSideways: boolean): Grey {
  const [across, along] = isSideways ? [2 * width, 2] : [2, 2 * width];
  const [first, end] = [2 * width, pixels.length - 2 * width];
  const smooth = new Uint8ClampedArray(pixels);
  for (let at = first; at < end; at++)
    smooth[at] = (pixels[at - along]! + pixels[at]! + pixels[at + along]!) / 3;
  const sharp = new Uint8ClampedArray(smooth);
  for (let at = first; at < end; at++)
    sharp[at] = 3 * smooth[at]! - smooth[at - across]! - smooth[at + across]!;
  return { pixels: new Uint8Array(sharp.buffer), width, height };
}

/** Striped codes read only when they lie nearly level, so a second try turns the photo by the text's angle. */
export async function findBarcodes(
  image: Grey,
  textAngle: number,
  engines: Engines,
): Promise<PlacedBarcode[]> {
  const found = await barcodesIn(image, FIRST_TRY, engines);
  if (found.length > 0) return found;

  const { width, height } = image;
  const quarterTurns = Math.round(textAngle / (Math.PI / 2));
  const tilt = textAngle - (quarterTurns * Math.PI) / 2;
  const inPhoto = ({ x, y }: Point): Point => {
    const from = rotated({ x: x - width / 2, y: y - height / 2 }, tilt);
    return { x: from.x + width / 2, y: from.y + height / 2 };
  };
  const level = await barcodesIn(
    cleaned(resampled(image, width, height, inPhoto), quarterTurns % 2 !== 0),
    SECOND_TRY,
    engines,
  );
  return level.map((barcode) => ({ ...barcode, corners: barcode.corners.map(inPhoto) }));
}

export function covers({ corners }: PlacedBarcode, { x, y }: Point): boolean {
  const sides = corners.map((from, i) => {
    const to = corners[(i + 1) % corners.length]!;
    return Math.sign((to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x));
  });
  return sides.every((side) => side === sides[0]);
}
