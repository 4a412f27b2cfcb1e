import { IN_DOUBT } from './found.ts';
import { spansIn, withoutOverlaps, type Row, type Span } from './rows.ts';
import { asDigits } from '../text.ts';

/** `currencies` are those that its sign can mean, the commonest first. */
export type PrintedAmount = Span & { type: 'amount'; major: number; currencies: string[] };

const CODES = 'USD EUR GBP CAD AUD NZD CHF JPY SEK NOK DKK PLN CZK HUF MXN BRL INR SGD HKD ZAR AED KWD'.split(
  ' ',
);

const DOLLARS = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD'];
const PESOS = ['MXN', 'ARS', 'CLP', 'COP'];

const SIGNS: Record<string, string[]> = {
  ...Object.fromEntries(CODES.map((code) => [code, [code]])),
  US$: ['USD'],
  CA$: ['CAD'],
  C$: ['CAD'],
  AU$: ['AUD'],
  A$: ['AUD'],
  NZ$: ['NZD'],
  MX$: ['MXN'],
  R$: ['BRL'],
  $: [...DOLLARS, ...PESOS],
  DOLLARS,
  PESOS,
  '€': ['EUR'],
  // No card is worth only cents, so this is a misread €.
  '¢': ['EUR'],
  EURO: ['EUR'],
  EUROS: ['EUR'],
  '£': ['GBP'],
  POUNDS: ['GBP'],
  FRANKEN: ['CHF'],
  FRANCS: ['CHF'],
  '¥': ['JPY', 'CNY'],
  KR: ['SEK', 'NOK', 'DKK', 'ISK'],
};

const SIGN = Object.keys(SIGNS).join('|').replaceAll('$', '\\$');
// A narrow 1 or a typewriter's decimal mark is often read with a space beside it. "50,-" is German for 50.00.
const WHOLE = String.raw`[1-9]\d{0,2}(?:[.,']\d{3}| 000)+|1 \d{1,3}(?=[.,]\d\d| ?€|$)|\d[\dO]{0,5}`;
const NUMBER = String.raw`(${WHOLE})(?: ?[.,']{1,2} ?([\dO]{2})|[.,]-)?(?!\d)`;

const SIGN_FIRST = new RegExp(
  String.raw`(?<![\w-])(${SIGN}) {0,2}${NUMBER}(?: ?(${CODES.join('|')}))?(?![a-z])`,
  'gi',
);
const SIGN_LAST = new RegExp(String.raw`(?<![\w.,-])${NUMBER} {0,2}(${SIGN})(?![\w-])`, 'gi');
// "Fr." also abbreviates Friday, so opening hours such as "Mo. - Fr. 9.00 - 18.00" must not match.
const SWISS_FRANCS = /(?<![\w-]|- |bis )S?Fr\.? ?(\d{1,4})\.(?:-|(\d\d))(?![\d.]| ?(?:-|bis) ?\d| Uhr)/g;
const EURO_AS_DECIMAL_MARK = /(?<![\w.,-])(\d{1,4})€(\d\d)(?![\w-])/g;
const S_FOR_DOLLAR = /(?<=^|[a-z:] )[S§](\d{0,2}[05]|\d{1,3}(?=\.))(?:\.(\d\d))?$/g;
const UNSIGNED = /(?<![\w.,-])(\d{1,4})[.,](\d\d)(?![\w-]|[.,]\d)/g;

function amount(whole = '', decimals = '', sign = ''): Omit<PrintedAmount, keyof Span> {
  const major = Number(`${asDigits(whole).replace(/\D/g, '')}.${asDigits(decimals)}`);
  return { type: 'amount', major, currencies: SIGNS[sign.toUpperCase()] ?? [] };
}

/** The currencies that the first currency sign in `text` can mean, as in the label "Balance (EUR)". */
export function findCurrencies(text: string): string[] {
  const words = text.toUpperCase().split(/[ ():]+/);
  return words.map((word) => SIGNS[word]).find(Boolean) ?? [];
}

export function amountsIn(row: Row): PrintedAmount[] {
  // A line break can separate a number from its currency.
  const wrappedText = `${row.text} ${row.runsOn.replace(/(\S ?)?\d.*/, '')}`;
  const signLast = spansIn(row, wrappedText, SIGN_LAST, ([, whole, decimals, sign]) =>
    amount(whole, decimals, sign),
  );
  return withoutOverlaps([
    ...spansIn(row, row.text, EURO_AS_DECIMAL_MARK, ([, whole, decimals]) => amount(whole, decimals, '€')),
    // In "25,00 € 4821" the sign belongs to the number with decimals.
    ...signLast.filter(({ text }) => /[.,]/.test(text)),
    ...spansIn(row, row.text, SIGN_FIRST, ([, sign, whole, decimals, code]) =>
      amount(whole, decimals, code || sign),
    ),
    ...signLast,
    ...spansIn(row, row.text, SWISS_FRANCS, ([, whole, decimals]) => amount(whole, decimals, 'CHF')),
    ...spansIn(row, row.text, S_FOR_DOLLAR, ([, whole, decimals]) => ({
      ...amount(whole, decimals, '$'),
      confidence: IN_DOUBT,
    })),
    ...spansIn(row, row.text, UNSIGNED, ([, whole, decimals]) => amount(whole, decimals)),
  ]);
}
