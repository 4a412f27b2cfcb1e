import { regionOf } from '@/lib/cards/region';
import { importReport } from './importReport';

const reportOn = (text) => importReport(() => Buffer.from(text), regionOf('en-GB'));

test('prints null for what is absent, and questions as problems', async () => {
  expect(await reportOn('Shop,Code,Expiry\nSpa,7788,01/02/2028\nZoo,,')).toEqual({
    cards: [
      {
        retailer: 'Spa',
        cardNumber: '7788',
        pin: null,
        barcodeValue: null,
        barcodeFormat: 'NONE',
        balanceMinor: null,
        currency: 'GBP',
        expiresOn: '2028-02-01',
        status: 'active',
        notes: null,
      },
    ],
    problems: [
      { row: 2, message: expect.stringContaining('1 Feb 2028 or Jan 2, 2028?') },
      { row: 3, message: 'Zoo: This row has no card number or barcode.' },
    ],
  });
});

test('a refused file is a problem without a row', async () => {
  expect(await reportOn('')).toEqual({
    cards: [],
    problems: [{ row: null, message: 'This file is empty.' }],
  });
});
