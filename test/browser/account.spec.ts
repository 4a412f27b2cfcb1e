import { deleteAccountOnServer } from '@/lib/supabase/deleteAccount';
import {
  button,
  comeBack,
  enterPassword,
  expect,
  field,
  fillIn,
  openTab,
  sampleCard,
  signIn,
  stackedCard,
  test,
  unlock,
} from './fixtures';

async function expectCleared(page) {
  await expect(button(page, 'Send me a code')).toBeVisible();
  const [{ localStorage, indexedDB }] = (await page.context().storageState({ indexedDB: true })).origins;
  expect(localStorage).toEqual([]);
  expect(
    indexedDB.flatMap(({ stores }) => stores.flatMap(({ records }) => records.map(({ key }) => key))),
  ).toEqual(['spendby.v1.installed']);
}

test('a changed passphrase replaces the old one, and other phones carry on', async ({
  walletWith,
  phone,
}) => {
  const { page, account } = await walletWith([sampleCard()]);
  const other = await phone();
  await signIn(other, account);
  const next = 'harbour pencil thunder fig';
  const change = async (current, passphrase) => {
    await fillIn(page, {
      'Current passphrase': current,
      'New passphrase': passphrase,
      'Repeat new passphrase': passphrase,
    });
    await button(page, 'Change passphrase').click();
  };

  await openTab(page, 'Settings');
  await button(page, /^Change passphrase/).click();
  await change('not the passphrase', next);
  await expect(page.getByRole('alert')).toContainText('That is not your vault passphrase');
  await change(account.passphrase, account.password);
  await expect(page.getByRole('alert')).toContainText('That is your sign-in password');
  await change(account.passphrase, next);
  await expect(page.getByText('Passphrase changed')).toBeVisible();

  await expect(stackedCard(other, 'Bookshop')).toBeVisible();
  await Promise.all([
    other.waitForEvent('requestfinished', (request) => request.url().includes('/profiles')),
    other.reload(),
  ]);
  await unlock(other, account.passphrase);
  await expect(other.getByRole('alert')).toContainText('That is not your vault passphrase');
  await unlock(other, next);
  await expect(stackedCard(other, 'Bookshop')).toBeVisible();
});

test('a password is never the passphrase, and signing out clears this device only', async ({
  walletWith,
}) => {
  const { page, account } = await walletWith([sampleCard()]);
  const sent = [];
  page.on('request', (request) => sent.push(request.postData()));
  const save = async (password) => {
    await field(page, 'New password').fill(password);
    await button(page, 'Save password').click();
  };

  await openTab(page, 'Settings');
  await button(page, /^Sign-in password/).click();
  await save(account.passphrase);
  await expect(page.getByRole('alert')).toContainText('That is your vault passphrase');
  expect(sent.join()).not.toContain(account.passphrase);
  await save('a-new-password');

  await button(page, /^Sign out On/).click();
  await expect(page.getByRole('dialog')).toContainText('To come back you need your vault passphrase');
  await button(page, 'Sign out of this device').click();
  await expectCleared(page);

  await enterPassword(page, { email: account.email, password: 'a-new-password' });
  await unlock(page, account.passphrase);
  await expect(stackedCard(page, 'Bookshop')).toBeVisible();
});

test('deleting the account clears the server and the device', async ({ walletWith }) => {
  const { page, account } = await walletWith([sampleCard()]);
  await openTab(page, 'Settings');
  await button(page, /^Delete account/).click();
  await button(page, 'Delete everything').click();
  await expect(page.getByRole('alert')).toContainText('Type the word DELETE');
  await field(page, 'Type DELETE to confirm').fill('delete');
  await button(page, 'Delete everything').click();

  await expectCleared(page);
  expect((await account.server.from('vault_records').select()).data).toEqual([]);
  await enterPassword(page, account);
  await expect(page.getByRole('alert')).toContainText('do not match');
});

test('a phone whose account was deleted elsewhere keeps its cards until the user agrees', async ({
  walletWith,
}) => {
  const { page, account } = await walletWith([sampleCard()]);
  await deleteAccountOnServer(account.server, account.key.userId);
  await comeBack(page);
  await expect(page.getByText('This account has been deleted.')).toBeVisible();
  await expect(stackedCard(page, 'Bookshop')).toBeVisible();
  await button(page, 'What now?').click();
  await button(page, 'Clear this device').click();
  await expectCleared(page);
});

test('app lock hides the wallet and keeps what was being typed', async ({ walletWith }) => {
  const { page, account } = await walletWith();
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await field(page, 'Vault passphrase').fill(account.passphrase);
  await button(page, 'Turn on app lock').click();
  await openTab(page, 'Wallet');
  await button(page, 'Add by hand').click();
  await field(page, 'Retailer').fill('Half typed');

  await comeBack(page);
  await expect(page.getByText('Spendby is locked')).toBeVisible();
  await expect(field(page, 'Retailer')).toHaveCount(0);
  await unlock(page, account.passphrase);
  await expect(field(page, 'Retailer')).toHaveValue('Half typed');
});
