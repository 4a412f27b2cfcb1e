// Finds where the photo's lines of text lie, without reading them.
import { around, centreOf, heightOf, sharedHeight, sharedWidth, widthOf, type Box } from '../box.ts';
import { median, ranked } from '../numbers.ts';
import { chainsOf, type Chain } from './chains.ts';
import { textDirection } from './direction.ts';
import { lettersAt } from './letters.ts';
import type { Mark, Polarity } from './marks.ts';

/**
 * A line's box, in a photo that is turned back by `angle`. Perspective leaves each line a `slope` of its own, so
 * top and bottom hold at its centre.
 */
export type Strip = Box & {
  angle: number;
  slope: number;
  polarity: Polarity;
  contrast: number;
  letters: number;
};

const MIN_STRIP_HEIGHT = 8;
/** In heights. A longer one is the finest of print, and would take a quarter of the reading budget. */
const LONGEST_STRIP = 90;
/** In heights. A shorter line's own slope is mostly noise. */
const SLOPED_FROM = 3;
/** Print is at least this share as strong as the photo's typical line. */
const MIN_RELATIVE_CONTRAST = 0.25;

export const lengthOf = (strip: Box): number => widthOf(strip) / heightOf(strip);

/** The median slope between the feet of letters half a line apart, which descenders do not sway. */
function slopeOf(letters: Mark[]): number {
  if (letters.length < 4 || lengthOf(around(letters)) < SLOPED_FROM) return 0;
  const half = Math.floor(letters.length / 2);
  return median(
    letters.slice(half).flatMap((to, i) => {
      const from = letters[i]!;
      const apart = Math.max(1, centreOf(to) - centreOf(from));
      const feet = (to.bottom - from.bottom) / apart;
      return [feet, feet, (to.top - from.top) / apart];
    }),
  );
}

function stripOf({ letters, specks }: Chain, angle: number): Strip {
  const slope = slopeOf(letters);
  const marks = [...letters, ...specks];
  const centre = centreOf(around(marks));
  const levelled = marks.map(({ left, top, right, bottom }) => {
    const drop = slope * ((left + right) / 2 - centre);
    return { left, right, top: top - drop, bottom: bottom - drop };
  });
  return {
    ...around(levelled),
    angle,
    slope,
    polarity: letters[0]!.polarity,
    contrast: median(letters.map(({ contrast }) => contrast)),
    letters: letters.length,
  };
}

function isBarcode({ letters }: Chain): boolean {
  // A bar has little ink for its height, and its neighbours stand closer than any letters do.
  return (
    median(letters.map((mark) => mark.area / heightOf(mark) ** 2)) < 0.05 ||
    (letters.length > 6 && lengthOf(around(letters)) / letters.length < 0.22)
  );
}

function isInside(strip: Strip, other: Strip): boolean {
  return (
    sharedWidth(strip, other) > 0.7 * widthOf(strip) &&
    sharedHeight(strip, other) > 0.6 * Math.min(heightOf(strip), heightOf(other))
  );
}

function stripsAt(marks: Mark[], angle: number): Strip[] {
  return chainsOf(lettersAt(marks, angle))
    .filter((chain) => !isBarcode(chain))
    .map((chain) => stripOf(chain, angle))
    .filter((strip) => heightOf(strip) >= MIN_STRIP_HEIGHT && Math.abs(strip.slope) < 0.25)
    .filter(
      (strip) =>
        lengthOf(strip) > (strip.letters > 1 ? 0.9 : 1.5) &&
        lengthOf(strip) < Math.min(LONGEST_STRIP, 8 * strip.letters),
    );
}

/** The lines of text and the angle at which they run. They may all be upside down. */
export function findStrips(marks: Mark[]): { strips: Strip[]; angle: number } {
  const rough = textDirection(marks);
  const long = ranked(
    stripsAt(marks, rough).filter(({ letters }) => letters >= 6),
    ({ letters, contrast }) => letters * contrast,
  ).slice(0, 10);
  const angle = rough + Math.atan(median(long.map(({ slope }) => slope)));
  const faintest = MIN_RELATIVE_CONTRAST * median(long.map(({ contrast }) => contrast));
  const strips = stripsAt(marks, angle).filter(({ contrast }) => contrast > faintest);
  const weightOf = ({ letters, contrast }: Strip): number => letters * contrast;
  return {
    angle,
    strips: strips.filter(
      (strip) => !strips.some((other) => weightOf(other) > weightOf(strip) && isInside(strip, other)),
    ),
  };
}

export function upsideDown(strip: Strip): Strip {
  const { left, top, right, bottom, angle } = strip;
  return { ...strip, left: -right, top: -bottom, right: -left, bottom: -top, angle: angle + Math.PI };
}
