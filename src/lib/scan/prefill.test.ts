import { BLANK_SCAN, EXAMPLE_SCAN } from '../../../dev/sandbox/scanService';
import { prefillFrom } from './prefill';

const sure = (fields) => ({
  ...BLANK_SCAN,
  ...fields,
  confidences: Object.fromEntries(Object.keys(fields).map((name) => [name, 1])),
});

test('a field is highlighted below 0.6 or without a confidence, and not at 0.6', () => {
  const confidences = { retailer: 0.6, cardNumber: 0.59, pin: 1, currency: 1 };
  expect(Object.keys(prefillFrom({ ...EXAMPLE_SCAN, confidences }).warnings)).toEqual([
    'cardNumber',
    'balance',
  ]);
});

test('a balance without a currency leaves the form’s own in place, and asks for a check', () => {
  const { card, warnings } = prefillFrom(sure({ balanceMinor: 0 }));
  expect({ currency: 'EUR', ...card }).toMatchObject({ currency: 'EUR', balanceMinor: 0 });
  expect(Object.keys(warnings)).toEqual(['currency']);
});

test('a scanned UPC-A becomes the EAN-13 with the same bars', () => {
  expect(prefillFrom(sure({ barcodeValue: '036000291452', barcodeFormat: 'EAN13' }))).toEqual({
    card: { barcodeValue: '0036000291452', barcodeFormat: 'EAN13' },
    warnings: {},
  });
});

test.each([
  ['A1234B', 'NONE'],
  ['Grüße', 'QR'],
])(
  'the barcode %s (%s) cannot be drawn, so it keeps its value and suggests the photo',
  (barcodeValue, barcodeFormat) => {
    expect(prefillFrom(sure({ barcodeValue, barcodeFormat }))).toEqual({
      card: { barcodeValue, barcodeFormat: 'NONE' },
      warnings: { barcodeFormat: expect.stringContaining('Keep the photo') },
    });
  },
);

test('no field, or a name alone, is nothing found', () => {
  expect([BLANK_SCAN, sure({ retailer: 'Happy Birthday' })].map(prefillFrom)).toEqual([null, null]);
});
