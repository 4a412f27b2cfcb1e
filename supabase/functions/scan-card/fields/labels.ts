import { ranked } from '../numbers.ts';
import { spanOf, withoutOverlaps, type Row, type Span } from './rows.ts';
import { editDistance, squeeze } from '../text.ts';
import { LABELS, SPELLINGS, type LabelKind } from './vocabulary.ts';

export type Label = Span & { kind: LabelKind };

const MOST_WORDS = 5;

const KNOWN = Object.entries(LABELS).flatMap(([kind, phrases]) =>
  phrases.map((phrase) => ({ kind: kind as LabelKind, letters: squeeze(phrase) })),
);

/** Labels are small and often misread, but a short one must be exact or ordinary words would match it. */
function slipsAllowed(label: string, read: string): number {
  // Two letters more or less is another word: "voucher" is not "voucher no".
  if (label.length < 6 || Math.abs(label.length - read.length) > 1) return 0;
  if (label[0] !== read[0]) return Number(label.at(-1) === read.at(-1));
  return label.length >= 9 ? 2 : 1;
}

/** Longer labels win, so that "order number" is not taken for "number". Spaces are ignored, as they get lost. */
export function labelsIn(row: Row): Label[] {
  const tokens = [
    ...row.folded.matchAll(/\bn\.?[°º*®]|\bn\.[29](?= )|(?<![a-z\d])[a-z]+(?![a-z]|\d+[a-z])|#/g),
  ];
  const found = tokens.flatMap((first, i) => {
    let letters = '';
    return tokens.slice(i, i + MOST_WORDS).flatMap(({ 0: token, index }) => {
      letters +=
        SPELLINGS.find(([, variants]) => variants.test(token))?.[0] ?? token.replace(/number$/, 'no');
      return KNOWN.flatMap((known) => {
        const allowed = slipsAllowed(known.letters, letters);
        if (allowed === 0 && known.letters !== letters) return [];
        const slips = editDistance(letters, known.letters);
        if (slips > allowed) return [];
        return {
          ...spanOf(row, first.index, index + token.length),
          kind: known.kind,
          fit: known.letters.length - 2 * slips,
        };
      });
    });
  });
  return withoutOverlaps(ranked(found, ({ fit }) => fit));
}
