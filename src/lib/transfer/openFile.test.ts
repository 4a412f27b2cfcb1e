import { zipSync } from 'fflate';
import { localWallet } from '../../../dev/accounts/localWallet';
import { seededRandom } from '../../../dev/random';
import { readAnyFile } from '../../../dev/transfer/importReport';
import frozen from '../../../test/fixtures/backup-format-1.json';
import { benchCards } from '../../../dev/bench/wallets';
import { regionOf } from '../cards/region';
import { UserError } from '../userError';
import { fromUtf8, toUtf8 } from '../vault/crypto';
import { readContent } from './backupContent';
import { MAX_FILE_BYTES } from './files';
import { sortAgainst } from './preview';

const read = (file) => readAnyFile(typeof file === 'string' ? toUtf8(file) : file, regionOf('en-US'));

const CATIMA = [
  '2',
  '',
  '_id',
  'Presents',
  '',
  '_id,store,note,expiry,balance,balancetype,cardid,barcodeid,barcodetype,archive',
  `1,Bookshop,"one\n\ntwo",${Date.UTC(2027, 2, 31)},12.345,KWD,00123,,CODE_128,0`,
  `2,Grocer,,${new Date(2027, 2, 31, 23, 59, 1).getTime()},0,,77,036000291452,UPC_A,1`,
  '3,Airline,,,150,,88,,AZTEC,0',
  '4,Cinema,,,0,EUR,99,,,0',
  '',
  'cardId,groupId',
  '1,Presents',
].join('\r\n');
const mtime = new Date(2027, 0, 7);
const zipped = (files) => zipSync(files, { mtime });
const CATIMA_ZIP = zipped({ 'card_1_front.png': new Uint8Array(9), 'catima.csv': toUtf8(CATIMA) });

describe('Catima', () => {
  test.each([
    ['CSV', CATIMA],
    ['zip', CATIMA_ZIP],
  ])('version 2 as a %s', async (_, file) => {
    expect(await read(file)).toMatchObject({
      cards: [
        {
          cardNumber: '00123',
          barcodeValue: '00123',
          barcodeFormat: 'CODE128',
          balanceMinor: 12_345,
          currency: 'KWD',
          expiresOn: '2027-03-31',
          notes: 'one\n\ntwo',
        },
        {
          barcodeValue: '0036000291452',
          barcodeFormat: 'EAN13',
          balanceMinor: null,
          expiresOn: '2027-03-31',
          status: 'archived',
        },
        { barcodeValue: '88', barcodeFormat: 'NONE', balanceMinor: null },
        { barcodeValue: null, barcodeFormat: 'NONE', status: 'empty' },
      ],
      problems: [
        { row: 9, leftOut: false, message: expect.stringContaining('150 points') },
        { row: 9, leftOut: false, message: expect.stringContaining('AZTEC') },
      ],
    });
  });

  test('a number that a spreadsheet has grouped is pointed out', async () => {
    const { problems } = await read('_id,store,cardid\n1,Spa,"12,345"');
    expect(problems).toMatchObject([{ row: 2, message: expect.stringContaining('like an amount') }]);
  });

  test('version 1, whatever the order of its columns', async () => {
    const { cards } = await read('cardid,barcodetype,_id,store\n0042,QR_CODE,1,Spa');
    expect(cards).toMatchObject([{ retailer: 'Spa', barcodeValue: '0042', barcodeFormat: 'QR' }]);
  });
});

function withClaimedSize(zip, size) {
  const view = new DataView(zip.buffer);
  view.setUint32(view.getUint32(zip.length - 6, true) + 24, size, true);
  return zip;
}

const rows = (count) =>
  `Store,Number\n${Array.from({ length: count }, (_, i) => `A,${1000 + i}`).join('\n')}`;

