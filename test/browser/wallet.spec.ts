import { demoCards } from '../../dev/accounts/demoWallet';
import {
  button,
  cardAction,
  cardsOnServer,
  expect,
  expectBalance,
  field,
  fillIn,
  inDays,
  openTab,
  sampleCard,
  test,
} from './fixtures';

const stack = (page) => page.getByRole('button', { name: /, (Expire[sd] |No expiry)/ });

test('the wallet totals, orders, marks and finds its cards', async ({ walletWith }) => {
  const { page } = await walletWith(
    [
      ...demoCards(),
      sampleCard({ retailer: 'Crêperie', cardNumber: '880011', balanceMinor: 1200, expiresOn: inDays(-3) }),
      sampleCard({ retailer: 'cinema', cardNumber: '77000042', balanceMinor: 0, expiresOn: inDays(800) }),
    ],
    { colorScheme: 'dark' },
  );

  await expect(page.getByLabel('Total value: $260.50, $12.00 has expired')).toBeVisible();
  await expect(page.getByLabel('Expiring: $48.50')).toBeVisible();
  await expect(page.getByLabel('Also held: €40.00')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Attention' }).getByRole('button')).toContainText([
    /7 days leftCinema/,
    /20 days leftBookshop/,
    /No balanceToy Chest/,
    /ExpiredCrêperie/,
    /Emptycinema/,
  ]);
  await expect(stack(page)).toContainText([
    /Cinema··0164/,
    /Bookshop/,
    /Corner Coffee/,
    /Home/,
    /Trail/,
    new RegExp(`cinema··0042.*${inDays(800).slice(0, 4)}.*Empty`),
    /Toy ChestNo expiry/,
    /Crêperie.*Expired/,
  ]);

  await button(page, 'Search').click();
  for (const [query, retailer] of [
    ['CREPE', 'Crêperie'],
    ['gran', 'Home & Garden'],
    ['1937', 'Bookshop'],
  ]) {
    await field(page, 'Search cards').fill(query);
    await expect(stack(page)).toHaveText([new RegExp(retailer)]);
  }
  await field(page, 'Search cards').fill('noodle');
  await expect(page.getByText('No card matches')).toBeVisible();
  await button(page, 'Close search').click();

  await openTab(page, 'Settings');
  await button(page, /^Primary currency/).click();
  await page.getByRole('radio', { name: 'Euro' }).click();
  await openTab(page, 'Wallet');
  await expect(page.getByLabel('Total value: €40.00')).toBeVisible();
  await expect(page.getByLabel('Also held: $260.50')).toBeVisible();
});

test('the form names each error beside its field, and keeps what was typed', async ({ walletWith }) => {
  const { page, account } = await walletWith([], { locale: 'de-DE' });
  const pickCurrency = async (query, name) => {
    await button(page, /^Currency:/).click();
    await field(page, 'Search currencies').fill(query);
    await page.getByRole('radio', { name }).click();
  };
  await button(page, 'Add by hand').click();
  await expect(button(page, 'Currency: EUR')).toBeVisible();
  await pickCurrency('yen', 'JPY');
  await fillIn(page, { PIN: '1'.repeat(17), Balance: '18.75' });
  await button(page, 'Save card').click();
  await expect(page.getByRole('alert')).toContainText([
    'Enter the retailer',
    'Enter a card number or a barcode value',
    'at most 16 characters',
    'JPY amounts have no decimals',
  ]);
  await expect(field(page, 'Retailer')).toBeFocused();

  await pickCurrency('usd', 'USD');
  await fillIn(page, { Retailer: '<b>Tom & Jerry</b>', PIN: '0042', 'Barcode value': '9900001234567' });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(page.getByRole('img', { name: 'Code 128 barcode' })).toBeVisible();
  await page.getByRole('radio', { name: 'EAN-13' }).click();
  await expect(page.getByRole('alert')).toContainText('shows its number instead');

  await fillIn(page, { Balance: '2500', 'Card number': '00123456' });
  for (const label of ['Balance', 'PIN', 'Balance', 'PIN']) await field(page, label).focus();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save card').dblclick();

  await expectBalance(page, '$2,500.00');
  await expect(page.getByRole('heading', { name: '<b>Tom & Jerry</b>' })).toBeVisible();
  await expect(button(page, 'Show full screen')).toHaveText('00123456');
  await expect
    .poll(() => cardsOnServer(account))
    .toMatchObject([
      {
        cardNumber: '00123456',
        barcodeValue: '9900001234567',
        barcodeFormat: 'NONE',
        pin: '0042',
        balanceMinor: 250000,
      },
    ]);

  await cardAction(page, 'Edit');
  await field(page, 'Retailer').fill('Dropped');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await cardAction(page, 'Edit');
  await expect(field(page, 'Retailer')).toHaveValue('<b>Tom & Jerry</b>');
  await field(page, 'Barcode value').fill('');
  await button(page, 'Use the card number').click();
  await page.getByRole('radio', { name: 'QR' }).click();
  await button(page, 'Save card').click();
  await expect(button(page, 'Show full screen').getByLabel('QR barcode')).toBeVisible();
  await expect
    .poll(() => cardsOnServer(account))
    .toMatchObject([{ barcodeValue: '00123456', history: [{ kind: 'initial' }] }]);
});
