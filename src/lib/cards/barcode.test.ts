import bwip from 'bwip-js/generic';
import fc from 'fast-check';
import { fitBarcode } from './barcode';
import { fitBarcodeInto } from './barcodeShape';

test.each([
  ['4006381333931', 'EAN13', '4006381333931'],
  ['4 006381 333931', 'EAN13', '4006381333931'],
  ['036000291452', 'EAN13', '0036000291452'],
  ['00 12-ab', 'CODE128', '00 12-ab'],
  ['line\nbreak', 'QR', 'line\nbreak'],
])('%j is drawn as %s', (value, barcodeFormat, barcodeValue) => {
  expect(fitBarcode(value, barcodeFormat)).toEqual({ barcodeValue, barcodeFormat, notice: null });
});

test.each([
  ['400638133393', 'EAN13', '13 digits'],
  ['4006381333932', 'EAN13', 'last digit'],
  ['Grüße', 'CODE128', 'plain letters'],
  ['礼品卡', 'QR', 'plain letters'],
  ['1'.repeat(61), 'CODE128', 'at most 60'],
])('%j cannot be %s, and is kept under NONE with a notice', (value, format, reason) => {
  expect(fitBarcode(value, format)).toEqual({
    barcodeValue: value,
    barcodeFormat: 'NONE',
    notice: expect.stringContaining(reason),
  });
});

test('the longest PDF417 value can be drawn, and one that overfills the symbol is not tried', () => {
  const value = 'a1{B'.repeat(250);
  expect(() => bwip.raw('pdf417', value, {})).toThrow('too long');
  expect(fitBarcode(value, 'PDF417').notice).toMatch('at most 500');
  expect(fitBarcode(value.slice(0, 500), 'PDF417').notice).toBeNull();
  expect(bwip.raw('pdf417', value.slice(0, 500), {})).toHaveLength(1);
});

test.each([
  ['CODE128', 'code128', 10, /^(\d{1,40}|[A-Z0-9]{1,30})$/],
  ['EAN13', 'ean13', 10, /^\d{12}$/],
  ['PDF417', 'pdf417', 10, /^[A-Za-z0-9]{1,80}$/],
  ['QR', 'qrcode', 4, /^[A-Za-z0-9]{1,80}$/],
])('%s always gets its quiet zone, and fits its room', (format, encoder, quietModules, pattern) => {
  const rooms = fc.record({
    width: fc.integer({ min: 240, max: 900 }),
    height: fc.integer({ min: 150, max: 900 }),
  });
  const property = fc.property(fc.stringMatching(pattern), rooms, (value, room) => {
    const [{ pixx, sbs }] = bwip.raw(encoder, value, {});
    const { width, height, margin } = fitBarcodeInto(room, { value, format });
    const quietZone = (quietModules * width) / (pixx ?? sbs.reduce((sum, modules) => sum + modules));
    expect((room.width - width) / 2 + 1e-9).toBeGreaterThanOrEqual(quietZone);
    expect(margin).toBeGreaterThanOrEqual(format === 'QR' ? quietZone : 16);
    expect(height + 2 * margin).toBeLessThanOrEqual(room.height + 2);
  });
  fc.assert(property, { seed: 3, numRuns: 40 });
});
