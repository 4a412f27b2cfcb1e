// What cards say in English, German, French and Spanish. Accents, case and punctuation do not matter, and "no"
// stands for every way to write "number".

const phrases = (...lists: string[]): string[] => lists.flatMap((list) => list.split(', '));

export const LABELS = {
  number: phrases(
    'card no, card id, card code, gift code, claim code, redemption code, redeem code, voucher no, voucher code',
    'voucher id, certificate no, certificate code, account no, coupon code, voucher reference, gift card id',
    'karten no, kartennummer, kartencode, gutschein no, gutscheinnummer, gutscheincode, einlösecode',
    'geschenkkartennummer, geschenkcode, gutschein id, karten id, code du bon, código del vale',
    'no de carte, no de la carte, no carte, carte no, no du bon, bon no, no de chèque, cadeau no, code cadeau, code carte',
    'no de tarjeta, no de la tarjeta, no tarjeta, tarjeta no, no de vale, vale no, código de canje, código regalo',
  ),
  /** The number if the card names no other, or else the PIN. */
  code: phrases('no, code, código'),
  pin: phrases(
    'pin, pin code, pin no, access no, access code, security code, security no, secret code, scratch code',
    'verification code, validation code, activation code, passcode, password, challenge key, cvv, cvc, csc, cvn',
    'scratch here, scratch off, rubbeln, freirubbeln, grattez, grattez ici, rasca, rasque',
    'sicherheitscode, geheimzahl, prüfziffer, rubbelcode, prüfcode, prüfnummer, kontrollnummer, zugangscode',
    "code pin, nip, code confidentiel, code secret, code de sécurité, code d'activation, cryptogramme",
    'código pin, código de seguridad, código secreto, código de activación, clave, contraseña, cód seguridad',
  ),
  expiry: phrases(
    'exp, exp date, expire, expires, expiry, expiry date, expiration, expiration date, valid thru, valid through',
    'valid until, valid till, valid to, good thru, good through, use by, use it by, used by, redeem by, redeemed by',
    'valid, thru, through, spend by, spend it by, redeem it by, until, before, end date, ends, void after, last day',
    'no later than, book by, claim by, deadline, spätestens, au plus tard, fecha límite',
    'gültig bis, einzulösen bis, einlösbar bis, bis, ablaufdatum, verfallsdatum, verfällt, gültigkeit, läuft ab',
    "valable jusqu'au, jusqu'au, jusqu'à, date limite, date d'expiration, validité, avant le, échéance",
    'válida hasta, hasta, caducidad, fecha de caducidad, caduca, vence, vencimiento, fecha de vencimiento, validez',
    'antes del, vigencia',
  ),
  amount: phrases(
    'value, balance, amount, worth, credit',
    'wert, guthaben, betrag, gutscheinwert, kartenwert, restguthaben, gutschein über',
    'solde, montant, montant chargé, valeur',
    'saldo, importe, valor, monto',
  ),
  // The rest mark decoys.
  otherCode: phrases(
    'order, order no, order id, seq, seq no, event, batch, batch no, lot, lot no, item, item no, sku, upc, ref, ref no',
    'reference, reference no, serial, serial no, transaction, transaction no, receipt, receipt no, invoice, invoice no',
    'confirmation no, customer no, member no, promo code, discount code, auth code, store no, terminal, vat no',
    'company no, loyalty card no, tracking no, zip code, postal code, code postal, código postal',
    'call, text, tel, phone, phone no, help, helpline, hotline, customer service, customer care',
    'bestellnummer, bestell no, bestellung, beleg, beleg no, kundennummer, rechnung, seriennummer, telefon',
    'rechnungsnummer, auftragsnummer, kundenkarten no',
    'commande, commande no, no de commande, facture, no de série, service client, siret',
    'pedido, pedido no, no de pedido, ticket, ticket no, factura, lote, atención al cliente',
  ),
  otherDate: phrases(
    'date, issued, purchased, ordered, placed, sent, printed, activated, valid from, as of',
    'not expire, never expires, no expiry, no expiry date, no expiration, no expiration date',
    'not valid before, not valid until, days from, months from, years from',
    'datum, kaufdatum, bestelldatum, ausgestellt, ausstellungsdatum, gültig ab',
    'émis, émise, acheté, valable du',
    'fecha, emitida, emitido, desde',
  ),
  otherMoney: phrases(
    'fee, fees, charge, shipping, postage, delivery, tax, minimum, maximum, up to, over, price, paid, order total, save',
    'previous balance, old balance, altes guthaben, ancien solde, saldo anterior',
    'gebühr, versand, mindestbestellwert, mindesteinkauf, ersatz, gegen',
    'frais, livraison',
    'coste, comisión, gastos, envío, mínima',
  ),
};

