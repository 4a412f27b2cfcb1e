import { numberAsBarcode } from '../../cards/barcode';
import { MAX_LENGTH, type CardInput } from '../../cards/cardRules';
import { quoted, type Caution } from '../reading';
import { barcodeFormatOf, formatNamed, identifierOf, isBlank, undamaged } from './cells';
import type { Role, TextOf } from './headerWords';
import type { ColumnText } from './questions';

type Codes = Pick<CardInput, 'cardNumber' | 'pin' | 'barcodeValue' | 'barcodeFormat'>;
type CodeReader = (cell: string, caution: Caution) => string;

// A spreadsheet keeps 15 digits of a number.
const TOO_LONG_TO_KEEP = /^[1-9]\d{15,}$/;
const ZEROED_END = /^[1-9]\d{11}(?!000)\d{3}(0+)$/;
// Cards print groups of three too, but no shorter group before them.
const FORMATTED = /^(\d+(?=[.,])|[1-9]\d{0,2}(?:[.,]\d{3})+|[1-9]\d?(?: \d{3})+)([.,]00?)?$/;
const SHORTEST_USUAL_PIN = 4;

const zerosAtEnd = (code: string): number => ZEROED_END.exec(code)?.[1]?.length ?? 0;

export function doubtIfAmount(cell: string, what: string, caution: Caution): void {
  if (FORMATTED.test(cell) || /^\d+[.,]\d\d?$/.test(cell))
    caution(`The ${what} ${quoted(cell)} is written like an amount. Compare it with the card.`);
}

/** Takes off the grouping and the ".00" that a spreadsheet adds, and points out what else it may have done. */
function codeReader({ cells }: ColumnText, what: string): CodeReader {
  // One number in ten ends in a zero, but hardly every number of a column.
  const long = cells.filter((cell) => TOO_LONG_TO_KEEP.test(cell));
  const tellingZeros = long.length > 1 && long.every((cell) => /^\d{15}0+$/.test(cell)) ? 1 : 3;

  return (cell, caution) => {
    if (isBlank(cell)) return '';
    const code = FORMATTED.exec(cell)?.[1]?.replace(/\D/g, '') ?? undamaged(cell, what);
    if (zerosAtEnd(code) >= tellingZeros) {
      caution(`A spreadsheet may have turned the end of the ${what} into zeros. Compare it with the card.`);
    } else {
      doubtIfAmount(cell, what, caution);
    }
    return code;
  };
}

/** PINs with fewer digits than this have probably lost their leading zeros. Bank cards have three. */
function shortestWholePin({ header, cells }: ColumnText): number {
  if (cells.some((cell) => /^0\d/.test(cell))) return 0;
  const hasUsualPins = !/cv[vc]|crypto/i.test(header) && cells.some((cell) => /^\d{4}/.test(cell));
  return hasUsualPins ? SHORTEST_USUAL_PIN : SHORTEST_USUAL_PIN - 1;
}

/** Reads a row's number, PIN and barcode. In an `exact` table, no spreadsheet has touched them. */
export function codesReader(
  column: (role: Role) => ColumnText,
  exact: boolean,
): (cell: TextOf, caution: Caution) => Codes {
  function readerOf(role: Role, what: string): (cell: TextOf, caution: Caution) => string {
    const read: CodeReader = exact ? (text) => text : codeReader(column(role), what);
    return (cell, caution) => read(identifierOf(cell(role), what), caution);
  }
  const readers = [
    readerOf('cardNumber', 'card number'),
    readerOf('pin', 'PIN'),
    readerOf('barcodeValue', 'barcode'),
  ];
  const shortestPin = exact ? 0 : shortestWholePin(column('pin'));
  const headerFormat = formatNamed(column('barcodeValue').header) ?? 'CODE128';

  return (cell, caution) => {
    const [cardNumber = '', pin = '', barcodeValue] = readers.map((read) => read(cell, caution));
    if (pin.length < shortestPin && /^\d+$/.test(pin))
      caution('A spreadsheet may have dropped zeros from the start of the PIN. Compare it with the card.');
    // Our export writes a lone barcode value in the number's place, and it can be longer than any number.
    if (exact && [...cardNumber].length > MAX_LENGTH.cardNumber) return { pin, barcodeValue: cardNumber };
    if (!cell('barcodeFormat')) return { cardNumber, pin, barcodeValue, barcodeFormat: headerFormat };
    const barcodeFormat = barcodeFormatOf(cell('barcodeFormat'), caution);
    return {
      cardNumber,
      pin,
      barcodeFormat,
      barcodeValue: barcodeValue || (barcodeFormat === 'NONE' ? null : numberAsBarcode(cardNumber)),
    };
  };
}
