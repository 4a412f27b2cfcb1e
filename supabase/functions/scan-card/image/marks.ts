// Finds whatever could be a printed character: a blob darker or lighter than all that surrounds it.
import { heightOf, widthOf } from '../box.ts';
import { median, ranked } from '../numbers.ts';
import { blobsOf, type Blob, type Run } from './blobs.ts';
import type { Grey } from './grey.ts';

/** 1 for light print on a dark ground, -1 for dark on light. */
export type Polarity = 1 | -1;

export type Mark = Blob & { polarity: Polarity; contrast: number };

/** A pixel is compared with the 3 × 3 tiles around it: near enough that a magnetic stripe does not drown a label. */
const TILE = 8;
/** Ink lies this many standard deviations from its surroundings' mean, and enough grey levels not to be noise. */
const INK_DEVIATIONS = 0.5;
const INK_LEVELS = 9;
/** Inside a large bold letter the mean is itself ink, so the strongest share of the range always counts. */
const SURELY_INK = 0.25;
/** Fainter than this is a pattern, wood grain or the halo around a character. */
const MIN_CONTRAST = 28;
const MIN_AREA = 4;
/** A page of small print stays under both. They bound the cost of a photo of gravel. */
const MAX_RUNS = 150_000;
const MAX_MARKS = 3000;

/** The mean, deviation and extremes of each tile's surroundings. */
type Tiles = Record<'means' | 'deviations' | 'darkest' | 'lightest', Float32Array> & { columns: number };

function measureTiles({ pixels, width, height }: Grey): Tiles {
  const columns = Math.ceil(width / TILE);
  const table = (): Float32Array => new Float32Array(columns * Math.ceil(height / TILE));
  const tiles = { means: table(), deviations: table(), darkest: table(), lightest: table(), columns };
  for (let tile = 0; tile < tiles.means.length; tile++) {
    const left = (tile % columns) * TILE;
    const top = Math.floor(tile / columns) * TILE;
    let [count, total, squares, darkest, lightest] = [0, 0, 0, 255, 0];
    // Every third pixel each way is plenty.
    for (let y = Math.max(0, top - TILE); y < Math.min(height, top + 2 * TILE); y += 3) {
      for (let x = Math.max(0, left - TILE); x < Math.min(width, left + 2 * TILE); x += 3) {
        const value = pixels[y * width + x]!;
        count++;
        total += value;
        squares += value * value;
        darkest = Math.min(darkest, value);
        lightest = Math.max(lightest, value);
      }
    }
    tiles.means[tile] = total / count;
    tiles.deviations[tile] = Math.sqrt(count * squares - total * total) / count;
    tiles.darkest[tile] = darkest;
    tiles.lightest[tile] = lightest;
  }
  return tiles;
}

/** The level, times the polarity, beyond which a pixel of each tile is ink. */
function thresholdsOf(
  { means, deviations, darkest, lightest }: Tiles,
  polarity: Polarity,
  floor: number,
): Int16Array {
  return new Int16Array(means.length).map((_, tile) => {
    const mean = polarity * means[tile]!;
    const strongest = polarity === 1 ? lightest[tile]! : -darkest[tile]!;
    const surelyInk = strongest - SURELY_INK * (lightest[tile]! - darkest[tile]!);
    return Math.max(mean + floor, Math.min(mean + INK_DEVIATIONS * deviations[tile]!, surelyInk));
  });
}

function inkRuns(image: Grey, tiles: Tiles, polarity: Polarity, floor = INK_LEVELS): Run[] {
  const { pixels, width, height } = image;
  const thresholds = thresholdsOf(tiles, polarity, floor);
  const runs: Run[] = [];
  for (let y = 0; y < height; y++) {
    let left = -1;
    for (let x = 0, tile = ((y / TILE) | 0) * tiles.columns; x < width; tile++) {
      const threshold = thresholds[tile]!;
      for (const end = Math.min(width, x + TILE); x < end; x++) {
        if (polarity * pixels[y * width + x]! > threshold) {
          if (left < 0) left = x;
        } else if (left >= 0) {
          runs.push({ y, left, right: x });
          left = -1;
        }
      }
    }
    if (left >= 0) runs.push({ y, left, right: width });
    if (runs.length > MAX_RUNS) return inkRuns(image, tiles, polarity, floor * 2.5);
  }
  return runs;
}

/** How far a blob's strongest ink lies from the ground just outside its box. */
function contrastOf({ pixels, width, height }: Grey, blob: Blob, polarity: Polarity): number {
  const at = (x: number, y: number): number =>
    polarity *
    pixels[Math.max(0, Math.min(height - 1, y | 0)) * width + Math.max(0, Math.min(width - 1, x | 0))]!;
  const ground: number[] = [];
  for (const share of [0, 0.5, 1]) {
    const x = blob.left + share * widthOf(blob);
    const y = blob.top + share * heightOf(blob);
    ground.push(at(x, blob.top - 2), at(x, blob.bottom + 1), at(blob.left - 2, y), at(blob.right + 1, y));
  }
  const ink = blob.runs.reduce((peak, { y, left, right }) => Math.max(peak, at((left + right) / 2, y)), -255);
  return ink - median(ground);
}

export function findMarks(image: Grey): Mark[] {
  const tiles = measureTiles(image);
  const largest = Math.max(image.width, image.height) / 2;
  const marks = ([-1, 1] as const).flatMap((polarity) =>
    blobsOf(inkRuns(image, tiles, polarity))
      .filter((blob) => blob.area >= MIN_AREA && Math.max(widthOf(blob), heightOf(blob)) < largest)
      .map((blob) => Object.assign(blob, { polarity, contrast: contrastOf(image, blob, polarity) }))
      .filter(({ contrast }) => contrast >= MIN_CONTRAST),
  );
  return ranked(marks, ({ contrast }) => contrast).slice(0, MAX_MARKS);
}
