// A retailer has no label. Its name is the most prominent text that is nothing else, best if the card repeats it.
import { DOUBTFUL_BELOW } from '../../_shared/scanContract.ts';
import { heightOf, sharedWidth } from '../box.ts';
import { ranked, ratio } from '../numbers.ts';
import { found, type Found } from './found.ts';
import type { Label } from './labels.ts';
import { isProse, overlaps, spansIn, textWithout, usualHeightOf, type Row, type Span } from './rows.ts';
import { editDistance, fold, squeeze } from '../text.ts';
import type { Value } from './values.ts';
import { BEFORE_A_NAME, CARD_TITLE, NOT_IN_A_NAME, SMALL_WORDS } from './vocabulary.ts';

/** `size` is its height against the card's usual line. */
type Name = { text: string; confidence: number; size: number; rows: Row[] };

const MOST_WORDS = 5;
const LONGEST_NAME = 40;
/** Beyond this, larger print says no more. */
const FULL_SIZE = 2;
const REPEAT_BONUS = 1;
/** A masthead precedes the greeting or product title, which is often set larger. */
const TOPMOST_BONUS = 0.5;
/** Below the first score a name is not offered, and below the second it is doubtful. */
const SCORES = { least: 1.1, sure: 1.9, close: 0.3 };

/** Addresses, labelled lines and greetings. */
const NOT_A_HEADING = /\w@|\bwww\b|:|\w\.[a-z]{2}|[!?,]$|^\d+,? .*\b(street|road|avenue|rue)\b/;
const WORDS = /[\p{L}\d](?:[\p{L}\d&'.+-]| (?=[\p{L}\d&+]))*/gu;
const CAPITALISED = String.raw`\p{Lu}[\p{L}'&-]+`;
const PROPER_NAME = new RegExp(
  String.raw`${CAPITALISED}(?: (?:& |\d+ |de la |del |des |de |du |d')?${CAPITALISED})*`,
  'gu',
);
/** The name in a web or mail address. */
const DOMAIN = /[\w-]{4,}(?=\.[a-z]{2,}(?!\S*@))/g;

/** With "gift card" blanked out by tabs, and the "your" and "from" that go with it. */
function withoutTitle(text: string): string {
  const blanked = fold(text)
    .replace(CARD_TITLE, (title) => '\t'.repeat(title.length))
    .replace(/^(your|ihr|dein|votre|tu) (?=.*\t)|\t (from|von|de) /g, (word) => '\t'.repeat(word.length));
  return text.replace(/[^]/g, (character, at: number) => (blanked[at] === '\t' ? '\t' : character));
}

function isNameLike({ text }: Span): boolean {
  const words = fold(text).split(/[ .]+/);
  // Between two other words, "du" is the French article rather than the German pronoun.
  const isConnector = (word: string, index: number): boolean =>
    index > 0 && index < words.length - 1 && SMALL_WORDS.includes(word);
  return (
    /\p{L}.*\p{L}/u.test(text) &&
    text.length <= LONGEST_NAME &&
    words.length <= MOST_WORDS &&
    !words.some((word, index) => NOT_IN_A_NAME.has(word) && !isConnector(word, index))
  );
}

/** Whether `span` directly precedes a field's label in its row, as "Reward" does in "Reward amount". */
function qualifiesLabel(span: Span, values: Value[]): boolean {
  const isSingleWord = !span.text.includes(' ');
  return isSingleWord && values.some(({ label }) => label?.row === span.row && label.start === span.end + 1);
}

function headings(rows: Row[], values: Value[], labels: Label[]): Span[] {
  const fields = values.flatMap((value) =>
    value.label
      ? [value, value.label]
      : value.type !== 'code' || /\d{3}|\d[A-Z]|[A-Z]\d/.test(value.text)
        ? [value]
        : [],
  );
  // A lone character before or after a name is a logo or an ornament.
  const ornaments = rows
    .flatMap((row) => spansIn(row, row.text, /^\S(?= )|(?<= )\S$/g, () => ({})))
    .filter(({ confidence }) => confidence < DOUBTFUL_BELOW);
  return rows
    .filter((row) => !isProse(row) && !NOT_A_HEADING.test(row.folded))
    .flatMap((row) =>
      spansIn(row, withoutTitle(textWithout(row, [...fields, ...ornaments])), WORDS, () => ({})),
    )
    .filter((span) => isNameLike(span) && !qualifiesLabel(span, values))
    .filter(
      (span) => !labels.some((label) => overlaps(label, span) && label.text.length > 0.6 * span.text.length),
    );
}

/** Names inside running text: after "issued by", before "gift card", or spelt as the card's web address is. */
function mentions(rows: Row[]): Span[] {
  const domains = rows.flatMap(({ folded }) => folded.match(DOMAIN) ?? []).map(squeeze);
  return rows.flatMap((row) => {
    const text = withoutTitle(row.text);
    const isRetailer = (name: Span): boolean =>
      BEFORE_A_NAME.test(text.slice(0, name.start)) ||
      (name.start > 0 && text.startsWith(' \t', name.end)) ||
      domains.includes(squeeze(name.text));
    return spansIn(row, text, PROPER_NAME, () => ({})).filter((name) => isNameLike(name) && isRetailer(name));
  });
}

function namesIn(rows: Row[], values: Value[], labels: Label[]): Name[] {
  const usualHeight = usualHeightOf(rows);
  const nameOf = (...parts: Span[]): Name => ({
    text: withoutTitle(parts.map(({ text }) => text).join(' '))
      .trim()
      .replace(/[-.' ]*(\t.*)?$/, ''),
    confidence: Math.min(...parts.map(({ confidence }) => confidence)),
    size: Math.max(...parts.map(heightOf)) / usualHeight,
    rows: parts.map(({ row }) => row),
  });
  const wrapsTo = (first: Span, next: Span): boolean =>
    next.top > first.top &&
    next.top - first.bottom < heightOf(first) &&
    sharedWidth(first, next) > 0 &&
    ratio(heightOf(first), heightOf(next)) < 1.35 &&
    heightOf(next) > 1.2 * usualHeight;

  const spans = headings(rows, values, labels);
  const starts = spans.filter((span) => !spans.some((first) => wrapsTo(first, span)));

  return [
    ...starts.map((first) => nameOf(first, ...spans.filter((next) => wrapsTo(first, next)))),
    ...mentions(rows).map((mention) => ({ ...nameOf(mention), size: 0.6 })),
  ];
}

/** Logos are often all capitals. A single short word may be initials, and stays. */
function inTitleCase(name: string): string {
  if (/\p{Ll}.*\p{Ll}/u.test(name) || name.length <= 4) return name;
  return name
    .toLowerCase()
    .replace(/(?<![\p{L}'])\p{L}+|(?<=')\p{L}{3,}/gu, (word, at: number) =>
      at > 0 && SMALL_WORDS.includes(word) ? word : word[0]!.toUpperCase() + word.slice(1),
    );
}

function findTopmostHeading(names: Name[]): Name | undefined {
  const legibleHeadings = names.filter(
    ({ size, confidence, text }) => size > 1 && confidence >= DOUBTFUL_BELOW && /^\p{Lu}/u.test(text),
  );
  return ranked(legibleHeadings, ({ rows }) => -Math.min(...rows.map(({ top }) => top)))[0];
}

export function findRetailer(
  rows: Row[],
  values: Value[],
  labels: Label[],
  barcodeText = '',
): Found<string> | undefined {
  const isRepeated = (name: Name): boolean => {
    const elsewhere = rows.map((row) => (name.rows.includes(row) ? row.folded.match(DOMAIN) : row.text));
    return (
      name.text.length >= 4 &&
      /\p{Lu}/u.test(name.text) &&
      squeeze(elsewhere.join('') + barcodeText).includes(squeeze(name.text))
    );
  };
  const candidates = namesIn(rows, values, labels);
  const topmostHeading = findTopmostHeading(candidates);
  const names = candidates.map((name) => {
    const legible = Math.min(1, name.confidence / DOUBTFUL_BELOW);
    // A short, badly read word is usually a piece of a drawing.
    const believable = Math.max(legible ** 2, Math.min(1, squeeze(name.text).length / 9, 0.5 + 2 * legible));
    const shape = /^\p{Ll}/u.test(name.text) || name.text.length < 3 ? 0.6 : 1;
    return {
      ...name,
      score:
        believable * shape * (Math.min(name.size, FULL_SIZE) + 0.6 * legible) +
        REPEAT_BONUS * Number(isRepeated(name)) +
        TOPMOST_BONUS * Number(name === topmostHeading),
    };
  });
  const [best, ...others] = ranked(names, ({ score }) => score);
  if (!best || best.score < SCORES.least) return undefined;

  const isSame = ({ text }: Name): boolean =>
    editDistance(squeeze(text), squeeze(best.text)) <= best.text.length / 3;
  // A logo in a fancy face is often spelt out in plain type elsewhere.
  const [spelling = best] = ranked(
    [best, ...others.filter(isSame)],
    (name) => Math.min(name.confidence, DOUBTFUL_BELOW) + Number(isRepeated(name)),
  );
  // Of two prominent headings, the larger may be a title that CARD_TITLE does not match.
  const isCompetingScore = (score: number): boolean =>
    best.score - score < SCORES.close || (score >= SCORES.sure && !isRepeated(best));
  const isContested = others.some((other) => !isSame(other) && isCompetingScore(other.score));
  return found(inTitleCase(spelling.text), spelling.confidence, isContested || best.score < SCORES.sure);
}
