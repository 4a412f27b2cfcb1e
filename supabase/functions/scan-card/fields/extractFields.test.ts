import fc from 'fast-check';
import { DOUBTFUL_BELOW } from '../../_shared/scanContract.ts';
import { extractFields } from './extractFields.ts';

const TODAY = new Date('2027-01-07T12:00Z');
const US = { dateOrder: 'mdy', currency: 'USD' };
const UK = { dateOrder: 'dmy', currency: 'GBP' };
const NUMBER = '6035718800421937';

/** Lays text out as it is typed. Three spaces part two lines, "# " makes a row large and ~ marks a poor read. */
function linesOf(text) {
  let bottom = 0;
  return text.split('\n').flatMap((row) => {
    const top = bottom + 8;
    bottom = top + (row.startsWith('# ') ? 30 : 12);
    return [...row.replace(/^# /, '').matchAll(/\S+( \S+)*/g)].map((line) => {
      const words = [...line[0].matchAll(/\S+/g)].map(({ 0: word, index }) => ({
        text: word.replace('~', ''),
        confidence: word.includes('~') ? 0.3 : 0.9,
        left: 10 * (line.index + index),
        right: 10 * (line.index + index + word.length),
      }));
      return { words, top, bottom, left: words[0].left, right: words.at(-1).right };
    });
  });
}

const doubtful = (value) => ({ doubtful: value });

/** The fields that were found, with those that the app would highlight marked. */
function read(text, { hints = US, barcodes = [] } = {}) {
  const { confidences, ...fields } = extractFields({ lines: linesOf(text), barcodes }, hints, TODAY);
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== null)
      .map(([name, value]) => [name, confidences[name] < DOUBTFUL_BELOW ? doubtful(value) : value]),
  );
}

const code128 = (value) => ({ value, format: 'CODE128' });

describe('labels', () => {
  const FIELDS = { cardNumber: NUMBER, pin: '0042', balanceMinor: 2500, expiresOn: '2029-11-30' };

  test.each([
    ['before', `Card no. ${NUMBER} PIN: 0042\nValue $25 Exp 11/29`],
    ['above', `CARD #                PIN     VALID THRU    AMOUNT\n${NUMBER}      0042    11/29         $25`],
    ['below', `${NUMBER}      0042     11/29      $25\nCard number           CVV      Expires    Value`],
    [
      'across a table',
      `Order number          345860649012\nCard number       ${NUMBER}\nAccess code                   0042\nOrder date              12/30/2026\nExpiry date             11/30/2029\nShipping                     $4.00\nAmount                      $25.00`,
    ],
    [
      'in wrapped sentences',
      `Here is $25 to spend. Your card number is\n${NUMBER} and your PIN is 0042. It is valid until\nNovember 30th, 2029 in all of our shops.`,
    ],
    [
      'in German',
      `Gutschein-Nr.: ${NUMBER}\nSicherheitscode 0042\nim Wert von 25,- €\nGültig vom 01.12.2026 bis 30.11.2029`,
    ],
    [
      'in French',
      `N° de carte : ${NUMBER}\nCode confidentiel : 0042\nSolde : 25,00 €\nValable jusqu'au 30 nov. 2029`,
    ],
    [
      'in Spanish',
      `Número de tarjeta ${NUMBER}\nClave 0042\nImporte 25 euros\nCaduca el 30 de noviembre de 2029`,
    ],
    ['misread', `Cord Number ${NUMBER}\nSecuritycode 0042\nBalanee $25\nGiltighis: 30.11.2029`],
  ])('%s', (_, text) => expect(read(text)).toMatchObject(FIELDS));
});

