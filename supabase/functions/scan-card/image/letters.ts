// Sets marks upright, and tells letters from the panels around them and the holes in them.
import { heightOf, widthOf, type Box } from '../box.ts';
import { quantile } from '../numbers.ts';
import type { Mark } from './marks.ts';

/** In pixels. A lower box cannot hold readable text. */
const MIN_PANEL_HEIGHT = 16;
/** The share of its box that a mark inks. A frame inks less than any bold word, and a letter's hole more. */
const FILL = { frame: 0.27, hole: 0.68 };

const fillOf = (mark: Mark): number => mark.area / (widthOf(mark) * heightOf(mark));

function turnedBack(mark: Mark, angle: number): Mark {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const turned = { ...mark, left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  const include = (x: number, y: number): void => {
    turned.left = Math.min(turned.left, x * cos + y * sin - 0.5);
    turned.right = Math.max(turned.right, x * cos + y * sin + 0.5);
    turned.top = Math.min(turned.top, y * cos - x * sin - 0.5);
    turned.bottom = Math.max(turned.bottom, y * cos - x * sin + 0.5);
  };
  for (const { y, left, right } of mark.runs) {
    include(left + 0.5, y + 0.5);
    include(right - 0.5, y + 0.5);
  }
  return turned;
}

function holds(outer: Box, inner: Box): boolean {
  return (
    inner.left > outer.left &&
    inner.right < outer.right &&
    inner.top > outer.top &&
    inner.bottom < outer.bottom
  );
}

/** A panel is equally tall all along, and a word of joined-up letters is not. */
function isEvenlyTall({ runs }: Mark, angle: number): boolean {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const slices = new Map<number, { top: number; bottom: number }>();
  for (const { y, left, right } of runs) {
    for (let x = left; x < right; x += 2) {
      const [along, down] = [(x * cos + y * sin) >> 2, y * cos - x * sin];
      const { top = down, bottom = down } = slices.get(along) ?? {};
      slices.set(along, { top: Math.min(top, down), bottom: Math.max(bottom, down) });
    }
  }
  const heights = [...slices.values()].map(({ top, bottom }) => bottom - top);
  return quantile(heights, 0.2) > 0.85 * quantile(heights, 0.9);
}

/** The marks that may be letters, with their boxes as they lie once the photo is turned back by `angle`. */
export function lettersAt(found: Mark[], angle: number): Mark[] {
  const marks = found.map((mark) => turnedBack(mark, angle));
  const lettered = marks.filter((mark) => heightOf(mark) > MIN_PANEL_HEIGHT / 2 && fillOf(mark) < FILL.hole);
  const isPanel = (mark: Mark): boolean =>
    heightOf(mark) > MIN_PANEL_HEIGHT &&
    widthOf(mark) > 1.3 * heightOf(mark) &&
    lettered.filter((inner) => holds(mark, inner)).length >= 3 &&
    (fillOf(mark) < FILL.frame || isEvenlyTall(mark, angle));
  const letters = marks.filter((mark) => !isPanel(mark));

  const solid = letters.filter((mark) => fillOf(mark) > FILL.frame && heightOf(mark) > MIN_PANEL_HEIGHT / 2);
  const isHoleIn = (outer: Mark, mark: Mark): boolean =>
    outer.polarity !== mark.polarity &&
    holds(outer, mark) &&
    outer.contrast > 0.7 * mark.contrast &&
    heightOf(outer) < 6 * heightOf(mark);
  return letters.filter((mark) => !solid.some((outer) => isHoleIn(outer, mark)));
}
