// Card numbers are often set with slashed or dotted zeros, which Tesseract confidently reads as 8, 6 or @.
// Such a zero is the only character that is round all the way and has ink at its centre, so it can be redrawn plain.
import { centreOf, heightOf, middleOf, widthOf } from '../box.ts';
import { quantile } from '../numbers.ts';
import { blobsOf, type Blob, type Run } from './blobs.ts';
import { darkRuns, INK_BELOW } from './crop.ts';
import type { Grey } from './grey.ts';

/** As a share of the height. The waist of an 8 and the mouth of a 6 cut deeper. */
const MAX_DENT = 0.035;
const MAX_WAIST = 0.015;

/** For each of the four sides, how far in from the box the ink begins. */
function outlinesOf(blob: Blob): number[][] {
  const side = (length: number): number[] => new Array<number>(length).fill(Infinity);
  const [west, east, north, south] = [
    side(heightOf(blob)),
    side(heightOf(blob)),
    side(widthOf(blob)),
    side(widthOf(blob)),
  ];
  for (const { y, left, right } of blob.runs) {
    const row = y - blob.top;
    west[row] = Math.min(west[row]!, left - blob.left);
    east[row] = Math.min(east[row]!, blob.right - right);
    for (let column = left - blob.left; column < right - blob.left; column++) {
      north[column] = Math.min(north[column]!, row);
      south[column] = Math.min(south[column]!, blob.bottom - 1 - y);
    }
  }
  return [west, east, north, south];
}

function deepestDent(outline: number[]): number {
  return Math.max(
    ...outline.map(
      (depth, i) => depth - Math.max(Math.min(...outline.slice(0, i + 1)), Math.min(...outline.slice(i))),
    ),
  );
}

/** From the first ink to the last in one row, to a fraction of a pixel. */
function widthAt({ pixels, width }: Grey, blob: Blob, share: number): number {
  const y = Math.floor(blob.top + share * heightOf(blob));
  const runs = blob.runs.filter((run) => run.y === y);
  const [first, last] = [y * width + runs[0]!.left, y * width + runs.at(-1)!.right - 1];
  const fringe = (ink: number, paper: number): number =>
    (INK_BELOW - pixels[ink]!) / (pixels[paper]! - pixels[ink]!);
  return last - first + fringe(first, first - 1) + fringe(last, last + 1);
}

/** Even a bold, blurred 8 is a little narrower at its middle than further down. */
function hasWaist(line: Grey, blob: Blob): boolean {
  const widths = (...shares: number[]): number[] => shares.map((share) => widthAt(line, blob, share));
  return (
    Math.max(...widths(0.62, 0.69, 0.76)) - Math.min(...widths(0.4, 0.45, 0.5)) > MAX_WAIST * heightOf(blob)
  );
}

function isMarkedZero(blob: Blob): boolean {
  const [width, height] = [widthOf(blob), heightOf(blob)];
  if (width < 0.35 * height || width > height) return false;
  const crossesCentre = ({ y, left, right }: Run): boolean =>
    Math.abs(y - middleOf(blob)) < 0.1 * height && left <= centreOf(blob) && right >= centreOf(blob);
  // A solid shape has one run in each row.
  if (blob.runs.length < 1.25 * height || !blob.runs.some(crossesCentre)) return false;
  const outlines = outlinesOf(blob);
  const isFull = (outline: number[]): boolean =>
    [0.3, 0.7].every((share) => outline[Math.floor(share * outline.length)]! < 0.14 * height);
  return outlines.every(
    (outline) => isFull(outline) && deepestDent(outline) <= Math.max(1, MAX_DENT * height),
  );
}

function drawZero({ pixels, width }: Grey, blob: Blob): void {
  const stroke = Math.max(
    3,
    quantile(
      blob.runs.map(({ left, right }) => right - left),
      0.3,
    ),
  );
  // Kept narrow, so that it is not read as the letter O.
  const [across, down] = [Math.min(widthOf(blob), 0.64 * heightOf(blob)) / 2, heightOf(blob) / 2];
  for (let y = blob.top - 1; y <= blob.bottom; y++) {
    for (let x = blob.left - 1; x <= blob.right; x++) {
      const [dx, dy] = [Math.abs(x + 0.5 - centreOf(blob)), Math.abs(y + 0.5 - middleOf(blob))];
      const isWithin = (inset: number): boolean =>
        (dx / (across - inset)) ** 2.4 + (dy / (down - 0.85 * inset)) ** 2.4 <= 1;
      pixels[y * width + x] = isWithin(0) && !isWithin(Math.min(stroke, 0.5 * across)) ? 0 : 255;
    }
  }
}

export function redrawZeros(line: Grey): void {
  const blobs = blobsOf(darkRuns(line));
  const capHeight = quantile(blobs.map(heightOf), 0.75);
  for (const blob of blobs)
    if (heightOf(blob) > 0.82 * capHeight && isMarkedZero(blob) && !hasWaist(line, blob))
      drawZero(line, blob);
}