test.each([
  'Order number: 956-2310530-6864152',
  'Your order #123456789012 has shipped',
  'Seq 599572 Event 1890',
  'Serial number: 987984855390',
  'Tracking number: 9400111899223197',
  'Questions? 1-800-555-0122',
  '+44 20 7946 0411',
  'Issued 12/30/2026',
  'Valid from 03/01/2027',
  'Expires 24 months from purchase',
  'Open 24/7',
  'Scratch off to reveal PIN',
  'Never share your PIN. Call 0808 157 0369.',
  'A plastic copy can be mailed for a\n$2.00 fee.',
  'A fee of\n$2.95 applies.',
  'Load any value from $10 - $500',
  'ZIP code 94105',
  'Versandkostenfrei ab 29 €.',
  'Gratuit dès 49 €',
  'Gratis a partir de 30 €',
  'Max. $500',
  'Mo. - Fr. 9.00 - 18.00',
  'Not valid before 03/15/2027',
  'Valid for 12 months from 03/15/2027',
  'Paid with card no. XXXX XXXX XXXX 4242',
  'Loyalty card number 634004024012345678',
  'Rechnungsnummer 123456789012',
  'SIRET 595 830 961 00001',
  'Forgot your PIN? Text 60777',
])('finds no field in "%s"', (text) => {
  const { retailer, ...fields } = read(`# Bookshop\n${text}`);
  expect([retailer, fields]).toEqual(['Bookshop', {}]);
});

describe('the card number', () => {
  test.each([
    ['0035 7188 0042 1937', [], '0035718800421937'],
    ['Claim code: WTR4-9TUBXN-8K67', [], 'WTR4-9TUBXN-8K67'],
    ['Claim code: JBMY XNHT CQAC VPJR', [], 'JBMYXNHTCQACVPJR'],
    ['Voucher code: KTWQPLMXHD', [], doubtful('KTWQPLMXHD')],
    ['GIFT CARD 6035 7188 0042 1937', [], NUMBER],
    ['Claim code: WTR4-9TUBSN-8567', [], doubtful('WTR4-9TUBSN-8567')],
    ['6035 7188~ 0042 1937', [], doubtful(NUMBER)],
    ['6035 7188 OO42 1937', [], doubtful(NUMBER)],
    ['6035 7188 0042 1&37', [], doubtful('6035718800421')],
    ['6035 7188~ 0042 1937', [NUMBER], NUMBER],
    ['6035 7188~ 0042 1937', [`794568${NUMBER}`], NUMBER],
    ['6035 7188 8042 1937', [NUMBER], doubtful(NUMBER)],
    ['6035 7188 8042 1937', [`794568${NUMBER}`], doubtful(NUMBER)],
    ['6035 7188 0042', [NUMBER], doubtful('603571880042')],
    ['6035 7188 0042 1937', ['443336090084393455'], NUMBER],
    [`443336090084393455\n\n\nCard number: ${NUMBER}`, ['443336090084393455'], NUMBER],
    ['Gift card', [NUMBER], undefined],
  ])('%s beside the barcodes %j', (text, values, expected) => {
    expect(read(text, { barcodes: values.map(code128) }).cardNumber).toEqual(expected);
  });

  test('trusts a faint barcode only if the print confirms it, and never over the print', () => {
    const beside = (value) =>
      read(`Card number ${NUMBER}`, { barcodes: [{ ...code128(value), isFaint: true }] });
    expect(beside(NUMBER).barcodeValue).toBe(NUMBER);
    expect(beside('6035718800421147')).toMatchObject({
      cardNumber: doubtful(NUMBER),
      barcodeValue: doubtful('6035718800421147'),
    });
  });

  test('is doubtful after an unknown label', () => {
    expect(read('Booking 123456789012').cardNumber).toEqual(doubtful('123456789012'));
  });

  describe('beside an EAN-13', () => {
    const barcodes = [{ value: '4006381333931', format: 'EAN13' }];

    test('is the other unlabelled number, highlighted', () => {
      expect(read(`4 006381 333931\n\n${NUMBER}`, { barcodes }).cardNumber).toEqual(doubtful(NUMBER));
    });

    test('is the EAN-13, highlighted, if the card prints no other number', () => {
      expect(read('4 006381 333931', { barcodes }).cardNumber).toEqual(doubtful('4006381333931'));
    });
  });

  test('picks its own barcode from among a price code and a link', () => {
    const barcodes = [
      { value: '4006381333931', format: 'EAN13' },
      { value: 'https://shop.example/app', format: 'QR' },
      code128(NUMBER),
    ];
    expect(read(`Card number ${NUMBER}`, { barcodes })).toMatchObject({
      barcodeValue: NUMBER,
      barcodeFormat: 'CODE128',
    });
  });
});

