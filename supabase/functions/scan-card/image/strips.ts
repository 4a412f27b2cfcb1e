// Finds where the photo's lines of text lie, without reading them.
import { around, centreOf, heightOf, sharedHeight, sharedWidth, widthOf, type Box } from '../box.ts';
import { median, quantile, ranked, sum } from '../numbers.ts';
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
  /** The most digits or capitals that stand side by side in it. */
  tallRun: number;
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

function tallRunIn(letters: Mark[]): number {
  const tall = 0.85 * quantile(letters.map(heightOf), 0.85);
  let run = 0;
  return Math.max(...letters.map((letter) => (run = heightOf(letter) > tall ? run + 1 : 0)));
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
    tallRun: tallRunIn(letters),
  };
}

function isBarcode({ letters }: Chain): boolean {
  // A bar has little ink for its height, and its neighbours stand closer than any letters do.
  return (
    median(letters.map((mark) => mark.area / heightOf(mark) ** 2)) < 0.05 ||
    (letters.length > 6 && lengthOf(around(letters)) / letters.length < 0.22)
  );
}

/** Long and unbroken, as an edge or a stripe is. So is underlined text, but that is about half ink. */
function isRule({ letters }: Chain): boolean {
  const box = around(letters);
  const fill = sum(letters.map(({ area }) => area)) / (widthOf(box) * heightOf(box));
  return (
    lengthOf(box) > 8 * letters.length && (lengthOf(box) > 25 * letters.length || fill < 0.25 || fill > 0.6)
  );
}

function isInside(strip: Strip, other: Strip): boolean {
  return (
    heightOf(other) > 0.8 * heightOf(strip) &&
    sharedWidth(strip, other) > 0.7 * widthOf(strip) &&
    sharedHeight(strip, other) > 0.6 * Math.min(heightOf(strip), heightOf(other))
  );
}

function stripsAt(marks: Mark[], angle: number): Strip[] {
  return chainsOf(lettersAt(marks, angle))
    .filter((chain) => !isBarcode(chain) && !isRule(chain))
    .map((chain) => stripOf(chain, angle))
    .filter((strip) => heightOf(strip) >= MIN_STRIP_HEIGHT && Math.abs(strip.slope) < 0.25)
    .filter((strip) => lengthOf(strip) > (strip.letters > 1 ? 0.9 : 1.5) && lengthOf(strip) < LONGEST_STRIP);
}

const weightOf = ({ letters, contrast }: Strip): number => letters * contrast;

function clearest(strips: Strip[]): Strip[] {
  return ranked(strips, weightOf)
    .filter(({ letters }) => letters >= 6)
    .slice(0, 10);
}

/** The angle at which the text runs, give or take half a turn. */
export function textAngle(marks: Mark[]): number {
  const rough = textDirection(marks);
  return rough + Math.atan(median(clearest(stripsAt(marks, rough)).map(({ slope }) => slope)));
}

export function findStrips(marks: Mark[], angle: number): Strip[] {
  const all = stripsAt(marks, angle);
  const faintest = MIN_RELATIVE_CONTRAST * median(clearest(all).map(({ contrast }) => contrast));
  const strips = all.filter(({ contrast }) => contrast > faintest);
  return strips.filter(
    (strip) => !strips.some((other) => weightOf(other) > weightOf(strip) && isInside(strip, other)),
  );
}

export function partOf(strip: Strip, left: number, right: number): Strip {
  const drop = strip.slope * ((left + right) / 2 - centreOf(strip));
  return { ...strip, left, right, top: strip.top + drop, bottom: strip.bottom + drop };
}

export function upsideDown(strip: Strip): Strip {
  const { left, top, right, bottom, angle } = strip;
  return { ...strip, left: -right, top: -bottom, right: -left, bottom: -top, angle: angle + Math.PI };
}
