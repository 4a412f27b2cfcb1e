import type { CardDetails } from './card';
import { plainName } from './names';

type Numbered = Pick<CardDetails, 'cardNumber' | 'barcodeValue'>;

/** What identifies the card at a till: its number, or failing that its barcode value. */
export function numberOf(card: Numbered): string {
  return card.cardNumber ?? card.barcodeValue ?? '';
}

/** Without the spacing and letter case in which two writings of one number can differ. */
export function bareNumber(number: string): string {
  return number.replace(/[\s-]/g, '').toUpperCase();
}

/** The end of a number that may be shown openly: four characters, but never more than half of it. */
export function lastDigits(number: string): string {
  const compact = number.replace(/[\s-]/g, '');
  return compact.slice(compact.length - Math.min(4, Math.floor(compact.length / 2)));
}

/** A long run of digits in fours. Anything else keeps the spacing that it was given. */
export function groupedNumber(number: string): string {
  return /^\d{9,}$/.test(number) ? number.replace(/\d{4}(?=\d)/g, '$& ') : number;
}

export function findByNumber<T extends Numbered>(cards: readonly T[], number: string): T | undefined {
  const bare = bareNumber(number);
  return bare ? cards.find((card) => bareNumber(numberOf(card)) === bare) : undefined;
}

/** Cards that share their retailer with another, and so need their last digits to be told apart. */
export function lookalikesAmong<T extends Pick<CardDetails, 'retailer'>>(cards: readonly T[]): Set<T> {
  const firstByName = new Map<string, T>();
  const lookalikes = new Set<T>();
  for (const card of cards) {
    const name = plainName(card.retailer);
    const first = firstByName.get(name);
    if (first) lookalikes.add(first).add(card);
    else firstByName.set(name, card);
  }
  return lookalikes;
}
