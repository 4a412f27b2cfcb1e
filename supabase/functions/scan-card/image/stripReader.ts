import { heightOf } from '../box.ts';
import type { Engines } from '../engines.ts';
import type { Word } from '../reading.ts';
import { cropOf, type Look } from './crop.ts';
import { toImageData, type Grey } from './grey.ts';
import type { Strip } from './strips.ts';
import { redrawZeros } from './zeros.ts';

/** Tesseract's mistakes change with a line's proportions and weight, and its right answers do not. */
export const LOOKS: Look[] = [
  { stretch: 1, margin: 6, gamma: 1 },
  { stretch: 0.8, margin: 3, gamma: 0.7 },
  { stretch: 1.25, margin: 10, gamma: 1.3 },
];

/** How much may be read in one scan, as the sum of the crops' widths in heights. CPU time follows this closely. */
const BUDGET = 300;
/** In photo pixels. In smaller print, blur closes the waist of an 8. */
const ZEROS_SHOW_FROM = 13;

export type StripReader = {
  /** The strip's words in one of the LOOKS, with Tesseract's own confidences. */
  read(strip: Strip, look: number): Word[];
  /** The share of the budget that is used up. */
  spent(): number;
};

export function stripReader(photo: Grey, engines: Engines): StripReader {
  const done = new Map<Strip, Word[][]>();
  let cost = 0;

  function recognise(strip: Strip, look: Look): Word[] {
    const { image, placeOf } = cropOf(photo, strip, look);
    if (heightOf(strip) >= ZEROS_SHOW_FROM) redrawZeros(image);
    cost += 1 + image.width / image.height;
    return engines
      .readLine(toImageData(image))
      .map(({ text, confidence, rect }) => ({
        text: text.trim(),
        confidence,
        left: placeOf(rect.left),
        right: placeOf(rect.right),
      }))
      .filter(({ text }) => text !== '');
  }

  return {
    read(strip, look) {
      const reads = done.get(strip) ?? [];
      done.set(strip, reads);
      return (reads[look] ??= recognise(strip, LOOKS[look]!));
    },
    spent: () => cost / BUDGET,
  };
}
