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
/** Fainter than this is a pattern, wood grain or the halo around a character. */
const MIN_CONTRAST = 28;
const MIN_AREA = 4;
/** A page of small print stays under both. They bound the cost of a photo of gravel. */
const MAX_RUNS = 150_000;
const MAX_MARKS = 3000;

type Tiles = { means: Float32Array; margins: Float32Array; columns: number };

function measureTiles({ pixels, width, height }: Grey): Tiles {
  const [columns, rows] = [Math.ceil(width / TILE), Math.ceil(height / TILE)];
  const table = (): Float32Array => new Float32Array(columns * rows);
  const [counts, sums, squares, means, margins] = [table(), table(), table(), table(), table()];
  // Every other pixel each way is plenty for a mean.
  for (let y = 0; y < height; y += 2) {
    for (let x = 0; x < width; x += 2) {
      const tile = ((y / TILE) | 0) * columns + ((x / TILE) | 0);
      const value = pixels[y * width + x]!;
      counts[tile]!++;
      sums[tile]! += value;
      squares[tile]! += value * value;
    }
  }
  for (let tile = 0; tile < means.length; tile++) {
    const row = Math.floor(tile / columns);
    const column = tile % columns;
    let count = 0,
      total = 0,
      squared = 0;
    for (let y = Math.max(0, row - 1); y <= Math.min(rows - 1, row + 1); y++) {
      for (let x = Math.max(0, column - 1); x <= Math.min(columns - 1, column + 1); x++) {
        count += counts[y * columns + x]!;
        total += sums[y * columns + x]!;
        squared += squares[y * columns + x]!;
      }
    }
    const mean = total / count;
    means[tile] = mean;
    margins[tile] = INK_DEVIATIONS * Math.sqrt(Math.abs(squared / count - mean * mean));
  }
  return { means, margins, columns };
}

function inkRuns(image: Grey, tiles: Tiles, polarity: Polarity, floor = INK_LEVELS): Run[] {
  const { pixels, width, height } = image;
  const runs: Run[] = [];
  for (let y = 0; y < height; y++) {
    let left = -1;
    for (let x = 0, tile = ((y / TILE) | 0) * tiles.columns; x < width; tile++) {
      const threshold = Math.floor(polarity * tiles.means[tile]! + Math.max(floor, tiles.margins[tile]!));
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
