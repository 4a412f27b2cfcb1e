import type { BarcodeFormat } from '../../cards/barcode';
import type { CardStatus } from '../../cards/card';
import { UserError } from '../../userError';
import { folded } from '../../words';
import { quoted, type Caution } from '../reading';

/** For comparing words: lower case, without accents, spaces or punctuation. */
export function compact(text: string): string {
  return folded(text).replace(/[\s!-/:-@[-`{-~’–—]/g, '');
}

const NOTHING =
  /^([-–—?/]*|n\/[acd]|n\.? ?a\.?|k\. ?a\.|null|none|(no|kein|ohne|sans|sin) (pin|date|datum|fecha)|unknown|tb[cd]|keine?r?|ohne|unbekannt|aucune?|sans|néant|inconnue?|ningun[oa]|desconocid[oa])$/i;

/** Empty, or what people write to say so. */
export function isBlank(cell: string): boolean {
  return NOTHING.test(cell);
}

const EXPONENT = /^\d([.,]\d+E\+?|E\+)\d{1,3}$/i;
const FORMULA_ERROR = /^(#{3,}|#N\/[ADV]|#NV|#[¡¿]?[A-Z/0]{3,8}[!?]|Err:\d+)$/;

export function undamaged(cell: string, what: string): string {
  if (FORMULA_ERROR.test(cell)) throw new UserError(`The ${what} is the spreadsheet error ${quoted(cell)}.`);
  return cell;
}

/** A number, PIN or barcode is text. Once a spreadsheet has rounded it, its digits are gone. */
export function identifierOf(cell: string, what: string): string {
  if (EXPONENT.test(cell)) {
    throw new UserError(
      `The ${what} ${quoted(cell)} was damaged by a spreadsheet. Format its column as text and type it in again.`,
    );
  }
  return cell;
}

const FORMATS: [BarcodeFormat, RegExp][] = [
  ['CODE128', /^(code)?128[abc]?$/],
  ['QR', /^(code|codigo)?qr(code)?$/],
  ['PDF417', /^pdf417$/],
  ['EAN13', /^(ean(13)?|upca?)$/],
];

export function formatNamed(name: string): BarcodeFormat | undefined {
  const word = compact(name);
  return FORMATS.find(([, names]) => names.test(word))?.[0];
}

export function barcodeFormatOf(cell: string, caution: Caution): BarcodeFormat {
  const format = isBlank(cell) ? 'NONE' : formatNamed(cell);
  if (!format)
    caution(`Spendby cannot draw ${quoted(cell)} barcodes, so this card shows its number instead.`);
  return format ?? 'NONE';
}

type StatedStatus = CardStatus | 'expired';

const STATUSES: [StatedStatus, RegExp][] = [
  ['expired', /^(expire[de]?|abgelaufen|verfallen|perimee?|caducad[ao]|vencid[ao])$/],
  [
    'active',
    /^(active?|valid|open|new|unused|notused|inuse|available|ok|part.*|aktiv|gultig|offen|neu|un(be|ge)nutzt|teil.*|actif|valable|valide|neu(f|ve)|encours|nonutilisee?|activ[ao]|valid[ao]|vigente|disponible|nuev[ao]|sinusar|parcial.*)$/,
  ],
  [
    'empty',
    /^(empty|(fully)?(used|spent|redeemed)|usedup|depleted|leer|eingelost|(auf|ver)(ge)?braucht|benutzt|vide|utilisee?|epuisee?|depensee?|vaci[ao]|(usad|utilizad|gastad|agotad|canjead)[ao])$/,
  ],
  ['archived', /^(archive[de]?|inactive?|closed|archiviert|inaktiv|inactif|archivad[ao]|inactiv[ao])$/],
];
const YES = /^(yes|y|x|true|1|ja|j|wahr|oui|vrai|si|verdadero|[✓✔✅]\ufe0f?)$/;
const NO = /^(no|n|false|0|nein|falsch|non|faux|falso)$/;

/** Under a header such as "Used" or "Archived", a yes or a tick means what the header says. */
export function statusIn(cell: string, header: string, caution: Caution): StatedStatus {
  if (isBlank(cell)) return 'active';
  const named = (word: string): StatedStatus | undefined =>
    STATUSES.find(([, words]) => words.test(word))?.[0];
  const word = compact(cell);
  const ticked = YES.test(word) || NO.test(word) ? named(compact(header)) : undefined;
  if (ticked && NO.test(word)) return ticked === 'active' ? 'archived' : 'active';
  const status = ticked ?? named(word);
  if (!status)
    caution(`The status ${quoted(cell)} is not one that Spendby knows, so this card counts as active.`);
  return status ?? 'active';
}
