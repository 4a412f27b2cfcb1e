import type { Card } from './card';
import { plainName } from './names';
import { bareNumber, lastDigits, numberOf } from './numbers';

/** Cards in whose retailer, notes or last digits every word of the query occurs, whatever its case and accents. */
export function searchCards(cards: readonly Card[], query: string): readonly Card[] {
  const words = plainName(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return cards;
  const ending = bareNumber(query);
  return cards.filter((card) => {
    const text = plainName(`${card.retailer} ${card.notes ?? ''} ${lastDigits(numberOf(card))}`);
    return (
      words.every((word) => text.includes(word)) ||
      (ending !== '' && bareNumber(numberOf(card)).endsWith(ending))
    );
  });
}
