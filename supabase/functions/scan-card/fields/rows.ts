// The lines as text to search, in which every match still knows its place and how well it was read.
import { around, heightOf, middleOf, sharedHeight, sharedWidth, type Box } from '../box.ts';
import { quantile, ranked, ratio } from '../numbers.ts';
import type { Line, Word } from '../reading.ts';
import { fold } from '../text.ts';

type Range = { start: number; end: number };

/** `runsOn` is the next line of its paragraph, if it is part of one. */
export type Row = Box & { text: string; folded: string; runsOn: string; words: (Word & Range)[] };

export type Span = Box & Range & { row: Row; text: string; confidence: number };

/** In line heights. Pieces closer than this are one row, and words further apart than WIDE_GAP get two spaces. */
const SAME_ROW_GAP = 2.2;
const WIDE_GAP = 1.9;

function continues(first: Line, next: Line): boolean {
  const height = Math.min(heightOf(first), heightOf(next));
  const gap = next.left - first.right;
  return (
    gap > -height &&
    gap < SAME_ROW_GAP * height &&
    sharedHeight(first, next) > 0.5 * height &&
    ratio(heightOf(first), heightOf(next)) < 1.5
  );
}

function rowOf(line: Line): Row {
  let text = '';
  const words = line.words.map((word, i) => {
    const before = line.words[i - 1];
    if (before) text += word.left - before.right > WIDE_GAP * heightOf(line) ? '  ' : ' ';
    const start = text.length;
    text += word.text;
    return { ...word, start, end: text.length };
  });

  return { ...line, text, folded: fold(text), runsOn: '', words };
}

/** From the top down. */
export function rowsOf(lines: Line[]): Row[] {
  const joined: Line[] = [];
  for (const line of ranked(lines, ({ left }) => -left)) {
    const first = joined.find((other) => continues(other, line));
    if (first) Object.assign(first, around([first, line]), { words: [...first.words, ...line.words] });
    else joined.push({ ...line });
  }
  const rows = ranked(joined, ({ top }) => -top).map(rowOf);
  for (const row of rows.filter(isProse)) {
    const isNext = (next: Row): boolean =>
      next.top > middleOf(row) && next.top - row.bottom < heightOf(row) && sharedWidth(row, next) > 0;
    row.runsOn = rows.find(isNext)?.text ?? '';
  }
  return rows;
}

export function usualHeightOf(rows: Row[]): number {
  return quantile(rows.map(heightOf), 0.45);
}

export function spanOf(row: Row, start: number, end: number): Span {
  const words = row.words.filter((word) => word.start < end && word.end > start);
  return {
    row,
    start,
    end,
    text: row.text.slice(start, end),
    confidence: Math.min(...words.map(({ confidence }) => confidence)),
    left: words[0]?.left ?? row.left,
    right: words.at(-1)?.right ?? row.right,
    top: row.top,
    bottom: row.bottom,
  };
}

export function overlaps(a: Span, b: Span): boolean {
  return a.row === b.row && a.start < b.end && b.start < a.end;
}

/** The row's text with spaces in place of those spans that lie in it. */
export function textWithout(row: Row, spans: Span[]): string {
  return spans
    .filter((span) => span.row === row)
    .reduce((text, { start, end }) => text.slice(0, start).padEnd(end) + text.slice(end), row.text);
}

/** Where spans overlap, the earlier in the list stays. */
export function withoutOverlaps<T extends Span>(spans: T[]): T[] {
  const kept: T[] = [];
  for (const span of spans) if (!kept.some((other) => overlaps(span, other))) kept.push(span);
  return kept;
}

/**
 * Every match of a global pattern that begins in the row and that `read` can make sense of. `text` is the row's
 * own, folded or with parts blanked out.
 */
export function spansIn<T>(
  row: Row,
  text: string,
  pattern: RegExp,
  read: (groups: string[]) => T | undefined,
): (Span & T)[] {
  return [...text.matchAll(pattern)].flatMap((match) => {
    const meaning = read(Array.from(match, (group) => group ?? ''));
    return meaning && match.index < row.text.length
      ? [{ ...spanOf(row, match.index, match.index + match[0].length), ...meaning }]
      : [];
  });
}

/** Whether the row is running text and not a field or a heading. */
export function isProse({ text }: Row): boolean {
  const lowercaseWordCount = text.match(/(?<!\S)\p{Ll}{2,}/gu)?.length ?? 0;
  const wordCount = text.match(/\p{L}{2,}/gu)?.length ?? 0;
  // German capitalises nouns, so its sentences have fewer lowercase words.
  return lowercaseWordCount >= (wordCount >= 8 ? 3 : 4);
}
