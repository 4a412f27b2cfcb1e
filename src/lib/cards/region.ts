import countryToCurrency from 'country-to-currency';
import { isCurrency } from './currencies';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';
export type DecimalMark = '.' | ',';

/** How people write dates and money where the device is set up. */
export type Region = { currency: string; dateOrder: DateOrder; decimalMark: DecimalMark };

const CURRENCY_BY_COUNTRY: Record<string, string> = countryToCurrency;

function dateOrderOf(locale: string): DateOrder {
  const sample = new Intl.DateTimeFormat(locale).format(new Date(2033, 10, 22, 12));
  if (sample.startsWith('2033')) return 'ymd';
  return sample.startsWith('11') ? 'mdy' : 'dmy';
}

/** The conventions of a language tag such as `de-AT`. */
export function regionOf(locale: string): Region {
  const currency = CURRENCY_BY_COUNTRY[/-([A-Z]{2})\b/.exec(locale)?.[1] ?? ''] ?? '';
  return {
    currency: isCurrency(currency) ? currency : 'USD',
    dateOrder: dateOrderOf(locale),
    decimalMark: new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.',
  };
}
