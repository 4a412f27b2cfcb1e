import { data as iso4217 } from 'currency-codes';
import { folded } from '../words';

export type Currency = { code: string; name: string; digits: number };

// ISO 4217 also lists metals, funds and test codes, in which nobody issues a gift card.
const NOT_MONEY = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export const CURRENCIES: readonly Currency[] = iso4217
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, digits }));

const BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrency(code: string): boolean {
  return BY_CODE.has(code);
}

/** A code that this release does not know, written by a newer one, still shows its money. */
export function currencyOf(code: string): Currency {
  return BY_CODE.get(code) ?? { code, name: code, digits: 2 };
}

const COMMON = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'JPY'];

/** Currencies whose code or name holds the query: the user's own first, then the common ones. */
export function searchCurrencies(query: string, own: readonly string[]): Currency[] {
  const wanted = folded(query.trim());
  const exact = BY_CODE.has(wanted.toUpperCase()) ? [wanted.toUpperCase()] : [];
  return [...new Set([...exact, ...own, ...COMMON, ...BY_CODE.keys()])]
    .map(currencyOf)
    .filter(({ code, name }) => folded(`${code} ${name}`).includes(wanted));
}
