// Decides what to spend the reading budget on: which way is up, then likely fields, their checks, and small print.
import { heightOf } from '../box.ts';
import { languageOf, type Language } from '../language.ts';
import { median, ranked, sum } from '../numbers.ts';
import type { Line, Word } from '../reading.ts';
import type { Look } from './crop.ts';
import type { StripReader } from './stripReader.ts';
import { lengthOf, partOf, upsideDown, type Strip } from './strips.ts';
import { agree, vote } from './vote.ts';

/** The photo's strips, as they lie or after a further turn. */
type StripFinder = (turn: number) => Strip[];

type Attempt = { strip: Strip; reads: Word[][] };

/** The French model is the fastest by far, and reads the other languages' labels well enough. */
const FIRST_MODEL: Language = 'fra';

/** Tesseract's mistakes change with a line's proportions and weight, and its right answers do not. */
const PLAIN: Look = { stretch: 1, margin: 6, gamma: 1 };
const NARROW: Look = { stretch: 0.9, margin: 5, gamma: 0.8 };
const WIDE: Look = { stretch: 1.2, margin: 10, gamma: 1.2 };

/** In heights. Longer lines are sentences, and seldom hold a field. */
const LONGEST_FIELD = 30;
/** The share of the budget that first reads may take before the fields get their second. */
const FIRST_READS = 0.6;
/** A lead of this many well-read letters settles which way is up. */
const CLEAR_LEAD = 7;
const SENTENCE_WORDS = 5;
/** Pixels between a part of a line and the next word, so that none of that word is cut out with it. */
const CLEARANCE = 3;

const showsFigures = (strip: Strip): boolean => strip.tallRun >= 4;

const firstText = ({ reads: [words = []] }: Attempt): string => words.map(({ text }) => text).join(' ');

/** Large, strong and short lines come first. Fewer than `enough` letters count against a line. */
function promiseOf(strip: Strip, enough: number): number {
  return (
    (Math.min(heightOf(strip), 36) * strip.contrast * Math.min(strip.letters, enough)) /
    Math.max(lengthOf(strip), 12)
  );
}

/** Digits count for less, since several of them are still digits when upside down. */
function legibility({ reads: [words = []] }: Attempt): number {
  const weightOf = (text: string): number =>
    text.replace(/[^a-z]/gi, '').length + 0.4 * text.replace(/\D/g, '').length;
  return sum(words.map(({ text, confidence }) => weightOf(text) * confidence ** 4));
}

async function readFirst({ strip, reads }: Attempt, reader: StripReader): Promise<void> {
  if (reads.length === 0) reads.push(await reader.read(strip, FIRST_MODEL, PLAIN));
}

async function rightWayUp(stripsAfter: StripFinder, reader: StripReader): Promise<Attempt[]> {
  const attemptAt = (strip: Strip): Attempt => ({ strip, reads: [] });
  const attempts = ranked(stripsAfter(0), (strip) => promiseOf(strip, 12)).map(attemptAt);
  let lead = 0;
  for (const asFound of attempts) {
    const turned = attemptAt(upsideDown(asFound.strip));
    await readFirst(asFound, reader);
    await readFirst(turned, reader);
    lead += legibility(asFound) - legibility(turned);
    if (Math.abs(lead) > CLEAR_LEAD || reader.spent() > FIRST_READS / 2) break;
  }
  return lead >= 0 ? attempts : stripsAfter(Math.PI).map(attemptAt);
}

/** Another model reads the line. If the two differ, the card's own language has the casting vote. */
async function check({ strip, reads }: Attempt, language: Language, reader: StripReader): Promise<void> {
  const [words] = reads;
  if (!words || reads.length > 1 || reader.spent() >= 1) return;

  // Of a sentence, only the stretch around its figures is worth a second read.
  const figures = words.flatMap(({ text }, i) => (/[\d$£€]|[A-Z]{4}/.test(text) ? [i] : []));
  const isSentence = words.length > SENTENCE_WORDS && figures.length > 0;
  const before = isSentence ? words.slice(0, Math.max(0, figures[0]! - 1)) : [];
  const after = isSentence ? words.slice(figures.at(-1)! + 2) : [];
  const part = partOf(
    strip,
    (before.at(-1)?.right ?? strip.left - CLEARANCE) + CLEARANCE,
    (after[0]?.left ?? strip.right + CLEARANCE) - CLEARANCE,
  );
  if (lengthOf(part) < 0.5) return;
  const reread = async (model: Language, look: Look): Promise<Word[]> => [
    ...before,
    ...(await reader.read(part, model, look)),
    ...after,
  ];

  reads.push(await reread(language === FIRST_MODEL ? 'eng' : language, NARROW));
  if (!agree(reads) && reader.spent() < 1) reads.push(await reread(language, WIDE));
}

export async function readLines(stripsAfter: StripFinder, reader: StripReader): Promise<Line[]> {
  const attempts = ranked(
    await rightWayUp(stripsAfter, reader),
    ({ strip }) => promiseOf(strip, 3) * (1 + Math.min(strip.tallRun, 12) / 4),
  );
  for (const attempt of attempts)
    if (
      (lengthOf(attempt.strip) <= LONGEST_FIELD || showsFigures(attempt.strip)) &&
      reader.spent() < FIRST_READS
    )
      await readFirst(attempt, reader);

  const language = languageOf(attempts.map(firstText).join(' '));
  const usualHeight = median(attempts.map(({ strip }) => heightOf(strip)));
  const mayBeValue = (attempt: Attempt): boolean => /\d.?\d|[$£€]|[A-Z]\d/.test(firstText(attempt));
  const mayBeName = (attempt: Attempt): boolean =>
    heightOf(attempt.strip) >= usualHeight && /\p{L}{3}/u.test(firstText(attempt));
  const isIllegibleLabel = (attempt: Attempt): boolean =>
    attempt.strip.letters > 1 &&
    lengthOf(attempt.strip) < 12 &&
    legibility(attempt) < 0.4 * attempt.strip.letters;
  const isProminent = ({ strip }: Attempt): boolean =>
    heightOf(strip) > 1.2 * usualHeight && strip.letters > 1;
  for (const needsCheck of [isProminent, mayBeValue, mayBeName, isIllegibleLabel])
    for (const attempt of attempts.filter(needsCheck)) await check(attempt, language, reader);

  for (const attempt of attempts) if (reader.spent() < 1) await readFirst(attempt, reader);

  return ranked(attempts, ({ strip }) => -strip.top)
    .map(({ strip: { left, top, right, bottom }, reads }) => ({
      left,
      top,
      right,
      bottom,
      words: vote(reads),
    }))
    .filter(({ words }) => words.length > 0);
}
