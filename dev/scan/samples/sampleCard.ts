import { toSVG } from 'bwip-js/node';
import { endOfMonth, format } from 'date-fns';
import type { Truth } from '../score';
import type { Dice } from './dice';
import { WORDINGS, type Wording } from './wording';

/** A field as printed. `text` is empty where the card has no such field. */
export type Printed = { label: string; text: string };

/** Everything that a layout can print. */
export type SampleCard = Record<'number' | 'pin' | 'expiry' | 'amount', Printed> &
  Record<'retailer' | 'title' | 'greeting' | 'terms' | 'gift' | 'deadline' | 'site' | 'barcode', string> & {
    references: string[];
  };

const NUMBERS = [
  '#### #### #### ####',
  '#### #### #### ####',
  '################',
  '###### ###### #######',
  '#### #### #### #### ###',
  '##### ##### ####',
  '####-####-####',
  '****-******-****',
  '**** **** **** ****',
];
const SYMBOLOGIES = { CODE128: 'code128', QR: 'qrcode', PDF417: 'pdf417', EAN13: 'ean13' } as const;
const DAY_STYLES: Intl.DateTimeFormatOptions[] = [
  { day: '2-digit', month: '2-digit', year: 'numeric' },
  { day: '2-digit', month: '2-digit', year: 'numeric' },
  { day: '2-digit', month: '2-digit', year: '2-digit' },
  { day: 'numeric', month: 'long', year: 'numeric' },
  { day: 'numeric', month: 'short', year: 'numeric' },
];

function expiryOf(dice: Dice, locale: string): { date: string | null; text: string } {
  const day = new Date(2028, 0, Math.floor(dice.between(1, 1400)));
  if (dice.chance(0.15)) return { date: null, text: '' };
  if (dice.chance(0.2))
    return {
      date: format(endOfMonth(day), 'yyyy-MM-dd'),
      text: format(day, dice.pick(['MM/yy', 'MM/yyyy'])),
    };
  const date = format(day, 'yyyy-MM-dd');
  return { date, text: dice.chance(0.1) ? date : day.toLocaleDateString(locale, dice.pick(DAY_STYLES)) };
}

function barcodeOf(
  dice: Dice,
  number: string,
  site: string,
): Pick<Truth, 'barcodeValue' | 'barcodeFormat'> & { html: string } {
  if (dice.chance(/\D/.test(number) ? 0.7 : 0.15))
    return { barcodeValue: null, barcodeFormat: null, html: '' };
  const kind = dice.pick(['CODE128', 'CODE128', 'CODE128', 'QR', 'QR', 'PDF417', 'EAN13'] as const);
  const article = dice.spell('2###########');
  const check =
    (1000 - [...article].reduce((total, digit, i) => total + Number(digit) * (i % 2 ? 3 : 1), 0)) % 10;
  const other = dice.spell(kind === 'QR' ? `https://${site}/r/********` : '##################');
  const text = kind === 'EAN13' ? article + check : dice.chance(0.7) ? number : other;
  return {
    barcodeValue: text,
    barcodeFormat: kind,
    html: `<div class="barcode ${kind}">${toSVG({ bcid: SYMBOLOGIES[kind], text }).replace('<svg', '<svg preserveAspectRatio="none"')}</div>`,
  };
}

export function sampleCard(dice: Dice): { card: SampleCard; truth: Omit<Truth, 'file'> } {
  const wording = dice.pick(WORDINGS);
  const { locale, currency } = wording;
  const phrase = (kind: keyof Wording): string => dice.pick(wording[kind].split('|'));
  const money = (minor: number): string =>
    (minor / 100).toLocaleString(locale, {
      style: 'currency',
      currency,
      currencyDisplay: dice.chance(0.15) ? 'code' : 'symbol',
      minimumFractionDigits: minor % 100 === 0 && dice.chance(0.4) ? 0 : 2,
    });

  const retailer = phrase('retailer');
  const site = `${retailer.normalize('NFD').replace(/\W/g, '').toLowerCase()}.example`;
  const number = dice.spell(dice.pick(NUMBERS));
  const cardNumber = number.replaceAll(' ', '');
  const pin = dice.spell(dice.pick(['', '', '####', '####', '####', '######', '########', '#*##']));
  const balanceMinor = dice.chance(0.15)
    ? null
    : dice.pick([500, 1000, 1500, 2000, 2500, 3745, 5000, 6890, 7500, 10000, 25000]);
  const amount = balanceMinor ? money(balanceMinor) : '';
  const expiry = expiryOf(dice, locale);
  const { html, ...barcode } = barcodeOf(dice, cardNumber, site);

  const bought = new Date(2026, 9, Math.floor(dice.between(1, 90))).toLocaleDateString(
    locale,
    dice.pick(DAY_STYLES),
  );
  const slots: Record<string, string> = {
    retailer,
    site,
    amount,
    bought,
    expiry: expiry.text,
    fee: money(dice.pick([150, 295, 300])),
  };
  const sentence = (kind: keyof Wording): string =>
    dice.spell(phrase(kind)).replace(/\{(\w+)\}/g, (_, slot: string) => slots[slot] ?? '');

  return {
    truth: {
      locale,
      retailer,
      cardNumber,
      pin: pin || null,
      balanceMinor,
      currency: amount ? currency : null,
      expiresOn: expiry.date,
      ...barcode,
    },
    card: {
      retailer,
      site,
      barcode: html,
      number: { label: phrase('number'), text: number },
      pin: { label: phrase('pin'), text: pin },
      expiry: { label: phrase('expiry'), text: expiry.text },
      amount: { label: phrase('amount'), text: amount },
      title: phrase('title'),
      greeting: phrase('greeting'),
      terms: sentence('terms'),
      gift: amount && sentence('gift'),
      deadline: expiry.text && sentence('deadline'),
      references: [sentence('reference'), sentence('reference')],
    },
  };
}
