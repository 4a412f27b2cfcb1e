// Strings marks together from left to right, as the characters of a line.
import { around, heightOf, middleOf, sharedHeight, sharedWidth, widthOf, type Box } from '../box.ts';
import { ranked, ratio } from '../numbers.ts';
import type { Mark } from './marks.ts';

/** `specks` are its punctuation and accents. */
export type Chain = { letters: Mark[]; specks: Mark[] };

/** `end` is the box of the last few letters, and `reach` how far right its ink goes. */
type Growing = Chain & { end: Box; reach: number };

/** In pixels. Nothing lower can be read. */
const MIN_LETTER_HEIGHT = 6;
/** In letter heights: a little more than a typewriter's space. */
const MAX_GAP = 1.45;
/** A slash beside a small letter. */
const MAX_HEIGHT_RATIO = 2.1;
const MAX_CONTRAST_RATIO = 2.2;

function isAlike({ letters }: Chain, mark: Mark, contrastRatio: number): boolean {
  const last = letters.at(-1)!;
  return last.polarity === mark.polarity && ratio(last.contrast, mark.contrast) < contrastRatio;
}

function takesLetter(chain: Growing, mark: Mark): boolean {
  const [height, own] = [heightOf(chain.end), heightOf(mark)];
  // Old-style figures hang half below their neighbours.
  const overlap = mark.left - chain.reach < 0.3 * height ? 0.45 : 0.6;
  return (
    sharedHeight(chain.end, mark) > overlap * Math.min(height, own) &&
    ratio(height, own) < MAX_HEIGHT_RATIO &&
    isAlike(chain, mark, MAX_CONTRAST_RATIO)
  );
}

function takesSpeck(chain: Growing, mark: Mark): boolean {
  const height = heightOf(chain.end);
  return (
    Math.abs(middleOf(mark) - middleOf(chain.end)) < 0.75 * height &&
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

export function chainsOf(marks: Mark[]): Chain[] {
  const chains: Growing[] = [];
  const strays: Mark[] = [];
  let open: Growing[] = [];
  for (const mark of ranked(marks, ({ left }) => -left)) {
    open = open.filter(({ end, reach }) => mark.left - reach < MAX_GAP * heightOf(end));
    const [chain] = ranked(
      open.filter((one) => takesLetter(one, mark)),
      (one) => fitOf(one, mark),
    );
    if (chain) {
      chain.letters.push(mark);
      chain.end = around(chain.letters.slice(-4));
      chain.reach = Math.max(chain.reach, mark.right);
      continue;
    }
    const host = open.find((one) => one.letters.length > 1 && takesSpeck(one, mark));
    if (host) {
      host.specks.push(mark);
      host.reach = Math.max(host.reach, mark.right);
    } else if (heightOf(mark) >= MIN_LETTER_HEIGHT) {
      const started = { letters: [mark], specks: [], end: mark, reach: mark.right };
      chains.push(started);
      open.push(started);
    } else strays.push(mark);
  }
  // An accent on a first capital comes before there is a chain to take it.
  const lone = [
    ...strays,
    ...chains.filter(({ letters }) => letters.length <= 2).flatMap(({ letters }) => letters),
  ];
  for (const { letters, specks } of chains)
    if (letters.length > 2) specks.push(...lone.filter((mark) => isAccentOn(letters[0]!, mark)));
  return chains;
}
