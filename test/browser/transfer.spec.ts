import { benchCards } from '../../dev/bench/wallets';
import { chooseFile, downloadWith, openExport, openImport } from '../../dev/transfer/drive';
import { decryptBackup } from '../reference/decryptVault';
import { button, expect, field, inDays, sampleCard, stackedCard, test } from './fixtures';

const count = (page, name) => page.getByRole('group', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('acceptance 11: with 3 cards, the CSV has a header and 3 rows in the stated order, also offline', async ({
  walletWith,
}) => {
  const { page } = await walletWith([
    sampleCard({ cardNumber: '00123456', pin: '0042', expiresOn: inDays(20), notes: 'From Gran, with love' }),
    sampleCard({ retailer: 'Cinema', balanceMinor: 0, currency: 'EUR', expiresOn: inDays(90) }),
    sampleCard({ retailer: '=Souk', balanceMinor: 12_345, currency: 'KWD', archived: true }),
  ]);
  await page.context().setOffline(true);
  await openExport(page, 'CSV file');
  await expect(page.getByText('This file is plain text.')).toBeVisible();
  await expect(page.getByText('Only the encrypted backup keeps barcodes and history.')).toBeVisible();

  const { name, text } = await downloadWith(page, 'Export CSV');
  expect(name).toMatch(/^spendby-cards-[\d-]{10}\.csv$/);
  expect(text.split('\r\n')).toEqual([
    'retailer,cardNumber,pin,balance,currency,expiresOn,status,notes',
    `Bookshop,00123456,0042,50.00,USD,${inDays(20)},active,"From Gran, with love"`,
    `Cinema,6035718800421937,,0.00,EUR,${inDays(90)},empty,`,
    "'=Souk,6035718800421937,,12.345,KWD,,archived,",
    '',
  ]);

  await openImport(page);
  await chooseFile(page, name, text);
  await expect(radio(page, '3 in wallet')).toBeChecked();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
});

test('a backup restores into a new account and reaches its other phones', async ({ walletWith }) => {
  const cards = benchCards(3, 7);
  const [old, fresh] = await Promise.all([walletWith(cards), walletWith()]);
  await openExport(old.page, 'Encrypted backup');
  await expect(old.page.getByText('Photos are not in it.')).toBeVisible();
  await field(old.page, 'Vault passphrase').fill(old.account.passphrase);
  const { name, text } = await downloadWith(old.page, 'Export backup');
  expect(decryptBackup(text, old.account.passphrase).cards).toHaveLength(3);

  const { page, account } = fresh;
  await button(page, 'Import from a file').click();
  await chooseFile(page, name, text.slice(0, -200));
  await expect(page.getByText('This backup is damaged')).toBeVisible();
  await chooseFile(page, name, text);
  await field(page, 'Backup passphrase').fill('not the right one');
  await button(page, 'Open').click();
  await expect(page.getByText('That passphrase does not open this backup.')).toBeVisible();
  await field(page, 'Backup passphrase').fill(old.account.passphrase);
  await button(page, 'Open').click();
  await button(page, 'Import 3 cards').click();
  await button(page, 'Open wallet').click();
  await expect(stackedCard(page, cards[0].retailer).first()).toBeVisible();

  const other = await account.phone();
  await expect(async () => {
    await other.sync();
    for (const card of cards) expect(other.wallet.snapshot.cardsById.get(card.id)).toMatchObject(card);
  }).toPass();
});

test('a spreadsheet is previewed, corrected, fitted to the plan and imported with reminders', async ({
  walletWith,
}) => {
  const { page } = await walletWith();
  const year = new Date().getFullYear() + 2;
  const rows = Array.from({ length: 11 }, (_, i) => `Laden ${i + 1};00770${i};12,50 €;01/02/${year}`);
  await button(page, 'Import from a file').click();
  await chooseFile(
    page,
    'Gutscheine.csv',
    ['Geschäft;Nummer;Noch drauf;Gültig bis', ...rows, 'Kino;;5;'].join('\n'),
  );

  await expect(button(page, 'Import 10 cards')).toBeDisabled();
  await radio(page, `1 Feb ${year}`).click();
  await button(page, /^Columns/).click();
  await button(page, /^Noch drauf/).click();
  await radio(page, 'Balance').click();
  await button(page, 'Done').click();
  const first = page.getByRole('checkbox').first();
  await expect(first).toContainText(`€12.50 · •••• 700 Expires Feb 1, ${year}`);
  await first.click();
  await expect(button(page, 'Import 9 cards')).toBeEnabled();

  await button(page, 'Upgrade').click();
  await button(page, /^Buy for/).click();
  await button(page, 'Import 11 cards').click();
  await expect(count(page, 'Imported: 11')).toBeVisible();
  await expect(count(page, 'Left out: 1')).toBeVisible();
  await expect(page.getByText('Row 13 · Kino')).toBeVisible();
  await button(page, 'Open wallet').click();
  await expect(count(page, 'Also held: €137.50')).toBeVisible();
  await expect(page.getByText('33 reminders')).toBeVisible();
});
