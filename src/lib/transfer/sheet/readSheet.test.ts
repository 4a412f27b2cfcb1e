import { regionOf } from '../../cards/region';
import { toUtf8 } from '../../vault/crypto';
import { openFile, readTableFile } from '../openFile';

const read = (text, locale = 'en-US', corrections = {}) =>
  readTableFile(openFile(toUtf8(text)), { ...regionOf(locale), reminderOffsets: [7, 1] }, corrections);
const column = (header, cells, separator = ',') =>
  [['Store', 'Number', header], ...cells.map((cell, i) => ['Shop', 1000 + i, `"${cell}"`])]
    .map((row) => row.join(separator))
    .join('\n');
const problem = (row, words, leftOut = true) => ({ row, leftOut, message: expect.stringContaining(words) });
const valuesOf = ({ cards }, name) => cards.map((card) => card[name]);

describe('the table', () => {
  const HEADER = 'Store,Card #,PIN,Balance,Expiry,Notes';
  const BODY = 'Café Noir,00123456,0042,18.50,2028-03-31,"one\n\ntwo"\nBooks,AB-1234,,5,never,';
  const CLEAN = `${HEADER}\n${BODY}`;
  const CARDS = [
    {
      retailer: 'Café Noir',
      cardNumber: '00123456',
      pin: '0042',
      balanceMinor: 1850,
      expiresOn: '2028-03-31',
      notes: 'one\n\ntwo',
      reminderOffsets: [7, 1],
    },
    { retailer: 'Books', cardNumber: 'AB-1234', pin: null, balanceMinor: 500, neverExpires: true },
  ];

  test.each([
    ['nothing unusual', CLEAN],
    ['Windows line ends and a byte-order mark', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
    ['mixed line ends', CLEAN.replace('\n', '\r')],
    ['semicolons and a separator line', `sep=;\n${CLEAN.replaceAll(',', ';').replace('18.50', '18,5')}`],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['spaces after the separators', CLEAN.replaceAll(',', ', ')],
    ['decomposed accents and no-break spaces', CLEAN.normalize('NFD').replaceAll(' ', '\u00a0')],
    ['a title, empty rows and a total', `My cards, 2027\n\n${CLEAN}\n,,,,,\nTotal,,,23.50,,`],
    ['a sum without a label', `${CLEAN}\n,,,$23.50,,`],
    ['a line saved as one cell', CLEAN.replace(/Books.*/, '"$&"')],
    ['a total that also sums the numbers', `${CLEAN}\nSumme,123456,42,23.50,,`],
    ['units and a repeated header', `${HEADER}\n,,,$,YYYY-MM-DD,\n${BODY}\n${HEADER}`],
    ['numbers kept as text', CLEAN.replace('00123456', '="00123456"').replace('0042', "'0042")],
    ['other English names', `SHOP,Gift card no.,Code,Remaining,Valid until,Comments\n${BODY}`],
    ['German names', `Geschäft,Gutschein-Nr.,PIN,Restguthaben,Gültig bis,Bemerkung\n${BODY}`],
    ['French names', `Enseigne,N° de carte,Code confidentiel,Solde,Valable jusqu’au,Remarques\n${BODY}`],
    ['Spanish names', `Tienda,Código,Clave,Importe,Fecha de caducidad,Notas\n${BODY}`],
  ])('with %s gives the same cards', async (_, text) => {
    expect(await read(text)).toMatchObject({ cards: CARDS, problems: [], questions: [] });
  });

  test.each([
    ['#,Card,Code\n1,Forever 21,AQ12-BX99', { retailer: 'Forever 21', cardNumber: 'AQ12-BX99', pin: null }],
    ['Name,Store,Card\nAnn,Total,12345', { retailer: 'Total', cardNumber: '12345' }],
    ['Store,Code,Amount,Remaining\nSpa,7788,50,20', { balanceMinor: 2000 }],
    ...['Left to spend', 'noch offen', 'Reste à dépenser', 'Queda', 'New balance'].map((left) => [
      `Store,Code,Balance,${left}\nSpa,7788,50,20`,
      { balanceMinor: 2000 },
    ]),
    ['Store,Code,Balance (original),Amount (current)\nSpa,7788,50,20', { balanceMinor: 2000 }],
    ['Store,Code,Value,Price paid,Days left\nSpa,7788,50,45,12', { balanceMinor: 5000 }],
    ['Store,Code,Value,Notes\nSpa,7788,"12,50"', { balanceMinor: 1250 }],
    ['Minorista,Código,PIN\nSpa,7788,123', { retailer: 'Spa', pin: '123' }],
    ['Store,Code,Expiry,Status\nSpa,7788,2020-03-31,Expired', { status: 'active' }],
    ['Store,Code,Barcode type\nSpa,603 571 880,QR', { cardNumber: '603 571 880', barcodeValue: '603571880' }],
    ['All in EUR\nStore,Code,Amount\nSpa,7788,50', { currency: 'EUR' }],
    ['Store,Code,Wert in CHF\nSpa,7788,50', { currency: 'CHF' }],
    ['Store,Code,Used\nSpa,7788,yes', { status: 'empty' }],
    ['Store,Code,Active\nSpa,7788,no', { status: 'archived' }],
    ['Store,UPC\nSpa,036000291452', { barcodeValue: '0036000291452', barcodeFormat: 'EAN13' }],
  ])('%j is understood', async (text, card) => {
    expect(await read(text)).toMatchObject({ cards: [card], problems: [] });
  });

  test.each([
    ['Spa,,,5,,', 'no card number'],
    [',7788,,5,,', 'no retailer'],
    ['Spa,6.03628E+18,,5,,', 'damaged by a spreadsheet'],
    ['Spa,#REF!,,5,,', 'spreadsheet error'],
    ['Spa,7788,12345678901234567,5,,', 'at most 16'],
    ['Spa,7788,,18,50,,', 'split at its comma'],
    ['Spa,7788,,5,,from Ann, with love', 'more cells'],
    ['BOOKS,ab 1234,,5,,', 'same card as in row 3'],
    ['Shop,Value,Code\nSpa,5,7788', 'other columns starts here'],
  ])('the row %j is named and the others are read', async (row, words) => {
    expect(await read(`${CLEAN}\n${row}`)).toMatchObject({ cards: CARDS, problems: [problem(4, words)] });
  });

  test.each([
    [column('Date', ['2028-03-31']), null, 'If it holds the expiry'],
    [column('Balance (cents)', ['500']), null, 'counts cents'],
    [column('Loaded', ['5.00']), null, 'If it holds the balance'],
    [column('Lasts', ['never', 'never', '12.2027']), null, 'If it holds the expiry'],
    ['Store,Code,Value,Today\nSpa,7788,50,20', null, 'the balance that is left'],
    ['Store,Code,Expiry,New expiry\nSpa,7788,2028-03-31,2028-01-31', null, 'column for Expiry'],
    ['Store,Code,Amount,Notes\nSpa,7788,$1,250.00', 2, '“$1,250.00”, split at its comma'],
    [column('PIN', ['4821', '912']), 3, 'dropped zeros'],
    [column('PIN', ['8 812']), 2, 'like an amount'],
    [column('PIN', ['42']), 2, 'dropped zeros'],
    [column('Status', ['Expired']), 2, 'goes to Archived'],
    ['Store,Code,Balance,Balance\nSpa,7788,5,6', null, 'could also be the column for Balance'],
    ['Card #,Store,Code\n1,Spa,7788', null, 'Card number, which “Code” is taken for'],
    ['Store,Code,Amount,Spent\nSpa,7788,50,20', null, 'not taken off'],
    ['Store,Code\nSpa,6036281234567890000', 2, 'into zeros'],
    [column('Balance', ['€5', '6']), 3, 'taken as USD'],
    [column('Status', ['lost']), 2, 'counts as active'],
    ['Store,Code\nCafÃ©,7788', 2, 'garbled'],
  ])('%j is imported with a word of caution', async (text, row, words) => {
    expect((await read(text)).problems).toMatchObject([problem(row, words, false)]);
  });

  test('cards of the retailer Total, or with that word in a note, are not taken for totals', async () => {
    const text =
      'Store,Card #,Notes\nSpa,7000000000000001,\nZoo,7000000000000002,Total\nTotal,5001,\nTotal,5002,';
    expect(valuesOf(await read(text), 'retailer')).toEqual(['Spa', 'Zoo', 'Total', 'Total']);
  });

  test('16-digit numbers are doubted when every one of them ends in a zero', async () => {
    const text = 'Store,Code\nSpa,6035718800421930\nZoo,6006491234567810';
    expect((await read(text)).problems).toMatchObject([2, 3].map((row) => problem(row, 'into zeros', false)));
    expect((await read(`${text}\nGym,6006491234567811`)).problems).toEqual([]);
  });

  test('a number formatted as an amount keeps only its digits', async () => {
    expect(await read('Store;Card #;PIN\nSpa;5.551.234;1234.0')).toMatchObject({
      cards: [{ cardNumber: '5551234', pin: '1234' }],
      problems: [problem(2, '5.551.234', false), problem(2, '1234.0', false)],
    });
  });

  test('a card sorted above the header is named', async () => {
    expect((await read(`Spa,778899,,5,,\n${CLEAN}`)).problems).toMatchObject([
      problem(1, 'above the column names'),
    ]);
  });

  test('a file without a header is read once its columns are chosen', async () => {
    const text = 'Spa;778899;5,50\nZoo;112233;7';
    expect(await read(text)).toMatchObject({ cards: [], problems: [problem(null, 'no header row')] });
    const { cards } = await read(text, 'en-US', {
      roles: ['retailer', 'cardNumber', 'balance'],
      currency: 'CHF',
    });
    expect(cards).toMatchObject([
      { retailer: 'Spa', balanceMinor: 550, currency: 'CHF' },
      { retailer: 'Zoo' },
    ]);
  });
});

describe('expiry dates', () => {
  test.each(
    '2028/3/31|20280331|3/31/28|31.03.2028|31-Mar-28|Friday, March 31st, 2028|31. März 2028|ven. 31 mars 2028|31 de marzo de 2028|03/28|Mar-28|2028-03|46843|3/31/2028 12:00:00 AM|2028-03-31T00:00:00Z'.split(
      '|',
    ),
  )('%s is 31 March 2028', async (cell) => {
    expect(await read(column('Expiry', [cell]))).toMatchObject({
      cards: [{ expiresOn: '2028-03-31' }],
      questions: [],
    });
  });

  test.each(['No expiry', 'unbegrenzt', 'jamais', 'sin caducidad'])('%s means never', async (cell) => {
    expect(valuesOf(await read(column('Expiry', [cell])), 'neverExpires')).toEqual([true]);
  });

  test.each(['2028-02-30', '31/03', '12/05', '28-Mar', 'Mar 28', '2028', '24 months'])(
    '%s is refused',
    async (cell) => {
      expect(await read(column('Expiry', [cell]))).toMatchObject({ cards: [], problems: [problem(2, cell)] });
    },
  );

  test.each([
    ['Expiry', ['01/02/2028', '31/03/2028'], 'en-US', '2028-02-01'],
    ['Expiry', ['01/02/2028', '03/31/2028'], 'en-GB', '2028-01-02'],
    ['Expiry', ['01.02.2028', '03.31.2028'], 'de-DE', '2028-01-02'],
    ['Expiry', ['01.02.2028'], 'de-DE', '2028-02-01'],
    ['Expiry (JJ/MM/AAAA)', ['01/02/2028'], 'en-US', '2028-02-01'],
  ])('%s with %j in %s needs no question', async (header, cells, locale, first) => {
    const { cards, questions } = await read(column(header, cells), locale);
    expect([cards[0].expiresOn, questions]).toEqual([first, []]);
  });

  test('“Dez 27” is a month where spreadsheets write it so', async () => {
    const reading = await read(column('Gültig bis', ['Dez 27', 'Feb 28']), 'de-DE');
    expect(valuesOf(reading, 'expiresOn')).toEqual(['2027-12-31', '2028-02-29']);
  });

  test('a month and a year in columns of their own are not dropped in silence', async () => {
    const { problems } = await read('Store,Code,CVV,Value,Exp month,Exp year\nVisa,4111,123,5,3,2028');
    expect(problems).toContainEqual(expect.objectContaining(problem(2, 'The expiry “3”')));
  });

  test('an order that the column leaves open is asked for', async () => {
    const text = column('Expiry', ['01/02/2028', '05/05/2028', '03/04/2028']);
    expect((await read(text)).questions).toMatchObject([
      { topic: 'dateOrder', rows: [2, 4], options: [{ label: 'Jan 2, 2028' }, { label: '1 Feb 2028' }] },
    ]);
    const answered = await read(text, 'en-US', { dateOrder: 'dmy' });
    expect(valuesOf(answered, 'expiresOn')).toEqual(['2028-02-01', '2028-05-05', '2028-04-03']);
  });
});

describe('balances', () => {
  test.each([
    ['$1,000', 'en-US', 100_000, 'USD'],
    ['$5', 'en-CA', 500, 'CAD'],
    ['$18.50 CAD', 'en-US', 1850, 'CAD'],
    ['2\u202f500,75 €', 'en-US', 250_075, 'EUR'],
    ['2,500.75', 'de-DE', 250_075, 'EUR'],
    ['12€50', 'fr-FR', 1250, 'EUR'],
    ['Fr. 25.–', 'de-DE', 2500, 'CHF'],
    ['¥5,000', 'de-DE', 5000, 'JPY'],
    ['KWD 12.345', 'de-DE', 12_345, 'KWD'],
    ['100 kr', 'sv-SE', 10_000, 'SEK'],
    ['18.499999999999996', 'en-US', 1850, 'USD'],
    ['$ -', 'en-US', 0, 'USD'],
    ['-3.55271E-15', 'en-US', 0, 'USD'],
    ['($0.00)', 'en-US', 0, 'USD'],
    ['n/a', 'en-US', null, 'USD'],
  ])('%s in %s', async (cell, locale, balanceMinor, currency) => {
    expect(await read(column('Balance', [cell]), locale)).toMatchObject({
      cards: [{ balanceMinor, currency }],
      questions: [],
    });
  });

  test.each([
    ['-5', 'negative'],
    ['($5.00)', 'negative'],
    ['¥18.75', 'no decimals'],
    ['12.345', 'at most 2 decimals'],
    ['about 20', 'not an amount'],
    ['20%', 'not an amount'],
    ['100 kr', 'SEK, NOK, DKK and ISK'],
  ])('%s is refused', async (cell, words) => {
    expect(await read(column('Balance', [cell]))).toMatchObject({ cards: [], problems: [problem(2, words)] });
  });

  test('a sign that contradicts the currency column is refused', async () => {
    expect((await read('Store,Code,Value,Currency\nSpa,7788,£5,EUR')).problems).toMatchObject([
      problem(2, 'EUR'),
    ]);
  });

  test('“1.250” is settled by its column, or else by the user', async () => {
    expect(await read(column('Balance', ['1.250', '7,5']))).toMatchObject({
      cards: [{ balanceMinor: 125_000 }, { balanceMinor: 750 }],
      questions: [],
    });
    const open = column('Balance (KWD)', ['1.250'], ';');
    expect((await read(open)).questions).toMatchObject([{ topic: 'decimalMark', rows: [2] }]);
    expect(valuesOf(await read(open, 'en-US', { decimalMark: '.' }), 'balanceMinor')).toEqual([1250]);
    expect(valuesOf(await read(open, 'en-US', { decimalMark: ',' }), 'balanceMinor')).toEqual([1_250_000]);
  });
});
