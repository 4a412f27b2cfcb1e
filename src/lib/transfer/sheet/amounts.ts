import { currencyOf } from '../../cards/currencies';
import { loneMarkIn, parseAmount } from '../../cards/money';
import type { DecimalMark, Region } from '../../cards/region';
import { UserError } from '../../userError';
import { quoted, type Caution } from '../reading';
import { isBlank } from './cells';
import { currenciesFor, currencyNamed, signInCaption, signInHeader } from './currencySigns';
import type { Ask, ColumnText } from './questions';
import type { Table } from './table';

type Money = { balanceMinor: number | null; currency: string };

const LONGEST_AMOUNT = 60;
const DIGIT = '\\d\\u0660-\\u0669\\u06f0-\\u06f9\\u0966-\\u096f\\uff10-\\uff19';
const SIGNED = new RegExp(
  `^([^${DIGIT}]*?)((?:\\B[.,])?[${DIGIT}](?:.*[${DIGIT}])?)(?:[.,][-–—]*)?([^${DIGIT}]*)$`,
);
const MINUS = /[-−–]/g;

const otherMark = (mark: DecimalMark): DecimalMark => (mark === '.' ? ',' : '.');
const isKnown = (sign: string): boolean => !sign || currenciesFor(sign).length > 0;

/** Parts "€ 25,-", "12€50" or "$18.50 CAD" into the figure and whatever stands around it. */
function partsOf(cell: string): { figure: string; sign: string; negative: boolean } | null {
  if (cell.length > LONGEST_AMOUNT) return null;
  const usual = cell
    .replace(/^(\d+) ?€ ?(\d\d)$/, '$1,$2€')
    // A spreadsheet's accounting format writes zero as a dash.
    .replace(/^([$€£]) *-$|^- *([$€£])$/, '0 $1$2');
  const [, before, figure, after] = SIGNED.exec(usual) ?? [];
  if (!figure) return null;
  const around = `${before} ${after}`;
  const sign = around.replace(/^\((.*)\)$/, '$1').replace(MINUS, '');
  return { figure, sign: sign.trim(), negative: sign !== around };
}

/** Whether the cell could be what a card holds. */
export function isAmount(cell: string): boolean {
  const parts = partsOf(cell);
  return parts !== null && /^(?!\d{7})[\d ,.']{1,10}$/.test(parts.figure) && isKnown(parts.sign);
}

function decimalMarkIn(figure: string): DecimalMark[] {
  const decimals = /([.,])\d{1,2}$/.exec(figure) ?? /^(?:0|\d{4,})([.,])\d+$/.exec(figure);
  if (decimals) return [decimals[1] as DecimalMark];
  const groups = /([.,])\d{3}[.,]/.exec(figure);
  return groups ? [otherMark(groups[1] as DecimalMark)] : [];
}

export function minorUnitsOf(figure: string, currency: string, mark: DecimalMark): number {
  // How a program writes a number: 1.85E+1, or 18.499999999999996 after a subtraction.
  const isFloat = /^\d([.,]\d+)?E[+-]?\d\d?$|^\d+[.,]\d{10,}$/i.test(figure);
  const { minor, error } = isFloat
    ? parseAmount(String(Number(Number(figure.replace(',', '.')).toFixed(9))), currency)
    : parseAmount(loneMarkIn(figure) ? figure.replace(otherMark(mark), '') : figure, currency, mark);
  if (error !== undefined) throw new UserError(`The balance ${quoted(figure)} cannot be read. ${error}`);
  return minor;
}

/** Reads the cells of a balance column. The column as a whole settles what "1.234" means; failing that, the user does. */
export function moneyReader(
  column: ColumnText,
  { separator, caption }: Table,
  region: Region,
): (cell: string, currencyCell: string, ask: Ask, caution: Caution) => Money {
  const headerSign = signInHeader(column.header) || signInCaption(caption);
  const amounts = column.cells.flatMap((cell) => partsOf(cell) ?? []);
  const shown = [...new Set(amounts.flatMap(({ figure }) => decimalMarkIn(figure)))];
  const signed = [...new Set(amounts.map(({ sign }) => sign))].flatMap(currenciesFor);
  // Spreadsheets separate with semicolons where the comma is taken for decimals.
  const usual = separator === ';' ? ',' : '.';

  function markFor(figure: string, currency: string, ask: Ask): DecimalMark {
    const lone = loneMarkIn(figure);
    const { digits } = currencyOf(currency);
    if (!lone) return usual;
    if (shown[0] && shown.length === 1) return shown[0];
    if (digits === 0) return otherMark(lone);
    if (shown.length === 0 && usual === (digits === 3 ? lone : region.decimalMark)) return usual;
    const options = [
      { value: otherMark(lone), label: `${figure.replace(lone, '')} ${currency}` },
      { value: lone, label: `About ${Math.round(Number(figure.replace(lone, '.')))} ${currency}` },
    ];
    return ask(
      'decimalMark',
      `How much is the balance ${quoted(figure)}?`,
      digits === 3 ? options.reverse() : options,
    );
  }

  return (cell, currencyCell, ask, caution) => {
    const stated = isBlank(currencyCell) ? '' : currencyCell;
    const unsigned = stated || headerSign;
    const likely = unsigned ? currencyNamed(unsigned, region.currency) : region.currency;
    if (isBlank(cell)) return { balanceMinor: null, currency: likely };

    const parts = partsOf(cell);
    if (!parts || !isKnown(parts.sign)) {
      throw new UserError(`The balance ${quoted(cell)} is not an amount. Write a number, or leave it empty.`);
    }
    const currency = parts.sign ? currencyNamed(parts.sign, likely) : likely;
    if (stated && currency !== likely) {
      throw new UserError(`The balance ${quoted(cell)} is not in the row’s currency, ${likely}.`);
    }
    if (!parts.sign && !unsigned && signed.length > 0 && !signed.includes(currency)) {
      caution(`Unlike other rows it names no currency, so its balance is taken as ${currency}.`);
    }
    const balanceMinor = minorUnitsOf(parts.figure, currency, markFor(parts.figure, currency, ask));
    // Subtracting down to nothing can leave "-0.00" or -3.55E-15 in a spreadsheet.
    if (parts.negative && balanceMinor > 0) throw new UserError(`The balance ${quoted(cell)} is negative.`);
    return { balanceMinor, currency };
  };
}