test.each(['NIP 0042', 'Grattez ici 0042', 'Hier rubbeln\n0042', "Code d'activation : 0042"])(
  'the PIN in "%s"',
  (text) => expect(read(`Card number ${NUMBER}\n${text}`).pin).toBe('0042'),
);

test.each([
  ['$1,250.00', US, 125000, 'USD'],
  ['1.250,00 €', US, 125000, 'EUR'],
  ['Saldo: 37 , 50 €', US, 3750, 'EUR'],
  ['Value: $1 5.00', US, 1500, 'USD'],
  ['CHF 80.-', US, 8000, 'CHF'],
  ['Fr. 30.-', US, 3000, 'CHF'],
  ['12€50', US, 1250, 'EUR'],
  ['Mia schenkt dir 75 € zum Shoppen.', US, 7500, 'EUR'],
  ['50 dollars', US, 5000, 'USD'],
  ['Restguthaben EUR          150,63', US, 15063, 'EUR'],
  ['Anbei erhalten Sie Ihren Gutschein im Wert von 60\nEuro.', US, 6000, 'EUR'],
  ['Win $500!', US, doubtful(50000), 'USD'],
  ['JPY 5,000', US, 5000, 'JPY'],
  ['$40 CAD', US, 4000, 'CAD'],
  ['$40', { dateOrder: 'dmy', currency: 'AUD' }, 4000, 'AUD'],
  ['$40', UK, 4000, doubtful('USD')],
  ['Original value $50.00\nRemaining balance $12.35', US, 1235, 'USD'],
  ['Maya has sent you a $75.00 Bookshop gift card', US, 7500, 'USD'],
  ['3745€', US, doubtful(374500), 'EUR'],
  ['$25   $50', US, doubtful(2500), 'USD'],
  ['Balance 12.50', US, doubtful(1250), undefined],
])('the amount in "%s"', (text, hints, balanceMinor, currency) => {
  const fields = read(text, { hints });
  expect([fields.balanceMinor, fields.currency]).toEqual([balanceMinor, currency]);
});

test.each([
  ['Expires 2030-09-03', UK, '2030-09-03'],
  ['Expires 02/28', US, '2028-02-29'],
  ['Expires end of March 2030', US, '2030-03-31'],
  ['EXP 31DEC29', US, '2029-12-31'],
  ['Expires 22/05/2029', US, '2029-05-22'],
  ['Expires 03/04/2030', US, doubtful('2030-03-04')],
  ['Expires 03/04/2030', UK, doubtful('2030-04-03')],
  ['£20\nExpires 03/04/2030', US, doubtful('2030-04-03')],
  ['Issued 30/12/2026\nExpires 03/04/2030', US, '2030-04-03'],
  ['Válida hasta 03/04/2030', US, '2030-04-03'],
  ['Valid 01/15/2027 - 01/15/2029', US, '2029-01-15'],
  ['Validité : du 15/01/2027 au 15/01/2029', US, '2029-01-15'],
  ['Be sure to spend it before 9 Aug\n2030. Enjoy!', US, '2030-08-09'],
  ['Void after 11/30/2029', US, '2029-11-30'],
  ['Canjear antes del 30-11-2029', US, '2029-11-30'],
  ['Sale ends 02/14/2027', US, doubtful('2027-02-14')],
  ['Expires 11/30/2025', US, doubtful('2025-11-30')],
  ['11/30/2029', US, doubtful('2029-11-30')],
  ['11/30/2026', US, undefined],
  ['Expires 02/30/2029', US, undefined],
  ['This card does not expire\nJan 4, 2027', US, undefined],
])('the expiry in "%s"', (text, hints, expected) =>
  expect(read(text, { hints }).expiresOn).toEqual(expected),
);

