import {
  button,
  cardAction,
  cardsOnServer,
  comeBack,
  expect,
  expectBalance,
  inDays,
  sampleCard,
  signIn,
  spend,
  stackedCard,
  test,
  unlock,
} from './fixtures';

test('acceptance 12: a deleted card takes its reminders and its money with it, on a second device too', async ({
  walletWith,
  phone,
}) => {
  const { page, account } = await walletWith([
    sampleCard({ expiresOn: inDays(20) }),
    sampleCard({ retailer: 'Cinema', cardNumber: '77', balanceMinor: 1850 }),
  ]);
  const other = await phone();
  await signIn(other, account);
  for (const device of [page, other]) {
    await expect(device.getByText('2 reminders set')).toBeVisible();
    await expect(device.getByLabel('Total value')).toContainText('$68.50');
  }

  await stackedCard(page, 'Bookshop').click();
  await cardAction(page, 'Delete');
  await expect(page.getByText('There is still $50.00 on it.')).toBeVisible();
  await button(page, 'Delete card').click();
  await expect.poll(() => cardsOnServer(account)).toHaveLength(1);
  await comeBack(other);

  for (const device of [page, other]) {
    await expect(device.getByLabel('Total value')).toContainText('$18.50');
    await expect(device.getByText('0 reminders set')).toBeVisible();
    await expect(stackedCard(device, 'Bookshop')).toHaveCount(0);
  }
});

test('spends made offline on two phones both count once they reconnect', async ({ walletWith, phone }) => {
  const { page, account } = await walletWith([sampleCard()]);
  const other = await phone();
  await signIn(other, account);
  for (const [device, amount] of [
    [page, '20'],
    [other, '10'],
  ]) {
    await device.context().setOffline(true);
    await stackedCard(device, 'Bookshop').click();
    await spend(device, amount);
    await button(device, 'Back').click();
    await expect(device.getByText('Offline. 1 change waiting.')).toBeVisible();
  }

  for (const device of [page, other]) await device.context().setOffline(false);
  await expect.poll(() => cardsOnServer(account)).toMatchObject([{ balanceMinor: 2000 }]);
  for (const device of [page, other]) {
    await comeBack(device);
    await expect(device.getByLabel('Total value')).toContainText('$20.00');
    await expect(device.getByText('waiting')).toHaveCount(0);
  }
});

test('with an expired token and a silent server, the wallet opens without waiting for Auth', async ({
  walletWith,
}) => {
  const { page, account } = await walletWith([sampleCard()]);
  await page.clock.install({ time: Date.now() + 2 * 86_400_000 });
  await page.route(/\/(auth|rest)\/v1\//, () => {});
  const refresh = page.waitForRequest(/grant_type=refresh_token/);
  await page.reload();
  await refresh;
  await unlock(page, account.passphrase);
  await stackedCard(page, 'Bookshop').click();
  await spend(page, '5');
  await expectBalance(page, '$45.00');
});

test('a row altered on the server changes no card, and the user is told', async ({ walletWith }) => {
  const id = crypto.randomUUID();
  const { page, account } = await walletWith([sampleCard({ id })]);
  const { remote } = await account.phone();
  const row = (await remote.pull(0)).rows.find((stored) => stored.id === id);
  await remote.push([{ ...row, version: row.version + 1, deleted: true, baseNonce: row.nonce }]);

  await comeBack(page);
  await expect(page.getByText('The server had lost or altered 1 record.')).toBeVisible();
  await expect(stackedCard(page, 'Bookshop')).toBeVisible();
  expect(await cardsOnServer(account)).toMatchObject([{ id, balanceMinor: 5000 }]);
});

test('a second tab opens the wallet only after the first tab closes', async ({ walletWith }) => {
  const { page: firstTab, account } = await walletWith([sampleCard()]);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(firstTab.url());
  await expect(secondTab.getByText('Spendby is open in another tab')).toBeVisible();

  await firstTab.close();
  await button(secondTab, 'Try again').click();
  await unlock(secondTab, account.passphrase);
  await expect(stackedCard(secondTab, 'Bookshop')).toBeVisible();
});
