import { readFileSync } from 'node:fs';
import { storedPhotos } from '../../dev/accounts/storedPhotos';
import { BLANK_SCAN, EXAMPLE_SCAN, standInScanService } from '../../dev/sandbox/scanService';
import { CARD_PHOTO } from '../../dev/web/chromium';
import { button, expect, field, pickFile, takePhoto, test } from './fixtures';
import { pictureOf } from './pictures';

const WITH_CAMERA = { permissions: ['camera', 'notifications'] };
const AMBER = 'rgb(254, 243, 199)';

async function openScanner(page) {
  await button(page, 'Scan').click();
  await button(page, 'Continue').click();
}

test('acceptance 7: offline, Scan says that it needs a connection and offers manual entry', async ({
  walletWith,
}) => {
  const { page } = await walletWith();
  await page.context().setOffline(true);
  await button(page, 'Scan').click();
  await expect(page.getByRole('heading', { name: 'Scanning needs a connection' })).toBeVisible();
  await button(page, 'Add by hand').click();
  await expect(field(page, 'Retailer')).toBeEmpty();
});

test('acceptance 8: a photo pre-fills the form, and the doubtful PIN is highlighted', async ({
  walletWith,
}) => {
  const { page, account } = await walletWith([], { ...WITH_CAMERA, locale: 'de-DE' });
  const service = await standInScanService(page);
  await button(page, 'Scan').click();
  await expect(
    page.getByText('The photo goes to Spendby’s server to be read, and is not kept.'),
  ).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  await button(page, 'Continue').click();
  await expect(button(page, 'Turn the torch on')).toBeVisible();
  await takePhoto(page);

  await expect(field(page, 'Retailer')).toHaveValue('Bookshop');
  await expect(field(page, 'Card number')).toHaveValue('6035718800421937');
  await expect(field(page, 'Balance')).toHaveValue('50.00');
  await expect(button(page, /^Currency/)).toContainText('USD');
  await expect(field(page, 'PIN')).toHaveValue('4B21');
  await expect(field(page, 'PIN').locator('..')).toHaveCSS('background-color', AMBER);
  await expect(page.getByText('hard to read')).toHaveText(['The PIN was hard to read. Check the card.']);
  expect(service.requests.map((request) => new URL(request.url()).search)).toEqual([
    '?dateOrder=dmy&currency=EUR',
  ]);
  await expect(page.locator('video')).toHaveCount(0);

  await field(page, 'PIN').fill('4821');
  await expect(page.getByText('hard to read')).toHaveCount(0);
  await expect(page.getByRole('switch', { name: 'Keep the photo' })).not.toBeChecked();
  await button(page, 'Save card').click();
  await expect(page.getByText('Starting balance')).toBeVisible();
  await expect(button(page, /^Photo of the card/)).toHaveCount(0);
  expect(await storedPhotos(account)).toEqual([]);
});

test('a photo goes through the real function to a saved card that keeps it', async ({ walletWith }) => {
  const { page, account } = await walletWith([], WITH_CAMERA);
  await openScanner(page);
  await takePhoto(page);
  await page.getByRole('switch', { name: 'Keep the photo' }).click();
  await button(page, 'Save card').click();
  await expect(button(page, /^Photo of the card/)).toBeVisible();

  await expect.poll(() => storedPhotos(account)).toHaveLength(1);
  const other = await account.phone();
  await other.sync();
  expect(other.wallet.snapshot.cards).toMatchObject([
    {
      retailer: 'Bookshop',
      cardNumber: '6035718800421937',
      pin: '4821',
      barcodeFormat: 'CODE128',
      balanceMinor: 5000,
      expiresOn: '2031-03-31',
      photoRef: (await storedPhotos(account))[0],
    },
  ]);
});

test('a scan can be cancelled, and each way of failing offers manual entry', async ({ walletWith }) => {
  const { page } = await walletWith([], WITH_CAMERA);
  const service = await standInScanService(page);
  await openScanner(page);
  const failsWith = async (words) => {
    await expect(page.getByRole('alert').filter({ hasText: words })).toBeVisible();
    await expect(button(page, 'Add by hand')).toBeVisible();
  };

  service.answer = 'never';
  await takePhoto(page);
  await expect.poll(() => service.requests).toHaveLength(1);
  await expect(page.getByText('Reading your card…')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect.poll(() => service.requests[0].failure()).not.toBeNull();

  service.answer = { status: 429, json: { error: 'Too many scans.' } };
  await takePhoto(page);
  await failsWith('That is a lot of scans.');
  await button(page, 'Take another photo').click();

  service.answer = 'unreachable';
  await takePhoto(page);
  await failsWith('Spendby cannot reach the server.');

  service.answer = { status: 200, json: BLANK_SCAN };
  await button(page, 'Try again').click();
  await failsWith('No card details found');
  await button(page, 'Add by hand').click();
  await expect(field(page, 'Card number')).toBeEmpty();
  await expect(page.getByRole('switch', { name: 'Keep the photo' })).toBeVisible();
});

test('with the camera denied the library still works, and a photo leaves without its metadata', async ({
  walletWith,
}) => {
  const { page } = await walletWith();
  const service = await standInScanService(page);
  await openScanner(page);
  await expect(page.getByText('Spendby needs it to photograph your card')).toBeVisible();

  await pickFile(page, 'Choose a photo', {
    name: 'card.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('Dear Sam'),
  });
  await expect(page.getByText('That file could not be opened as a picture.')).toBeVisible();
  expect(service.requests).toEqual([]);

  const card = readFileSync(CARD_PHOTO);
  const comment = Buffer.from('\xff\xfe\x00\x0fTaken at home', 'latin1');
  const buffer = Buffer.concat([card.subarray(0, 2), comment, card.subarray(2)]);
  await pickFile(page, 'Choose another photo', { name: 'card.jpg', mimeType: 'image/jpeg', buffer });
  await expect(field(page, 'PIN')).toHaveValue(EXAMPLE_SCAN.pin);
  expect(service.requests[0].postDataBuffer().includes('Taken at home')).toBe(false);
});

test('Choose a photo opens the library after the notice, and a long screenshot stays legible', async ({
  walletWith,
}) => {
  const { page } = await walletWith();
  await standInScanService(page);
  await button(page, 'Add card').click();
  await button(page, /^Choose a photo/).click();
  await pickFile(page, 'Continue', await pictureOf(page, 1080, 6000));
  await expect(page.getByAltText('Photo of the card')).toHaveJSProperty('naturalWidth', 720);
});
