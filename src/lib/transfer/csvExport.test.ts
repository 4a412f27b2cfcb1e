import fc from 'fast-check';
import Papa from 'papaparse';
import { localWallet, sampleCard } from '../../../dev/accounts/localWallet';
import { readAnyFile } from '../../../dev/transfer/importReport';
import { anyContent, walletHolding } from '../../../test/fakes/anyWallet';
import { numberOf } from '../cards/numbers';
import { inStackOrder } from '../cards/order';
import { regionOf } from '../cards/region';
import { toUtf8 } from '../vault/crypto';
import { csvFile } from './csvExport';
import { sortAgainst } from './preview';

const TODAY = '2027-01-07';
const REGIONS = ['en-US', 'de-DE', 'fr-FR', 'es-MX', 'ja-JP'].map(regionOf);

async function csvOf(...changes) {
  const wallet = await localWallet();
  await wallet.addCards(changes.map(sampleCard));
  return csvFile(wallet.snapshot.cards, TODAY).text;
}

test('has the stated columns, and tells no balance from an empty card', async () => {
  const text = await csvOf(
    { expiresOn: '2027-03-31', pin: '0042', notes: 'a "b", c' },
    { retailer: 'Cinema', balanceMinor: 0 },
    { retailer: 'Spa', cardNumber: null, barcodeValue: '0099', balanceMinor: null },
  );
  expect(text.split('\r\n')).toEqual([
    'retailer,cardNumber,pin,balance,currency,expiresOn,status,notes',
    'Bookshop,6035718800421937,0042,50.00,USD,2027-03-31,active,"a ""b"", c"',
    'Cinema,6035718800421937,,0.00,USD,,empty,',
    'Spa,0099,,,USD,,active,',
    '',
  ]);
});

test('starts with a byte-order mark only when Excel needs one', async () => {
  expect(await csvOf({ retailer: 'Café' })).toMatch(/^\ufeffretailer/);
  expect(await csvOf({ retailer: "'t Hoekje" })).toMatch(/^retailer.*\r\n't Hoekje,/);
});

test('a number that a spreadsheet damaged in our own file is refused', async () => {
  const resaved = (await csvOf({})).replace('6035718800421937', '6.03572E+15');
  expect(await readAnyFile(toUtf8(resaved), REGIONS[0])).toMatchObject({
    cards: [],
    problems: [{ row: 2, message: expect.stringContaining('damaged by a spreadsheet') }],
  });
});

test('our own file is doubted like any other once a spreadsheet has saved it', async () => {
  const resaved = (await csvOf({ pin: '0042' })).replace('0042,50.00', '42,50');
  expect((await readAnyFile(toUtf8(resaved), REGIONS[0])).problems).toMatchObject([
    { row: 2, message: expect.stringContaining('dropped zeros') },
  ]);
});

test('a spreadsheet that splits at semicolons and line ends finds no formula either', async () => {
  const notes = "a;=1+1;'=2\n@SUM(A1)\n- socks (blue)";
  const text = await csvOf({ notes });
  expect(text).toContain("a;'=1+1;''=2\n'@SUM(A1)\n- socks (blue)");
  expect((await readAnyFile(toUtf8(text), REGIONS[1])).cards).toMatchObject([{ notes }]);
});

test('any wallet holds no formula, and reads back exactly in any region', async () => {
  const columnsOf = (card) => [
    card.retailer,
    numberOf(card),
    card.pin,
    card.balanceMinor,
    card.currency,
    card.expiresOn,
    card.status,
    card.notes,
  ];
  await fc.assert(
    fc.asyncProperty(anyContent, fc.constantFrom(...REGIONS), async (content, region) => {
      const wallet = await walletHolding(content);
      const { text } = csvFile(wallet.snapshot.cards, TODAY);
      const cells = Papa.parse(text, { delimiter: ',', newline: '\r\n' }).data.flat();
      expect(cells.filter((cell) => /^\s*[=+\-@＝]/.test(cell))).toEqual([]);

      const { cards, problems, questions } = await readAnyFile(toUtf8(text), region);
      expect([...problems, ...questions]).toEqual([]);
      expect(cards.map(columnsOf)).toEqual(inStackOrder(wallet.snapshot.cards, TODAY).map(columnsOf));
      expect(sortAgainst(wallet, cards).held).toEqual(cards);
    }),
    { seed: 7, numRuns: 200 },
  );
});
