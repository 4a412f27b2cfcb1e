import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { button, expect, sampleCard, stackedCard, test } from './fixtures';

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

const CODES = [
  ['CODE128', 'Code128', '60357188004219370012345'],
  ['QR', 'QRCode', 'https://example.com/gift?code=AB12-cd34&v=^065'],
  ['PDF417', 'PDF417', '5045079812236640'],
  ['EAN13', 'EAN13', '4006381333931'],
];

const cardWith = ([format, , value]) =>
  sampleCard({
    retailer: `Shop ${format}`,
    cardNumber: value,
    barcodeValue: value,
    barcodeFormat: format,
    pin: '0042',
  });

function expectToScan(page, [, format, text]) {
  return expect.poll(async () => readBarcodes(await page.screenshot())).toMatchObject([{ format, text }]);
}

test('a scanner reads all four formats from the screen, light and dark, at 320 and 390 wide', async ({
  walletWith,
}) => {
  const { page } = await walletWith(CODES.map(cardWith), { deviceScaleFactor: 2 });
  for (const code of CODES) {
    await stackedCard(page, `Shop ${code[0]}`).click();
    for (const colorScheme of ['light', 'dark']) {
      for (const viewport of [
        { width: 320, height: 568 },
        { width: 390, height: 844 },
      ]) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize(viewport);
        await expect(page.getByRole('img', { name: 'barcode' })).toHaveCSS(
          'width',
          `${viewport.width - 52}px`,
        );
        await expectToScan(page, code);
      }
    }
    await expect(page.getByRole('img', { name: 'barcode' })).toHaveCSS(
      'background-color',
      'rgb(255, 255, 255)',
    );
    await button(page, 'Back').click();
  }
});

// A browser cannot change the brightness; test/screens/till.test.tsx covers that half.
test('acceptance 6: offline, the barcode is one tap away and whole on a small screen', async ({
  walletWith,
}) => {
  const { page } = await walletWith([cardWith(CODES[0])], {
    viewport: { width: 360, height: 640 },
    deviceScaleFactor: 2,
    permissions: ['notifications', 'clipboard-read', 'clipboard-write'],
  });
  await page.context().setOffline(true);
  await stackedCard(page, 'Shop CODE128').click();
  const barcode = page.getByRole('img', { name: 'barcode' });
  await expect(barcode).toBeInViewport({ ratio: 1 });
  await expectToScan(page, CODES[0]);

  await expect(button(page, 'Show PIN')).not.toContainText('0042');
  await expect(button(page, 'Show Card number')).not.toContainText('6035');
  await button(page, 'Show Card number').click();
  await expect(page.getByText('6035 7188 0042 1937 0012 345')).toBeInViewport({ ratio: 1 });
  await button(page, 'Copy PIN').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('0042');

  await button(page, 'Show full screen').click();
  await expect.poll(async () => (await barcode.boundingBox()).height).toBeGreaterThan(500);
  await expectToScan(page, CODES[0]);
});
