import { folded } from '../../words';
import { COMMON_CURRENCY } from './currencySigns';

export const ROLE_NAMES = {
  retailer: 'Retailer',
  cardNumber: 'Card number',
  pin: 'PIN',
  balance: 'Balance',
  currency: 'Currency',
  expiresOn: 'Expiry',
  status: 'Status',
  notes: 'Notes',
  barcodeValue: 'Barcode',
  barcodeFormat: 'Barcode format',
} as const;

/** What a column holds. */
export type Role = keyof typeof ROLE_NAMES;

/** A row's text in the column that has a role, or an empty text without such a column. */
export type TextOf = (role: Role) => string;

/** Of several columns that claim a role, the lowest rank gets it. */
export type Claim = { role: Role; rank: number };

export const RANK = { best: 0, plain: 1, partial: 2, vague: 3, last: 4 } as const;

// The patterns are for English, German, French and Spanish names without accents, spaces or small words.
const SMALL_WORDS = /\b(of|the|on|in|my|der|des|am|de|du|d|la|le|l|del|el|en|au|a)\b/g;
const CARD =
  '(e?gift(card|certificate|voucher)?|gc|card|certificate|voucher|coupon|(geschenk|gutschein)?karten?|(geschenk)?gutschein|carte(cadeau)?|bon(achat|cadeau)?|chequecadeau|tarjeta(regalo)?|vale|cupon)';
const NUMBER = '(number|num|no|nr|nbr|n|nummer|numero|nro)';
const CODE = '(code|codigo)';
const NAME = '(name|nom|nombre)';
const SHOP =
  '(retailer|store|shop|merchant|brand|vendor|company|business|issuer|provider|seller|restaurant|geschae?ft|laden|hae?ndler|anbieter|firma|marke|aussteller|unternehmen|magasin|enseigne|boutique|commercant|commerce|marchand|marque|emetteur|fournisseur|tienda|comercio|comerciante|establecimiento|marca|empresa|negocio|minorista|emisor|proveedor)s?';
const LEFT =
  '(still|noch)?(remaining|remainder|left(over|tospend)?|current|available|unused|unspent|rest(edepenser)?|verbleibend|aktuell|ue?brig|verfue?gbar|nochoffen|restante?|actuel|actual|disponible|quedan?)(e[sr]?|o)?';
const LATEST = '(new|now|end|ending|closing|final|neue?s?|nouveau|nuevo)';
const BALANCE = '(balance|bal|guthaben|saldo|solde|kontostand)';
const AMOUNT =
  '(amount|amt|value|worth|denomination|credit|betrag|wert|montant|valeur|importe|valor|monto|cantidad|credito)';
const FIRST =
  '(initiale?|original|starting|start|beginning|opening|face|purchase|anfangs|nenn|inicial|origine)';
const DATE = '(date|datum|fecha)';
const EXPIRY =
  '(exp|expiry|expires?|expiration|expiring|(valid|good)(until|till?|thru|through|to)|validity|(use|spend|redeem)(by|before)|bestbefore|deadline|ablauf|verfalls?|verfae?llt|lae?uftab|(gue?ltig|einlosbar|einzulosen)bis|gue?ltigkeits?|(valable|valide)jusqu|(fin|limite)?validite|echeance|utiliseravant|limite(utilisation)?|caducidad|caduca|vencimiento|vence|expiracion|expira|valid[ao]hasta|validez|vigencia)';
const BARCODE = '(barcode|strichcode|codebarres?|codigobarras)';
const KIND = '(format|formato|type|typ|tipo|art)';
const NOTES =
  '(note|comment|memo|remark|notiz(en)?|(be|an)merkung(en)?|kommentare?|hinweise?|remarque|commentaire|observation|nota|comentario|observacion(es)?)s?';
const USED =
  '(used|spent|redeemed|eingeloe?st|verbraucht|ausgegeben|benutzt|utilisee?|depensee?|usad[ao]|gastad[ao]|canjead[ao])';

