/** Lower case without accents, and of the same length, so that places in it are places in the original. */
export function fold(text: string): string {
  return text.replace(/[^]/g, (character) => character.normalize('NFD').toLowerCase().charAt(0));
}

/** Only the letters and digits, folded. */
export function squeeze(text: string): string {
  return fold(text).replace(/[^a-z\d]/g, '');
}

/** How many characters must be added, dropped or changed to turn one text into the other. */
export function editDistance(a: string, b: string): number {
  let costs = Array.from({ length: b.length + 1 }, (_, i) => i);
  for (let i = 0; i < a.length; i++) {
    const next = [i + 1];
    for (let j = 0; j < b.length; j++)
      next.push(Math.min(next[j]! + 1, costs[j + 1]! + 1, costs[j]! + Number(a[i] !== b[j])));
    costs = next;
  }
  return costs[b.length]!;
}

const DIGIT_LIKE: Record<string, string> = {
  O: '0',
  o: '0',
  '@': '0',
  I: '1',
  l: '1',
  '|': '1',
  S: '5',
  B: '8',
};

/** For text that is known to be a number. */
export function asDigits(text: string): string {
  return text.replace(/[Oo@Il|SB]/g, (letter) => DIGIT_LIKE[letter]!);
}
