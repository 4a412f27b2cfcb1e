import type { Size } from '../cards/barcodeShape';
import { MAX_SCAN_PIXELS, SCAN_LONG_SIDE } from '../scan/contract';
import { UserError } from '../userError';
import type { Bytes } from '../vault/crypto';

export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;

export type Area = Size & { originX: number; originY: number };

/** An upright picture in memory. A JPEG is drawn anew from its pixels, so it carries no location or other metadata. */
export type Picture = Size & {
  toJpeg(area: Area, size: Size, quality: number): Promise<Bytes>;
  release(): void;
};

// A long screenshot any narrower than this loses its small print.
const LEGIBLE_WIDTH = 720;
const QUALITIES = [0.85, 0.6, 0.3];
// Tall enough to hold the card frame when large text pushes it off centre.
const FRAMED_SHAPE = 3 / 2;

function shrunk({ width, height }: Size): Size {
  const legible = Math.max(SCAN_LONG_SIDE / Math.max(width, height), LEGIBLE_WIDTH / Math.min(width, height));
  const scale = Math.min(1, legible, Math.sqrt(MAX_SCAN_PIXELS / (width * height)));
  const scaled = (side: number): number => Math.max(1, Math.floor(side * scale + 1e-6));
  return { width: scaled(width), height: scaled(height) };
}

/**
 * A camera takes in far more than its viewfinder shows, and shrinking all of it would leave the card few pixels.
 * This is the middle, as wide as the viewfinder, whichever way the phone was held.
 */
function framedArea({ width, height }: Size, viewfinder: Size | undefined): Area {
  const [short, long] = [Math.min(width, height), Math.max(width, height)];
  if (!viewfinder || long <= SCAN_LONG_SIDE) return { originX: 0, originY: 0, width, height };
  const across = Math.round(Math.min(short, (long * viewfinder.width) / viewfinder.height));
  const along = Math.round(Math.min(long, across * FRAMED_SHAPE));
  const size = width < height ? { width: across, height: along } : { width: along, height: across };
  return {
    originX: Math.floor((width - size.width) / 2),
    originY: Math.floor((height - size.height) / 2),
    ...size,
  };
}

/** One JPEG that is small enough both to scan and to keep. */
export async function shrink(picture: Picture, viewfinder?: Size): Promise<Bytes> {
  const area = framedArea(picture, viewfinder);
  for (const quality of QUALITIES) {
    const jpeg = await picture.toJpeg(area, shrunk(area), quality);
    if (jpeg.length <= MAX_PHOTO_BYTES) return jpeg;
  }
  throw new UserError('That photo cannot be shrunk to 2 MB. Choose another.');
}
