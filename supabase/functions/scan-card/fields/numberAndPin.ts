import { heightOf } from '../box.ts';
import { ranked } from '../numbers.ts';
import type { Barcode } from '../reading.ts';
import { found, type Found } from './found.ts';
import { isProse } from './rows.ts';
import { editDistance } from '../text.ts';
import {
  hasUnknownLabel,
  LONGEST_PIN,
  SHORTEST_NUMBER,
  valuesOf,
  type Value,
  type ValueOf,
} from './values.ts';

type Code = ValueOf<'code'>;

/** Without a label or a barcode to vouch for it, only a code of such a length passes for a card number. */
const USUAL_LENGTH = { least: 12, most: 25 };
/** Print and barcode agree, and the barcode has a checksum. */
const CONFIRMED = 0.99;
/** A number with up to this share of its characters unlike the barcode's is a misread of it. */
const NEAR_SHARE = 0.25;
const GROUP_LENGTH = 4;
/** Unlabelled digits of an EAN-13 are usually the product code, so they score just below any other number. */
const PRODUCT_CODE_SCORE = 0.9;
/** A different number that scores within this of the best makes it doubtful. */
const MIN_SCORE_MARGIN = 0.25;

/** The part of the barcode that the printed number is, or nearly is. Barcodes often add a product code in front. */
function partLike(code: string, barcode = ''): { part: string; slips: number } | undefined {
  const plain = code.replaceAll('-', '');
  if (plain.length < 8 && plain !== barcode) return undefined;
  const isWhole = Math.abs(barcode.length - plain.length) <= 2;
  if (!isWhole && (barcode.includes(plain) || barcode.includes(code))) {
    // One group more may be a group that was not read.
    return { part: code, slips: Number(barcode.length - plain.length <= GROUP_LENGTH && barcode !== code) };
  }
  const part = isWhole ? barcode : barcode.slice(-plain.length);
  const slips = barcode === code ? 0 : editDistance(plain, part);
  return slips <= NEAR_SHARE * plain.length ? { part, slips } : undefined;
}

function isRisky({ code, text, isRepaired, row, start, end }: Code): boolean {
  const isCutShort =
    /^[^\s.,;)]\S*\w|^[.,]\d/.test(row.text.slice(end)) || /\d[^\s:#]$|[&"?]$/.test(row.text.slice(0, start));
  const wraps = end >= row.text.length - 1 && /^[A-Z\d]{3}/.test(row.runsOn);
  // Letters and digits that look alike can be confused in every read.
  const hasLookalikes = /[A-Z]/.test(code) && /[O0I1S5Z]/.test(code);
  return isRepaired || isCutShort || wraps || hasLookalikes || /[a-z@]/.test(text);
}

const hasUsualLength = ({ code }: Code): boolean =>
  code.length >= USUAL_LENGTH.least && code.length <= USUAL_LENGTH.most;

const mayBeProductCode = ({ label, code }: Code, barcode?: Barcode): boolean =>
  !label && barcode?.format === 'EAN13' && partLike(code, barcode.value) !== undefined;

function numberScore(value: Code, barcode?: Barcode): number {
  const kind = value.label?.kind;
  const vouched = partLike(value.code, barcode?.value) ? 2 : 0;
  const usual = Number(hasUsualLength(value));
  if (kind === 'number') return 4 + usual + vouched;
  if (kind === 'code') return value.code.length >= SHORTEST_NUMBER ? 0.5 + 3 * usual + vouched : 0;
  if (kind) return vouched / 4;
  if (mayBeProductCode(value, barcode)) return PRODUCT_CODE_SCORE;
  // In a sentence, only a colon shows that a number is more than a phone line.
  const standsOut = !isProse(value.row) || value.row.text.endsWith(': ', value.start);
  return vouched + (standsOut ? usual : 0);
}

function numberFrom(best: Code, isContested: boolean, barcode?: Barcode): Found<string> {
  const match = partLike(best.code, barcode?.value);
  if (match?.slips === 0 && hasUsualLength(best))
    return found(best.code, CONFIRMED, mayBeProductCode(best, barcode));
  if (match?.slips)
    return found(best.code.includes('-') || barcode?.isFaint ? best.code : match.part, best.confidence, true);
  return found(
    best.code,
    best.confidence,
    isContested || isRisky(best) || hasUnknownLabel(best) || !hasUsualLength(best),
  );
}

export function findNumberAndPin(
  values: Value[],
  barcode?: Barcode,
): { cardNumber?: Found<string>; pin?: Found<string> } {
  const codes = ranked(valuesOf('code', values), heightOf);
  const scoreOf = (code: Code): number => numberScore(code, barcode);
  const [number, ...others] = ranked(
    codes.filter((code) => scoreOf(code) > 0),
    scoreOf,
  );
  const isContested = others.some(
    (other) => other.code !== number?.code && scoreOf(number!) - scoreOf(other) < MIN_SCORE_MARGIN,
  );

  const labelled = (kind: string): Code | undefined =>
    codes.find(
      (value) =>
        value !== number &&
        value.label?.kind === kind &&
        value.code.length <= LONGEST_PIN &&
        (kind === 'pin' || !/^[n#]/i.test(value.label.text)),
    );
  const pin = labelled('pin') ?? labelled('code');
  return {
    cardNumber: number && numberFrom(number, isContested, barcode),
    pin: pin && found(pin.code, pin.confidence, pin.label?.kind !== 'pin' || isRisky(pin)),
  };
}