test.each([
  ['# Gutschein\n# Café Tannwiesel', 'Café Tannwiesel'],
  ["# MARLO'S DINER\nGIFT CARD", "Marlo's Diner"],
  ['# Librairie du Canal', 'Librairie du Canal'],
  ['Utilisable dans tous les magasins Librairie du Canal en France.', doubtful('Librairie du Canal')],
  ['# Frohe Weihnachten', undefined],
  ['# Certificado de Regalo\n# Paper Heron', 'Paper Heron'],
  ['# Paper Heron\n\n\n# Refund Slip', doubtful('Paper Heron')],
  ['# Paper Heron\n# www. paperheron. example', 'Paper Heron'],
  ['# H&M', 'H&M'],
  ['# Juniper\n# Lane Spa', 'Juniper Lane Spa'],
  ['# Your Paper Heron gift card', 'Paper Heron'],
  ['# Your Paper Heron eGift card has arrived!', doubtful('Paper Heron')],
  ['# Happy Birthday!\nFrom: Paper Heron <gifts@paperheron.example>\nTo: Priya Raman', 'Paper Heron'],
  ['# Merry Christmas\nPriya Raman\nPaper Heron\ngifts@paperheron.example', 'Paper Heron'],
  ['# Gift Card\nRedeemable for goods at Paper Heron stores and online.', doubtful('Paper Heron')],
  ['# Faper~ Heron\nThis card is issued by Paper Heron and cannot be resold.', 'Paper Heron'],
  ['# Gift Card\n# Thank you', undefined],
])('the retailer in "%s"', (text, expected) => {
  expect(read(`${text}\nCard number ${NUMBER}\nPIN 0042\nExpires 11/29`).retailer).toEqual(expected);
});

test('whatever the text, each field that is found has a confidence from 0 to 1, and no other has', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      'PIN',
      'Card no',
      'Expires',
      'Value',
      '$',
      '€',
      '11/29',
      '0042',
      NUMBER,
      'Gift card',
      'May',
      '\n',
      '  ',
    ),
    fc.string({ unit: 'grapheme', maxLength: 6 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
      const { confidences, ...fields } = extractFields(
        { lines: linesOf(pieces.join(' ')), barcodes: [] },
        US,
        TODAY,
      );
      expect(Object.keys(confidences).sort()).toEqual(
        Object.keys(fields)
          .filter((name) => fields[name] !== null)
          .sort(),
      );
      expect(
        Object.values(confidences).filter((confidence) => !(confidence >= 0 && confidence <= 1)),
      ).toEqual([]);
    }),
    { seed: 6, numRuns: 200 },
  );
});

test('the topmost of two equally large headings is the retailer', () => {
  const text = `# Foxglove Florist\nCard no. ${NUMBER}\nPIN 0042\nValue $25\n# Afternoon Treat`;
  expect(read(text).retailer).toEqual(doubtful('Foxglove Florist'));
});

test('a word that qualifies a label is not a retailer', () => {
  expect(read(`Reward amount   $25\nCard no. ${NUMBER}`).retailer).toBeUndefined();
});

test('the previous balance on a receipt is ignored', () => {
  expect(read('Previous balance   $0.00\nNew balance        $30.00').balanceMinor).toBe(3000);
});

test('an ordinal indicator misread as 9 does not become part of the card number', () => {
  expect(read(`N.9 ${NUMBER}`).cardNumber).toBe(NUMBER);
});
