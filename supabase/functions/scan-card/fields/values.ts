// Finds the dates, amounts and codes on a card, and gives each the label that belongs to it.
import { centreOf, heightOf, middleOf, sharedWidth } from '../box.ts';
import { ranked } from '../numbers.ts';
import { amountsIn, type PrintedAmount } from './amounts.ts';
import { codesIn, type PrintedCode } from './codes.ts';
import { datesIn, type PrintedDate } from './dates.ts';
import type { Label } from './labels.ts';
import { isProse, withoutOverlaps, type Row } from './rows.ts';
import { CARD_TITLE, type LabelKind } from './vocabulary.ts';

export type Value = (PrintedDate | PrintedAmount | PrintedCode) & { label?: Label };

export type ValueOf<Type> = Extract<Value, { type: Type }>;

export const LONGEST_PIN = 10;
export const SHORTEST_NUMBER = 6;

/** In line heights, between a label and a value above or below it. */
const MAX_STACK_GAP = 2.5;
/** A centred heading can miss a short value in its column by this much. */
const MAX_STACK_SHIFT = 3;

/** What follows the first date of "valid 01/15/2027 to 01/15/2029". */
const RANGE_GOES_ON = /^ ?(-|to|au|al) ?(\d|[a-z]+ \d\d?, )/;

const ACCEPTS: Record<LabelKind, (value: Value) => boolean> = {
  number: (value) => value.type === 'code' && value.code.length >= SHORTEST_NUMBER,
  pin: (value) => value.type === 'code' && value.code.length <= LONGEST_PIN,
  code: ({ type }) => type === 'code',
  otherCode: ({ type }) => type === 'code',
  expiry: ({ type, row, end }) => type === 'date' && !RANGE_GOES_ON.test(row.folded.slice(end)),
  otherDate: ({ type }) => type === 'date',
  amount: ({ type }) => type === 'amount',
  otherMoney: ({ type }) => type === 'amount',
};

const wordsIn = (text: string): number => text.match(/[\p{L}\d]{2,}/gu)?.length ?? 0;

/** How far a reader's eye must travel from the label to the value, or Infinity where it would not. */
function distance(label: Label, value: Value): number {
  if (label.row === value.row) {
    const follows = value.start >= label.end;
    const between = wordsIn(
      follows ? label.row.text.slice(label.end, value.start) : label.row.text.slice(value.end, label.start),
    );
    // The start of a range may stand between an expiry and its label.
    if (follows) return between <= (label.kind === 'expiry' ? 5 : 3) ? 0.2 * between : Infinity;
    // "A $2.00 replacement fee".
    return value.type === 'amount' && between <= 1 ? 0.3 : Infinity;
  }

  const height = (heightOf(label) + Math.min(heightOf(value), 2 * heightOf(label))) / 2;
  const between = wordsIn(label.row.text.slice(label.end)) + wordsIn(value.row.text.slice(0, value.start));
  const across = (value.left - label.right) / height;
  const drop = Math.abs(middleOf(value) - middleOf(label)) / height;
  // In a table, perspective shifts the far column a little.
  if (across > -0.5 && between <= 2 && drop < 0.7 + 0.04 * across) return 0.2 + 0.01 * across + 0.5 * drop;

  const isBelow = middleOf(value) > middleOf(label);
  const gap = Math.max(0, isBelow ? value.top - label.bottom : label.top - value.bottom) / height;
  if (gap > MAX_STACK_GAP || sharedWidth(label.row, value.row) < -MAX_STACK_SHIFT * height) return Infinity;
  const wraps = isBelow && between <= 1 && gap < 1.2;
  if (isProse(label.row) || isProse(value.row)) return wraps ? 1 + gap : Infinity;
  const offset =
    Math.min(
      Math.abs(label.left - value.left),
      Math.abs(label.right - value.right),
      Math.abs(centreOf(label) - centreOf(value)),
    ) / height;
  if (sharedWidth(label, value) <= 0 && between > 2) return Infinity;
  return (isBelow ? 0.5 : 0.8) + gap + Math.min(1, 0.1 * offset) + Number(sharedWidth(label, value) <= 0);
}

/** A bare "code", "number" or "date" yields to a label that says which. */
const vagueness = ({ kind }: Label): number => (kind === 'code' ? 0.7 : kind === 'otherDate' ? 0.1 : 0);

export function valuesIn(rows: Row[], labels: Label[]): Value[] {
  const values = rows.flatMap((row): Value[] => {
    const shaped = withoutOverlaps([...datesIn(row), ...amountsIn(row)]);
    return [...shaped, ...codesIn(row, [...shaped, ...labels])];
  });

  // The closest pairs are made first, and each label is used once.
  const pairs = labels
    .flatMap((label) =>
      values
        .filter(ACCEPTS[label.kind])
        .map((value) => ({ label, value, cost: distance(label, value) + vagueness(label) })),
    )
    .filter(({ cost }) => cost < Infinity);
  for (const { label, value } of ranked(pairs, ({ cost }) => -cost)) {
    if (!values.some((other) => other.label === label)) value.label ??= label;
  }
  return values;
}

/** Whether `value` follows a word that is neither a known label nor the card's title, and so may be a decoy. */
export function hasUnknownLabel({ label, row, start }: Value): boolean {
  return !label && /[a-z]{3}/.test(row.folded.slice(0, start).replace(CARD_TITLE, ''));
}

export function valuesOf<Type extends Value['type']>(type: Type, values: Value[]): ValueOf<Type>[] {
  return values.filter((value): value is ValueOf<Type> => value.type === type);
}
