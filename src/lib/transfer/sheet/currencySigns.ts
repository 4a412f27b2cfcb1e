import { CURRENCIES, isCurrency } from '../../cards/currencies';
import { UserError } from '../../userError';
import { folded, listed } from '../../words';
import { quoted } from '../reading';

const DOLLARS = 'USD CAD AUD NZD SGD HKD TWD';
const PESOS = 'MXN ARS CLP COP UYU DOP';

// Signs and words, then the currencies that they can stand for.
const SIGNS = {
  '€ euro euros': 'EUR',
  $: `${DOLLARS} ${PESOS}`,
  'dollar dollars dolar dolares': DOLLARS,
  'peso pesos': `${PESOS} PHP`,
  '£ pound pounds pfund livre livres libra libras': 'GBP',
  '¥ ￥': 'JPY CNY',
  '円 yen jp¥': 'JPY',
  '元 yuan rmb cn¥': 'CNY',
  'us$ $us u$s': 'USD',
  'c$ ca$ can$ $ca': 'CAD',
  'a$ au$ $au': 'AUD',
  nz$: 'NZD',
  s$: 'SGD',
  hk$: 'HKD',
  nt$: 'TWD',
  mx$: 'MXN',
  r$: 'BRL',
  'fr sfr franken franc francs': 'CHF',
  kr: 'SEK NOK DKK ISK',
  rs: 'INR PKR LKR NPR',
  '₹': 'INR',
  '₩': 'KRW',
  '₪': 'ILS',
  '₺ tl': 'TRY',
  '₽': 'RUB',
  '₴': 'UAH',
  '₱': 'PHP',
  '₫': 'VND',
  '฿': 'THB',
  '₦': 'NGN',
  'zł zl': 'PLN',
  kc: 'CZK',
  ft: 'HUF',
  lei: 'RON',
  r: 'ZAR',
  rm: 'MYR',
  kd: 'KWD',
};

// What "$" and "¥" mean to someone whose own currency is neither.
const BEST_KNOWN = ['USD', 'JPY'];

const keyOf = (sign: string): string => folded(sign).replace(/[\s.-]/g, '');

const BY_SIGN = new Map<string, string[]>([
  ...CURRENCIES.flatMap(({ code, name }) =>
    [code, name, `${name}s`].map((sign): [string, string[]] => [keyOf(sign), [code]]),
  ),
  ...Object.entries(SIGNS).flatMap(([signs, codes]) =>
    signs.split(' ').map((sign): [string, string[]] => [sign, codes.split(' ')]),
  ),
]);

/** The currencies that a sign, code or name can stand for. Two of them, as in "CAD $" or "Euro (€)", have to agree. */
export function currenciesFor(sign: string): string[] {
  const [first = [], ...others] = sign
    .split(/[\s()]+|\b([A-Z]{3})\b/)
    .filter(Boolean)
    .map((part) => BY_SIGN.get(keyOf(part)) ?? []);
  return BY_SIGN.get(keyOf(sign)) ?? first.filter((code) => others.every((codes) => codes.includes(code)));
}

/** A sign that several currencies share means the likely one, if that is among them. */
export function currencyNamed(sign: string, likely: string): string {
  const codes = currenciesFor(sign);
  const [first] = codes;
  if (!first)
    throw new UserError(`${quoted(sign)} is not a currency that Spendby knows. Write a code such as EUR.`);
  if (codes.includes(likely)) return likely;
  if (codes.length === 1 || BEST_KNOWN.includes(first)) return first;
  throw new UserError(
    `${listed(codes)} are all written ${quoted(sign)}. Write the code of the currency instead.`,
  );
}

export const COMMON_CURRENCY = /[€£]|\b(?:USD|EUR|GBP|CHF|CAD|AUD|MXN|[Ee]uros?)\b/g;

/** The currency in a title such as "All amounts in EUR", if it names just one. */
export function signInCaption(caption: string): string {
  const signs = [...new Set(caption.match(COMMON_CURRENCY))].join(' ');
  return currenciesFor(signs).length > 0 ? signs : '';
}

/** The currency in a header such as "Balance (€)" or "Amount in CHF". */
export function signInHeader(header: string): string {
  const words = header.split(/[\s()[\],:/_]+|([€£])/).filter(Boolean);
  // In small letters, a code such as ALL or TRY is more likely a word.
  const isSign = (word: string): boolean =>
    isCurrency(word) ||
    (/[^a-z]|^(euros?|dollars?|eur|usd|gbp|chf|cad|aud|kr)$/i.test(word) && currenciesFor(word).length > 0);
  return words.filter(isSign).join(' ');
}
