import { ranked } from './numbers.ts';
import { fold } from './text.ts';

/** Named as Tesseract names its models. */
export type Language = 'eng' | 'deu' | 'fra' | 'spa';

const TELLING_WORDS: [Language, RegExp][] = [
  ['eng', /gift|\bcard|voucher|number|\byou/g],
  ['deu', /gutschein|geschenk|guthaben|\bbis\b|datum|karte|nummer/g],
  ['fra', /cadeau|jusqu|valable|montant|\bcarte|achat|commande|validite/g],
  ['spa', /tarjeta|regalo|hasta|caduc|codigo|fecha|canje|importe\b/g],
];

/** English, unless the text says more in another language. */
export function languageOf(text: string): Language {
  const folded = fold(text);
  return ranked(TELLING_WORDS, ([, words]) => folded.match(words)?.length ?? 0)[0]![0];
}
