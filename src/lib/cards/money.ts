import { counted } from '../words';
import { currencyOf } from './currencies';
import type { DecimalMark } from './region';

export const MAX_AMOUNT_MINOR = 999_999_999_999;

export type ParsedAmount = { minor: number; error?: undefined } | { minor?: undefined; error: string };

/** "1234.50": for fields and files, where it must read back the same in every region. */
export function plainAmount(minor: number, currency: string): string {
  const { digits } = currencyOf(currency);
  const text = String(minor).padStart(digits + 1, '0');
  return digits === 0 ? text : `${text.slice(0, -digits)}.${text.slice(-digits)}`;
}

/** "1,234.50". */
export function formatAmount(minor: number, currency: string): string {
  return plainAmount(minor, currency).replace(/^\d{4,}/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

const symbols = new Map<string, string>();

/** "$", "€", "CA$", or the code where English has no sign for it. */
export function currencySymbol(currency: string): string {
  let symbol = symbols.get(currency);
  if (symbol === undefined) {
    symbol = new Intl.NumberFormat('en', { style: 'currency', currency })
      .format(0)
      .replace(/\s*\d[\d.]*\s*/, '');
    symbols.set(currency, symbol);
  }
  return symbol;
}

/** "$1,234.50", "KWD 12.345". */
export function formatMoney(minor: number, currency: string): string {
  const symbol = currencySymbol(currency);
  return `${symbol}${/[A-Za-z]$/.test(symbol) ? '\u00a0' : ''}${formatAmount(minor, currency)}`;
}

/** Arabic, Persian, Devanagari and full-width digits and marks, as their ASCII peers. */
function toAscii(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u0966-\u096f]/g, (digit) => String(digit.charCodeAt(0) - 0x966))
    .replace(/[\u066b\uff0e]/g, '.')
    .replace(/\uff0c/g, ',')
    .replace(/[\s\u066c'’]+/g, ' ');
}

// Groups of three, or of two before the last as in India, then decimals after a different mark.
const GROUPED = /^([1-9]\d{0,2}([ .,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED = /^(\d*)()(?:[.,](\d*))?$/;

/** The mark in a figure such as "1.234", which can be one and a bit or more than a thousand. */
export function loneMarkIn(figure: string): DecimalMark | undefined {
  return /^[1-9]\d{0,2}([.,])\d{3}$/.exec(figure)?.[1] as DecimalMark | undefined;
}

/**
 * Reads an amount as people type it, into minor units. Either mark can start the decimals; `decimalMark` only
 * settles "1.234", which could be one or a thousand. Nothing is ever rounded.
 */
export function parseAmount(input: string, currency: string, decimalMark: DecimalMark = '.'): ParsedAmount {
  const { digits } = currencyOf(currency);
  const text = toAscii(input.replace(currency, ' ').replace(currencySymbol(currency), ' ')).trim();
  if (/^[-−]/.test(text)) return { error: 'An amount cannot be negative.' };

  const loneMark = loneMarkIn(text);
  if (digits === 3 && loneMark === ',' && decimalMark === '.') {
    return { error: `Write ${text} as ${text.replace(',', '.')} or ${text.replace(',', '')}.` };
  }
  const startsDecimals = loneMark !== undefined && (digits === 3 || (digits > 0 && loneMark === decimalMark));
  const match = (startsDecimals ? null : GROUPED.exec(text)) ?? UNGROUPED.exec(text);
  if (!match || !/\d/.test(text)) {
    return { error: `Enter an amount, such as ${plainAmount(25 * 10 ** digits, currency)}.` };
  }

  const [, whole = '', , typedDecimals = ''] = match;
  // "2.500" keeps its zeros, so that it is refused and not taken for 2.50.
  const decimals = startsDecimals ? typedDecimals : typedDecimals.replace(/0+$/, '');
  if (decimals.length > digits) {
    return {
      error: `${currency} amounts have ${digits === 0 ? 'no decimals' : `at most ${counted(digits, 'decimal')}`}.`,
    };
  }
  const minor = Number(whole.replace(/\D/g, '') + decimals.padEnd(digits, '0'));
  return minor > MAX_AMOUNT_MINOR ? { error: 'That amount is too large.' } : { minor };
}