test.each([
  ['an empty file', '', 'is empty'],
  ['a letter', 'Dear Ada\nThank you', 'holds no table'],
  ['a header alone', 'Store,Number\n', 'no cards'],
  ['an open quotation mark', 'Store,Number\nA,1001\n"B,2002\nC,3003', 'Row 3 has a quotation mark'],
  ['Windows-1252', Buffer.from('Store,Number\nCafé,1001', 'latin1'), 'save it as “CSV UTF-8”'],
  ['UTF-16', Buffer.from('\ufeffStore,Number\nA,1001', 'utf16le'), 'not UTF-8'],
  ['UTF-16 without its mark', Buffer.from('Store,Number\nA,1001', 'utf16le'), 'not UTF-8'],
  ['a workbook', zipped({ 'xl/workbook.xml': new Uint8Array(1) }), 'This is a workbook'],
  ['another zip', zipped({ 'cat.png': new Uint8Array(1) }), 'no catima.csv'],
  ['a zip with a password', CATIMA_ZIP.map((byte, i) => (i === 6 ? byte | 1 : byte)), 'password'],
  ['half a zip', CATIMA_ZIP.slice(0, 200), 'damaged or incomplete'],
  ['a newer Catima', CATIMA.replace('2', '3'), 'newer Catima'],
  ['over 20 MB', new Uint8Array(MAX_FILE_BYTES + 1), 'more than 20 MB'],
  [
    'over 20 MB unzipped',
    withClaimedSize(
      zipped({ 'catima.csv': seededRandom(1).fill(new Uint8Array(30_000)) }),
      MAX_FILE_BYTES + 1,
    ),
    'more than 20 MB',
  ],
  ['5,001 cards', rows(5_001), 'more than 5,000 cards'],
  ['an endless line', ','.repeat(200_000), 'far too long'],
])('%s is refused with its cause', async (_, file, message) => {
  await expect(read(file)).rejects.toThrow(message);
});

test('5,000 cards are read', async () => {
  expect((await read(rows(5_000))).cards).toHaveLength(5_000);
});

describe('a mangled file is refused in words, or gives cards that can all be saved', () => {
  const PIECES = [...'",;\t\n\r-./:0 9€$=\'({[', '""', 'E+', '9'.repeat(20), 'Total', 'null', '\u0301'];
  const SHEET =
    'Title\nLaden;Nr;PIN;Wert (€);Gültig bis;Status;EAN\nA;0123;42;1.250,00;31.12.27;leer;036000291452\n"B;b";AB-1234;;$5;1 Mar 2028;;\nC;7788;;1.234;1/2/28;x;\nTotal;;;9';
  const CONTENT = JSON.stringify({
    cards: benchCards(2, 1).map((card) => ({ ...card, history: card.history.slice(0, 2) })),
    preferences: { primaryCurrency: 'EUR', defaultOffsets: [7] },
  });
  async function readDecrypted(bytes) {
    return readContent(
      await Promise.resolve(fromUtf8(bytes))
        .then(JSON.parse)
        .catch(() => undefined),
    );
  }

  test.each([
    ['spreadsheet', toUtf8(SHEET), read],
    ['Catima table', toUtf8(CATIMA), read],
    ['Catima zip', CATIMA_ZIP, read],
    ['sealed backup', toUtf8(JSON.stringify({ ...frozen, content: 'AAAA' })), read],
    ['decrypted backup', toUtf8(CONTENT), readDecrypted],
  ])('%s', async (_, original, reader) => {
    const random = seededRandom(11);
    for (let run = 0; run < 400; run++) {
      const bytes = [...original];
      for (let edits = 1 + random.below(3); edits > 0; edits--) {
        const inserted = random.chance(0.8) ? toUtf8(random.pick(PIECES)) : [random.below(256)];
        bytes.splice(random.below(bytes.length), random.pick([0, 1, inserted.length, 6]), ...inserted);
      }
      const reading = await reader(Uint8Array.from(bytes)).catch((error) =>
        expect(error).toBeInstanceOf(UserError),
      );
      if (!reading) continue;
      const wallet = await localWallet();
      await wallet.addCards([...sortAgainst(wallet, reading.cards).fresh.values()]);
      expect(wallet.snapshot.cards).toMatchObject(reading.cards.map(({ past, position, ...card }) => card));
    }
  });
});
