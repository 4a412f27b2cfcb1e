// Strings marks together from left to right, as the characters of a line.
import { around, heightOf, middleOf, sharedHeight, sharedWidth, widthOf, type Box } from '../box.ts';
import { ranked, ratio } from '../numbers.ts';
import type { Mark } from './marks.ts';

/** `specks` are its punctuation and accents. */
export type Chain = { letters: Mark[]; specks: Mark[] };

/** `end` is the box of the last few letters, `height` that of the tallest of them, and `reach` where its ink stops. */
type Growing = Chain & { end: Box; height: number; reach: number };

/** In pixels. Nothing lower can be read. */
const MIN_LETTER_HEIGHT = 6;
/** In letter heights: a little more than a typewriter's space. */
const MAX_GAP = 1.5;
/** A slash beside a small letter. */
const MAX_HEIGHT_RATIO = 2.1;
const MAX_CONTRAST_RATIO = 2.2;

function isAlike({ letters }: Chain, mark: Mark, contrastRatio: number): boolean {
  const last = letters.at(-1)!;
  return last.polarity === mark.polarity && ratio(last.contrast, mark.contrast) < contrastRatio;
}

/** A value beside its small label is a line of its own, since the label may be two lines: VALID over THRU. */
function startsLargerPrint({ letters, reach }: Growing, mark: Mark): boolean {
  const height = Math.max(...letters.slice(-8).map(heightOf));
  return letters.length > 1 && heightOf(mark) > 1.55 * height && mark.left - reach > 0.5 * height;
}

function takesLetter(chain: Growing, mark: Mark): boolean {
  const [{ height }, own] = [chain, heightOf(mark)];
  // Within a word more is allowed: old-style figures hang half below their neighbours, and tight type lowers contrast.
  const isInWord = mark.left - chain.reach < 0.3 * height;
  return (
    sharedHeight(chain.end, mark) > (isInWord ? 0.45 : 0.6) * Math.min(height, own) &&
    ratio(height, own) < MAX_HEIGHT_RATIO &&
    !startsLargerPrint(chain, mark) &&
    isAlike(chain, mark, (isInWord ? 2 : 1) * MAX_CONTRAST_RATIO)
  );
}

function takesSpeck(chain: Growing, mark: Mark): boolean {
  const { height } = chain;
  return (
    Math.abs(middleOf(mark) - middleOf(chain.end)) < 0.75 * height &&
    mark.left - chain.end.right < MAX_GAP * height &&
    heightOf(mark) < 0.65 * height &&
    widthOf(mark) < 1.2 * height &&
    // Blur fades a dot more than a letter.
    isAlike(chain, mark, 1.5 * MAX_CONTRAST_RATIO)
  );
}

function isAccentOn(letter: Mark, mark: Mark): boolean {
  return (
    mark.polarity === letter.polarity &&
    mark.bottom <= letter.top + 1 &&
    letter.top - mark.top < 0.45 * heightOf(letter) &&
    sharedWidth(letter, mark) > 0.5 * widthOf(mark)
  );
}

function fitOf({ end, reach, letters }: Growing, mark: Mark): number {
  const height = Math.max(heightOf(end), heightOf(mark));
  return (
    (sharedHeight(end, mark) - 0.5 * Math.max(0, mark.left - reach)) / height +
    0.15 * Math.min(letters.length, 4)
  );
}

function grow(marks: Mark[]): Chain[] {
  const chains: Growing[] = [];
  let open: Growing[] = [];
  for (const mark of ranked(marks, ({ left }) => -left)) {
    open = open.filter(({ height, reach }) => mark.left - reach < MAX_GAP * height);
    const [chain] = ranked(
      open.filter((one) => takesLetter(one, mark)),
      (one) => fitOf(one, mark),
    );
    if (chain) {
      chain.letters.push(mark);
      const last = chain.letters.slice(-4);
      chain.end = around(last);
      chain.height = Math.max(...last.map(heightOf));
      chain.reach = Math.max(chain.reach, mark.right);
      continue;
    }
    const host = open.find((one) => one.letters.length > 1 && takesSpeck(one, mark));
    if (host) {
      host.specks.push(mark);
      host.reach = Math.max(host.reach, mark.right);
    }
    if (heightOf(mark) >= MIN_LETTER_HEIGHT) {
      const started = { letters: [mark], specks: [], end: mark, height: heightOf(mark), reach: mark.right };
      chains.push(started);
      open.push(started);
    }
  }
  return chains;
}

/** A logo or a very tall letter can make a second chain start in the middle of a word. */
function rejoined(chains: Chain[]): Chain[] {
  const words: Chain[] = [];
  return chains.filter((chain) => {
    if (chain.letters.length < 3) return true;
    const touches = (last: Mark): boolean =>
      chain.letters.some(
        (mark) =>
          mark.polarity === last.polarity &&
          sharedWidth(last, mark) > -0.25 * heightOf(last) &&
          sharedHeight(last, mark) > 0.6 * Math.max(heightOf(last), heightOf(mark)),
      );
    const first = words.find(({ letters }) => touches(letters.at(-1)!));
    if (first) {
      first.letters = ranked([...first.letters, ...chain.letters], ({ left }) => -left);
      first.specks.push(...chain.specks);
    } else words.push(chain);
    return !first;
  });
}

export function chainsOf(marks: Mark[]): Chain[] {
  const chains = rejoined(grow(marks));
  const inWords = new Set(chains.flatMap(({ letters }) => (letters.length > 2 ? letters : [])));
  const loose = marks.filter((mark) => !inWords.has(mark));
  return chains.map(({ letters, specks }) => ({
    letters,
    specks: [
      // What looked like punctuation beside large print or a barcode may have turned out to be small print.
      ...specks.filter((mark) => !inWords.has(mark)),
      // An accent on a first capital comes before there is a chain to take it.
      ...(letters.length > 2 ? loose.filter((mark) => isAccentOn(letters[0]!, mark)) : []),
    ],
  }));
}