const whole = (pattern: string): RegExp => new RegExp(`^${CARD}?(${pattern})${CARD}?$`);

const WHOLE_NAMES: [Role, number, RegExp][] = [
  ['retailer', RANK.plain, whole(`${NAME}?${SHOP}${NAME}?`)],
  [
    'retailer',
    RANK.vague,
    whole(`${CARD}s?|${CARD}${NAME}|${NAME}${CARD}|where(touse)?|place|wo|einlosbarbei|ou|donde|lugar`),
  ],
  ['retailer', RANK.last, whole(`${NAME}|title|titel|titre|titulo|bezeichnung|libelle`)],
  ['cardNumber', RANK.best, whole(`${CARD}${NUMBER}|${NUMBER}${CARD}`)],
  [
    'cardNumber',
    RANK.plain,
    whole(
      `${NUMBER}|${CARD}${CODE}|${CODE}(${CARD}|cadeau|regalo|canje)|(claim|redemption|redeem|einlose)${CODE}`,
    ),
  ],
  ['cardNumber', RANK.partial, whole(CODE)],
  ['cardNumber', RANK.vague, whole(`${CARD}(id)?|(account|serial|serien)${NUMBER}?|${NUMBER}serie`)],
  [
    'pin',
    RANK.plain,
    whole(
      `${CODE}?(pin|nip)(${CODE}|${NUMBER})?|(security|access|secret|scratch|sicherheits|rubbel)(${CODE}|${NUMBER})|${CODE}(secret|secreto|confidentiel|securite|seguridad)|cvv|cvc|geheimzahl|cryptogramme|clave`,
    ),
  ],
  // Beside a card number, a code is what goes with it.
  ['pin', RANK.last, whole(`${CODE}|password|passwort`)],
  ['balance', RANK.best, whole(`${LEFT}(${BALANCE}|${AMOUNT})?|(${BALANCE}|${AMOUNT})${LEFT}`)],
  ['balance', RANK.best, whole(`${LATEST}${BALANCE}|${BALANCE}${LATEST}`)],
  ['balance', RANK.plain, whole(BALANCE)],
  ['balance', RANK.vague, whole(AMOUNT)],
  [
    'balance',
    RANK.last,
    whole(`${FIRST}(${BALANCE}|${AMOUNT})|(${BALANCE}|${AMOUNT})${FIRST}|total|summe|somme`),
  ],
  ['currency', RANK.plain, whole(`(currency|curr|cur|ccy|wae?hrung|devise|monnaie|moneda|divisa)${CODE}?`)],
  ['expiresOn', RANK.plain, whole(`${DATE}?${EXPIRY}(${DATE}|at|on)?`)],
  ['expiresOn', RANK.vague, whole(`until|bis|hasta|jusqu|frist|${DATE}?(end|ends|ende|due|fin)${DATE}?`)],
  ['status', RANK.plain, whole('status|zustand|statut|etat|estado')],
  [
    'status',
    RANK.vague,
    whole(`${USED}|state|archived?|archiviert|archivee|archivad[ao]|active|aktiv|actif|activ[ao]`),
  ],
  ['notes', RANK.plain, whole(NOTES)],
  ['notes', RANK.vague, whole('description|details?|info|beschreibung|descripcion|detalles')],
  ['barcodeValue', RANK.plain, whole(`${BARCODE}(value|data|wert|${NUMBER})?|ean(13)?|upc|qr(code)?`)],
  ['barcodeFormat', RANK.plain, whole(`${BARCODE}${KIND}|${KIND}${BARCODE}|symbology`)],
];

