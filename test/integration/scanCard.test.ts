import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { connect } from '@/lib/supabase/client';
import { createAccount } from '../../dev/accounts/testAccount';
import { callScan } from '../../dev/scan/callScan';
import { testServer } from '../../dev/supabase/localServer';
import { DOUBTFUL_BELOW, MAX_SCAN_BYTES } from '../../supabase/functions/_shared/scanContract';

const fixture = (name) => readFileSync(`test/fixtures/scan/${name}.jpg`);

const BOOKSHOP = {
  retailer: 'Bookshop',
  cardNumber: '6035718800421937',
  pin: '4821',
  barcodeValue: '6035718800421937',
  barcodeFormat: 'CODE128',
  balanceMinor: 5000,
  currency: 'USD',
  expiresOn: '2031-03-31',
};

let server;
beforeAll(async () => ({ server } = await createAccount(testServer())));

test('reads every field of a clean card, and is sure of its number', async () => {
  const { body } = await callScan(server, fixture('card'));
  expect(body).toMatchObject(BOOKSHOP);
  expect(body.confidences.cardNumber).toBeGreaterThan(DOUBTFUL_BELOW);
});

test('reads a tilted, upside-down, light-on-dark German voucher, and passes over its decoys', async () => {
  const { body } = await callScan(server, fixture('voucher'), { dateOrder: 'mdy', currency: 'USD' });
  expect(body).toMatchObject({
    retailer: 'Bäckerei Möwe',
    cardNumber: '005410927763',
    pin: '0308',
    barcodeValue: null,
    balanceMinor: 3750,
    currency: 'EUR',
    expiresOn: '2032-04-03',
  });
});

test('finds nothing in a photo of no card', async () => {
  const { confidences, ...fields } = (await callScan(server, fixture('table'))).body;
  expect(Object.values(fields)).toEqual(Object.keys(BOOKSHOP).map(() => null));
  expect(confidences).toEqual({});
});

test('refuses a caller who is not signed in', async () => {
  expect(await callScan(connect(testServer()), fixture('table'))).toEqual({
    status: 401,
    body: { error: 'Sign in first.' },
  });
});

test('refuses what is no photo, a broken one and too large a one, and still reads the next', async () => {
  const card = fixture('card');
  const headerOnly = card.subarray(0, card.indexOf(Buffer.from([0xff, 0xc4])));
  expect((await callScan(server, Buffer.from('%PDF-1.7'))).status).toBe(415);
  expect((await callScan(server, headerOnly)).status).toBe(415);
  expect((await callScan(server, Buffer.concat([card], 2 * MAX_SCAN_BYTES))).status).toBe(413);
  expect((await callScan(server, card)).body).toMatchObject(BOOKSHOP);
});

test('two scans at once each get their own card', async () => {
  const replies = await Promise.all(['card', 'voucher'].map((name) => callScan(server, fixture(name))));
  expect(replies.map(({ body }) => body.pin)).toEqual(['4821', '0308']);
});

test("refuses a user who has used up the hour's scans, and nobody else", async () => {
  const { server: busy } = await createAccount(testServer());
  while ((await busy.rpc('take_scan').throwOnError()).data);
  expect((await callScan(busy, fixture('table'))).status).toBe(429);
  expect((await callScan(server, fixture('table'))).status).toBe(200);
});

function runScanScript(...files) {
  const { stdout, stderr, status } = spawnSync('npx', ['tsx', 'dev/scripts/scan.ts', ...files], {
    encoding: 'utf8',
  });
  const results = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return { results, stderr, status };
}

test('dev:scan reads the file after an oversized one', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'spendby-scan-'));
  const oversizedFile = path.join(directory, 'oversized.jpg');
  writeFileSync(oversizedFile, Buffer.concat([fixture('card')], 2 * MAX_SCAN_BYTES));
  const { results } = runScanScript(oversizedFile, 'test/fixtures/scan/card.jpg');
  rmSync(directory, { recursive: true });
  expect(results).toMatchObject([{ error: 'A photo can be at most 4 MB.' }, BOOKSHOP]);
});

test('dev:scan prints a line of JSON for each file, and fails if one was refused', () => {
  const { results, stderr, status } = runScanScript('package.json', 'test/fixtures/scan/card.jpg');
  expect(results).toMatchObject([{ error: 'That is not a readable JPEG photo.' }, BOOKSHOP]);
  expect(stderr).toMatch(/package.json: That is not a readable JPEG photo.\n$/);
  expect(status).toBe(1);
});
