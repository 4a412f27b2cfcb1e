// Turns several reads of one line into one, and Tesseract's confidences into ones that can be trusted.
import { DOUBTFUL_BELOW } from '../../_shared/scanContract.ts';
import { ranked, sum } from '../numbers.ts';
import type { Word } from '../reading.ts';
import { fold } from '../text.ts';

/** The confidence of Tesseract's at which doubt ends. It gives most of its misreads more than 0.6. */
const TRUSTED_FROM = { readOnce: 0.88, unanimous: 0.7, majority: 0.92, disputed: 1 };

const textOf = (words: Word[]): string => words.map(({ text }) => text).join('');

/** Whether a further read would add nothing. */
export function agree(reads: Word[][]): boolean {
  return reads.length > 1 && new Set(reads.map(textOf)).size === 1;
}

function rescaled(confidence: number, trustedFrom: number): number {
  return confidence < trustedFrom
    ? (DOUBTFUL_BELOW * confidence) / trustedFrom
    : DOUBTFUL_BELOW + ((1 - DOUBTFUL_BELOW) * (confidence - trustedFrom)) / (1.001 - trustedFrom);
}

/** The confidence of each read that has the same characters in this word's place, however it spaced them. */
function supportFor(word: Word, reads: Word[][]): number[] {
  return reads.flatMap((read) => {
    const there = read.filter(({ left, right }) => left < word.right && right > word.left);
    const same = there.find(({ text }) => text === word.text);
    if (same) return same.confidence;
    const joined = textOf(there);
    const isRespaced = joined.includes(word.text) && joined.length !== word.text.length + 1;
    return isRespaced ? Math.min(...there.map(({ confidence }) => confidence)) : [];
  });
}

/**
 * Each model knows only its own language's accents. The last read, in the card's language, says which accent a word
 * has, and one sure read is enough to add one: on a German card, only the French model can spell "Café".
 */
function withAccents({ text }: Word, reads: Word[][]): string {
  const bare = (word: string): string => word.normalize('NFD').replace(/\p{M}/gu, '');
  const accented = reads
    .flat()
    .findLast((other) => bare(other.text) === bare(text) && other.text !== bare(text));
  const isBelieved = accented && (text !== bare(text) || accented.confidence >= TRUSTED_FROM.majority);
  return isBelieved && text.length > 2 ? accented.text : text;
}

export function vote(reads: Word[][]): Word[] {
  const scoreOf = (read: Word[]): number =>
    sum(
      read.map(
        (word) => word.text.length * sum(supportFor(word, reads).map((confidence) => 0.3 + confidence)),
      ),
    ) / Math.max(1, textOf(read).length);
  const [best = []] = ranked(reads, scoreOf);
  // A model that lacks an accent has no say on it.
  const plain = (word: Word): Word => ({ ...word, text: fold(word.text) });
  const plainReads = reads.map((read) => read.map(plain));
  return best.map((word) => {
    const support = supportFor(plain(word), plainReads);
    const standing =
      reads.length === 1
        ? 'readOnce'
        : support.length === reads.length
          ? 'unanimous'
          : support.length > reads.length / 2
            ? 'majority'
            : 'disputed';
    return {
      ...word,
      text: withAccents(word, reads),
      confidence: rescaled(Math.max(word.confidence, ...support), TRUSTED_FROM[standing]),
    };
  });
}