// For longer names, such as "Balance as of May". The first that fits counts.
const PARTS: [Role, number, RegExp][] = [
  ['expiresOn', RANK.partial, /expir|^exp(mo|y)|validuntil|ablauf|gultigbis|validite|caduc|vencim/],
  ['balance', RANK.last, new RegExp(`${FIRST}.*(balance|guthaben)|(saldo|solde).*${FIRST}`)],
  ['balance', RANK.partial, /balance|remaining|guthaben|saldo|solde/],
  [
    'cardNumber',
    RANK.partial,
    /card(number|code)|kartennummer|gutschein(nummer|code)|numero(carte|tarjeta)|^(number|nummer|numero)cod|^cod(e|igo)num/,
  ],
  ['pin', RANK.partial, /^pin/],
  ['balance', RANK.last, /^(amount|value|betrag|wert|montant|valeur|importe|valor)/],
  ['notes', RANK.partial, new RegExp(`^${NOTES}|${NOTES}$`)],
  ['retailer', RANK.partial, new RegExp(`^${SHOP}(or|oder|ou|o)?(${SHOP}|website|site)$`)],
];

const OTHER_MATTERS = /days|tage|jours|dias|phone|telefon|url|link|check|updated|last4|expired$/;
const OTHER_FIGURES =
  /cost|price|paid|fee|discount|qty|quantity|year|month|order|id$|preis|bezahlt|anzahl|jahr|prix|paye|quantite|annee|precio|pagado|^ano$/;
const SMALL_UNITS = /(\bcent|cent(s|imes|imos|avos)|minor(units)?|pence|points|punkte|puntos)(?![a-z])/;
const SPENDING = new RegExp(`(^|${AMOUNT})${USED}`);
const TOTAL =
  /^((grand|sub|sous)?total(es|s)?|totaux|sum|(gesamt|zwischen)?summe|(ins)?gesamt|somme|suma)(general|total|value|balance|remaining|amount|cards|betrag|wert|guthaben)?$/;

const LONGEST_NAME = 60;

function bareName(header: string): string {
  return folded(header.slice(0, LONGEST_NAME).replace(COMMON_CURRENCY, ''))
    .replace(/[([].*[)\]]/, ' ')
    .replace(/[#№]|\bn\.? ?[°º]/g, ' number ')
    .replace(/_/g, ' ')
    .replace(SMALL_WORDS, '')
    .replace(/[^a-z\d]/g, '');
}

function claimsAmong(names: [Role, number, RegExp][], name: string): Claim[] {
  return names.filter(([, , pattern]) => pattern.test(name)).map(([role, rank]) => ({ role, rank }));
}

export function namesSmallUnits(header: string): boolean {
  return SMALL_UNITS.test(folded(header));
}

/** The roles that a column of this name could have. */
export function claimsOf(header: string): Claim[] {
  if (namesSmallUnits(header)) return [];
  // Brackets mostly hold a remark, but in "Balance (original)" they hold part of the name.
  const inFull = header.includes('(') ? claimsAmong(WHOLE_NAMES, bareName(header.replace('(', ' '))) : [];
  if (inFull.length > 0) return inFull;
  const name = bareName(header);
  const claims = claimsAmong(WHOLE_NAMES, name);
  if (claims.length > 0 || OTHER_MATTERS.test(name) || SPENDING.test(name)) return claims;
  return claimsAmong(PARTS, name).slice(0, 1);
}

/** How many cells are column names, or 0 when that is too few for a header. */
export function headerScore(cells: string[]): number {
  const names = cells.filter((cell) => claimsOf(cell).length > 0).length;
  const numbers = cells.filter((cell) => /\d{3}|^\W*\d/.test(cell)).length;
  return names >= 2 + numbers ? names : 0;
}

export function namesCardColumns(cells: string[]): boolean {
  const roles = cells.map((cell) => claimsOf(cell)[0]?.role);
  return roles.includes('retailer') && roles.includes('cardNumber');
}

export function namesSpending(header: string): boolean {
  return SPENDING.test(bareName(header));
}

/** A name such as "Price paid" or "Days left", whose figures are not what the card holds. */
export function namesOtherFigures(header: string): boolean {
  const name = bareName(header);
  return OTHER_MATTERS.test(name) || OTHER_FIGURES.test(name);
}

export function isTotalLabel(cell: string): boolean {
  return /tot|s[uo]m|gesamt/i.test(cell) && TOTAL.test(bareName(cell));
}
