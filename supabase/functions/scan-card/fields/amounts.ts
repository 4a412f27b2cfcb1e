import { IN_DOUBT } from './found.ts';
import { spansIn, withoutOverlaps, type Row, type Span } from './rows.ts';
import { asDigits } from '../text.ts';

/** `currencies` are those that its sign can mean, the commonest first. */
export type PrintedAmount = Span & { type: 'amount'; major: number; currencies: string[] };

const CODES = 'USD EUR GBP CAD AUD NZD CHF JPY SEK NOK DKK PLN CZK HUF MXN BRL INR SGD HKD ZAR AED KWD'.split(
  ' ',
);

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
  $: ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN', 'ARS', 'CLP', 'COP'],
  '€': ['EUR'],
  // No card is worth only cents, so this is a misread €.
  '¢': ['EUR'],
  EURO: ['EUR'],
  EUROS: ['EUR'],
  '£': ['GBP'],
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
const S_FOR_DOLLAR = /(?<=^|[a-z:] )[S§](\d{0,2}[05]|\d{1,3}(?=\.))(?:\.(\d\d))?$/g;
const UNSIGNED = /(?<![\w.,-])(\d{1,4})[.,](\d\d)(?![\w-]|[.,]\d)/g;

function amount(whole = '', decimals = '', sign = ''): Omit<PrintedAmount, keyof Span> {
  const major = Number(`${asDigits(whole).replace(/\D/g, '')}.${asDigits(decimals)}`);
  return { type: 'amount', major, currencies: SIGNS[sign.toUpperCase()] ?? [] };
}

export function amountsIn(row: Row): PrintedAmount[] {
  const signLast = spansIn(row, row.text, SIGN_LAST, ([, whole, decimals, sign]) =>
    amount(whole, decimals, sign),
  );
  return withoutOverlaps([
    // In "25,00 € 4821" the sign belongs to the number with decimals.
    ...signLast.filter(({ text }) => /[.,]/.test(text)),
    ...spansIn(row, row.text, SIGN_FIRST, ([, sign, whole, decimals, code]) =>
      amount(whole, decimals, code || sign),
    ),
    ...signLast,
    ...spansIn(row, row.text, S_FOR_DOLLAR, ([, whole, decimals]) => ({
      ...amount(whole, decimals, '$'),
      confidence: IN_DOUBT,
    })),
    ...spansIn(row, row.text, UNSIGNED, ([, whole, decimals]) => amount(whole, decimals)),
  ]);
}
