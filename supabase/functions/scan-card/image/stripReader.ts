import { heightOf } from '../box.ts';
import type { Engines } from '../engines.ts';
import type { Language } from '../language.ts';
import type { Word } from '../reading.ts';
import { cropOf, type Look } from './crop.ts';
import { toImageData, type Grey } from './grey.ts';
import type { Strip } from './strips.ts';
import { redrawZeros } from './zeros.ts';

/**
 * How much one scan may read, as the sum of its crops' widths in heights. CPU time follows this closely, and unlike
 * a clock it gives a photo the same result every time.
 */
const BUDGET = 220;
/** What each model costs, beside the English one. */
const COSTS: Record<Language, number> = { eng: 1, deu: 1.2, fra: 0.6, spa: 1 };
/** In photo pixels. In smaller print, blur closes the waist of an 8. */
const ZEROS_SHOW_FROM = 13;

export type StripReader = {
  /** The strip's words, with Tesseract's own confidences. */
  read(strip: Strip, language: Language, look: Look): Promise<Word[]>;
  /** The share of the budget that is used up. */
  spent(): number;
};

export function stripReader(photo: Grey, engines: Engines): StripReader {
  let cost = 0;
  return {
    async read(strip, language, look) {
      const { image, placeOf } = cropOf(photo, strip, look);
      if (heightOf(strip) >= ZEROS_SHOW_FROM) redrawZeros(image);
      cost += 1 + (COSTS[language] * image.width) / image.height;
      const words = await engines.readLine(toImageData(image), language);
      return words
        .map(({ text, confidence, rect }) => ({
          // The models differ in which apostrophes and dashes they prefer.
          text: text
            .trim()
            .replace(/[‘’`´]/g, "'")
            .replace(/[—–~]/g, '-')
            .replaceAll('‚', ','),
          confidence,
          left: placeOf(rect.left),
          right: placeOf(rect.right),
        }))
        .filter(({ text }) => text !== '');
    },
    spent: () => cost / BUDGET,
  };
}
