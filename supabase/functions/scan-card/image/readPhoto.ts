import { SCAN_LONG_SIDE } from '../../_shared/scanContract.ts';
import { centreOf, heightOf, middleOf } from '../box.ts';
import type { Engines } from '../engines.ts';
import { median, ranked, sum } from '../numbers.ts';
import type { Line, Reading, Word } from '../reading.ts';
import { covers, findBarcodes, levelled } from './barcodes.ts';
import { rotated, shrunkTo, toGrey } from './grey.ts';
import { findMarks } from './marks.ts';
import { stripReader, LOOKS, type StripReader } from './stripReader.ts';
import { findStrips, lengthOf, upsideDown, type Strip } from './strips.ts';
import { agree, vote } from './vote.ts';

/** In heights. Longer lines are sentences, and seldom hold a field. */
const LONGEST_FIELD = 26;
/** The share of the budget that first reads may take before the fields get their second. */
const FIRST_READS = 0.7;
/** A lead of this many well-read letters settles which way is up. */
const CLEAR_LEAD = 7;

/** Digits count for less, since several of them are still digits when upside down. */
function legibility(words: Word[]): number {
  const weightOf = (text: string): number =>
    text.replace(/[^a-z]/gi, '').length + 0.4 * text.replace(/\D/g, '').length;
  return sum(words.map(({ text, confidence }) => weightOf(text) * confidence ** 4));
}

function rightWayUp(strips: Strip[], reader: StripReader): Strip[] {
  const pairs = strips.map((strip) => ({ strip, turned: upsideDown(strip) }));
  const telling = ranked(
    pairs.filter(({ strip }) => strip.letters >= 4),
    ({ strip }) =>
      (Math.min(heightOf(strip), 30) * strip.contrast * Math.min(strip.letters, 12)) /
      Math.max(lengthOf(strip), 12),
  );
  let lead = 0;
  for (const { strip, turned } of telling.slice(0, 6)) {
    lead += legibility(reader.read(strip, 0)) - legibility(reader.read(turned, 0));
    if (Math.abs(lead) > CLEAR_LEAD || reader.spent() > FIRST_READS / 2) break;
  }
  return lead >= 0 ? strips : pairs.map(({ turned }) => turned);
}

function readLines(found: Strip[], reader: StripReader): Line[] {
  const strips = ranked(
    rightWayUp(found, reader),
    (strip) =>
      (Math.min(heightOf(strip), 40) * Math.sqrt(strip.contrast) * Math.min(strip.letters, 3)) /
      Math.max(lengthOf(strip), 12),
  );
  const reads = new Map<Strip, Word[][]>();
  const usualHeight = median(strips.map(heightOf));

  const readFirst = (strip: Strip): void => void reads.set(strip, [reader.read(strip, 0)]);
  const confirm = (strip: Strip): void => {
    const own = reads.get(strip) ?? [];
    const text = own[0]?.map((word) => word.text).join('') ?? '';
    const mayBeField = /\d.?\d|[$£€]/.test(text) || (heightOf(strip) > usualHeight && strip.letters > 1);
    while (mayBeField && own.length < LOOKS.length && !agree(own) && reader.spent() < 1)
      own.push(reader.read(strip, own.length));
  };

  for (const strip of strips)
    if (lengthOf(strip) <= LONGEST_FIELD && reader.spent() < FIRST_READS) readFirst(strip);
  for (const strip of reads.keys()) confirm(strip);
  for (const strip of strips) if (!reads.has(strip) && reader.spent() < 1) readFirst(strip);

  return [...reads]
    .map(([{ left, top, right, bottom }, own]) => ({ left, top, right, bottom, words: vote(own) }))
    .filter(({ words }) => words.length > 0)
    .sort((a, b) => a.top - b.top);
}

export async function readPhoto(photo: ImageData, engines: Engines): Promise<Reading> {
  const image = shrunkTo(toGrey(photo), SCAN_LONG_SIDE);
  const { strips, angle } = findStrips(findMarks(image));
  const placed = await findBarcodes(image, engines);
  const barcodes =
    placed.length > 0 || Math.abs(Math.sin(2 * angle)) < 0.02
      ? placed
      : await findBarcodes(levelled(image, angle), engines);
  const text = strips.filter(
    (strip) =>
      !placed.some((code) => covers(code, rotated({ x: centreOf(strip), y: middleOf(strip) }, angle))),
  );
  return {
    lines: readLines(text, stripReader(image, engines)),
    barcodes: barcodes.map(({ value, format }) => ({ value, format })),
  };
}