export type LabelKind = keyof typeof LABELS;

/** Words of labels that are written in many ways, with what the recogniser makes of them. */
export const SPELLINGS: [string, RegExp][] = [
  ['no', /^(n\.?[ore°º*®]?|n\.[29]|num|number|nummer|n[uia]{1,2}mero|#)$/],
  ['cvv', /^c+[vwy]+$/],
];

/** What a card calls itself. It is matched on folded text. */
export const CARD_TITLE =
  /\b((e-?|digital )?gift ?(card|certificate|voucher)s?|e-?gift|a gift (for you|for|from)|(gift|cheque|tarjeta)$|^(cadeau|regalo|card|certificate|avoir|gutschrift)$|(e-?)?voucher|(store|merchandise) credit|credit note|\w*-?gutschein(karte)?|geschenkkarte|(e-?)?(carte|cheque|bon|certificat)[ -]?cadeau|bon d.achat|(tarjeta|vale|cheque|bono|certificado) ?(de )?regalo)\b/g;

/** Words of greetings, instructions and a phone's own screen, which a retailer's name hardly ever holds. */
export const NOT_IN_A_NAME = new Set(
  phrases(
    'you, your, yours, our, this, is, has, have, was, here, to, from, for, at, hi, hello, dear, happy, birthday, merry',
    'congratulations, thanks, thank, enjoy, wishes, regards, redeem, scan, scratch, show, view, add, check, please, now',
    'terms, conditions, details, inbox, mail, back, done, wallet, today, not, valid, signature',
    'du, dein, deine, dich, ihr, ihre, sie, fur, von, alles, viel, liebe, lieber, hallo, danke, herzlichen, posteingang',
    'frohe, jetzt, hier, geburtstag, weihnachten, gluckwunsch',
    'vous, votre, toi, pour, part, joyeux, joyeuses, bonjour, merci, felicitations, reception, ici, anniversaire',
    'tu, te, ti, para, que, feliz, felices, hola, gracias, felicidades, recibidos, ahora, aqui, enhorabuena, cumpleanos',
  ),
);

/** Each month's names, folded. */
export const MONTHS = phrases(
  'january januar janvier enero, february februar fevrier febrero, march marz maerz mrz mars marzo, april avril abril',
  'may mai mayo, june juni juin junio, july juli juillet julio, august aout agosto, september septembre septiembre',
  'october oktober octobre octubre, november novembre noviembre, december dezember decembre diciembre',
).map((names) => names.split(' '));

/** Words of a sentence that hands over money. */
export const GIVING = /here is|here's|sent you|received|to spend|enjoy|erhalten|schenkt|recu|offre|recibido/;

/** Words that mark what is left, as against what the card was bought for. */
export const REMAINING = /balance|remaining|current|guthaben|solde|saldo/;

/** "$10 - $500": what the card can be loaded with. */
export const AMOUNT_RANGE = /[$£€] ?[\d.,]+ ?(-|to|and) ?[$£€] ?\d|\b\d\d? ?€? ?(-|bis|a) ?\d+ ?€/;

/** Precedes an amount that is a limit or a minimum spend, as in "ab 29 €". */
export const THRESHOLD_PREFIX =
  /\b(above|under|max\.|min\.|ab|bis|bis zu|des|jusqu'a|a partir de|desde|hasta) $/;

/** Marks a row whose end date may belong to an advertisement. */
export const PROMOTION = /\b(offer|sale|promo\w*|angebot|aktion|offre|oferta)\b/;

/** What follows an amount that is a monthly fee or a discount. */
export const NOT_A_BALANCE =
  /^ ?(off\b|(a|per|pro|par|al) (month|monat|mois|mes)|monthly|rabatt|de (reduction|descuento))/;

/** What small print says just before it names the retailer. */
export const BEFORE_A_NAME = /\b(at|at any|issued by|bei|filialen von|chez|magasins|boutiques|tiendas) $/i;

/** The words inside a name that take no capital. */
export const SMALL_WORDS = phrases('and, of, the, und, et, de, du, des, d, del, y');
