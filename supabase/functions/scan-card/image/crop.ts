// Cuts a strip out of the photo as the recogniser likes it: level, black on white, with nothing around it.
import { centreOf, heightOf, widthOf } from '../box.ts';
import type { Run } from './blobs.ts';
import { resampled, rotated, type Grey } from './grey.ts';
import type { Strip } from './strips.ts';

/** `stretch` widens the letters, `margin` is the white above and below in pixels, and `gamma` over 1 emboldens. */
export type Look = { stretch: number; margin: number; gamma: number };

/** `placeOf` turns a column of the crop back into a place along the strip. */
export type Crop = { image: Grey; placeOf(column: number): number };

const TEXT_HEIGHT = 40;
const SIDE_MARGIN = 14;
export const INK_BELOW = 140;
/** A rule is thin, and so paler than the letters on it. */
const RULE = { below: 200, longerThan: 4 * TEXT_HEIGHT };
/** Photo pixels taken around the strip, for the soft edges of its letters. */
const BLEED = 1.5;
/** The share of the range at each end that becomes pure paper or pure ink, which removes grain. */
const CLIP = 0.12;
/** How far to look for them, in crop pixels: past the widest stroke, and past a space. */
const REACH = { paper: 15, ink: 31 };

/** Each value becomes the `pick` of those within `radius`, which is one less than a power of two. */
function spread(values: number[], radius: number, pick: (...some: number[]) => number): number[] {
  if (radius === 0) return values;
  const step = (radius + 1) / 2;
  return spread(values, step - 1, pick).map((value, i, near) =>
    pick(value, near[Math.max(0, i - step)]!, near[Math.min(near.length - 1, i + step)]!),
  );
}

/** Follows the paper's and the ink's brightness along the line, so that glare and shadow drop out. */
function evenOut({ pixels, width, height }: Grey, { polarity, contrast }: Strip, gamma: number): void {
  const lightest = new Array<number>(width).fill(0);
  const darkest = new Array<number>(width).fill(255);
  for (let i = 0; i < pixels.length; i++) {
    if (polarity === 1) pixels[i] = 255 - pixels[i]!;
    lightest[i % width] = Math.max(lightest[i % width]!, pixels[i]!);
    darkest[i % width] = Math.min(darkest[i % width]!, pixels[i]!);
  }
  const paper = spread(spread(lightest, REACH.paper, Math.max), REACH.paper, Math.min);
  const ink = spread(darkest, REACH.ink, Math.min);
  const tones = new Uint8ClampedArray(256).map(
    (_, i) => 255 * Math.max(0, (i / 255 - CLIP) / (1 - 2 * CLIP)) ** gamma,
  );
  for (let x = 0; x < width; x++) {
    const range = Math.max(paper[x]! - ink[x]!, 0.5 * contrast);
    for (let at = x; at < width * height; at += width)
      pixels[at] = tones[Math.max(0, Math.round(255 * (1 - (paper[x]! - pixels[at]!) / range)))]!;
  }
}

export function darkRuns({ pixels, width, height }: Grey, below = INK_BELOW): Run[] {
  const runs: Run[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const left = x;
      while (x < width && pixels[y * width + x]! < below) x++;
      if (x > left) runs.push({ y, left, right: x });
    }
  }
  return runs;
}

/** An underline joins the letters, and Tesseract then finds no text at all. */
function eraseRules(text: Grey): void {
  for (const { y, left, right } of darkRuns(text, RULE.below))
    if (right - left > RULE.longerThan) text.pixels.fill(255, y * text.width + left, y * text.width + right);
}

function framed(text: Grey, margin: number): Grey {
  const [width, height] = [text.width + 2 * SIDE_MARGIN, text.height + 2 * margin];
  const pixels = new Uint8Array(width * height).fill(255);
  for (let y = 0; y < text.height; y++)
    pixels.set(
      text.pixels.subarray(y * text.width, (y + 1) * text.width),
      (y + margin) * width + SIDE_MARGIN,
    );
  return { pixels, width, height };
}

export function cropOf(photo: Grey, strip: Strip, { stretch, margin, gamma }: Look): Crop {
  const stepDown = (heightOf(strip) + 2 * BLEED) / TEXT_HEIGHT;
  const stepAlong = stepDown / stretch;
  const along = (x: number): number => strip.left - BLEED + x * stepAlong;
  const text = resampled(
    photo,
    Math.ceil((widthOf(strip) + 2 * BLEED) / stepAlong),
    TEXT_HEIGHT,
    ({ x, y }) =>
      rotated(
        { x: along(x), y: strip.top - BLEED + y * stepDown + strip.slope * (along(x) - centreOf(strip)) },
        strip.angle,
      ),
  );
  evenOut(text, strip, gamma);
  eraseRules(text);
  return { image: framed(text, margin), placeOf: (column) => along(column - SIDE_MARGIN) };
}
