import { readFileSync } from 'node:fs';
import { createAccount } from '../../dev/accounts/testAccount';
import { callScan } from '../../dev/scan/callScan';
import { testServer } from '../../dev/supabase/localServer';

test('reads every field of a card', async () => {
  const { server } = await createAccount(testServer());
  const { body } = await callScan(server, readFileSync('test/fixtures/scan/card.jpg'), { dateOrder: 'dmy' });
  expect(body).toMatchObject({
    retailer: 'Bookshop',
    cardNumber: '6035718800421937',
    pin: '4821',
    barcodeValue: '6035718800421937',
    barcodeFormat: 'CODE128',
    balanceMinor: 5000,
    currency: 'USD',
    expiresOn: '2031-03-31',
  });
  expect(
    (await callScan(server, readFileSync('test/fixtures/scan/card.jpg'), { dateOrder: 'x' })).status,
  ).toBe(400);
});
