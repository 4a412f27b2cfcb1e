import {
  button,
  comeBack,
  expect,
  expectBalance,
  field,
  fillIn,
  sampleCard,
  signIn,
  stackedCard,
  spend,
  cardsOnServer,
  test,
} from './fixtures';

const someCards = (count) =>
  Array.from({ length: count }, (_, i) => sampleCard({ retailer: `Shop ${i}`, cardNumber: `100${i}` }));
const setStore = (page, behaviour) =>
  page.evaluate((value) => (globalThis.spendbySandbox = value), behaviour);
const ELEVENTH = { Retailer: 'Eleventh', 'Card number': '1111', Balance: '11' };

test('acceptance 5: the eleventh card opens Upgrade, and saves after a sandbox purchase', async ({
  walletWith,
  phone,
}) => {
  const { page, account } = await walletWith(someCards(10));
  await expect(page.getByText('10/10 cards')).toBeVisible();
  await setStore(page, 'unavailable');
  await button(page, 'Add card').click();
  await expect(page.getByText('The store is not available')).toBeVisible();
  await setStore(page, undefined);
  await button(page, 'Try again').click();
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('no purchase to restore')).toBeVisible();

  for (const [behaviour, words] of [
    ['cancelled', 'was cancelled'],
    ['failed', 'did not go through'],
    [undefined, 'Unlimited is on'],
  ]) {
    await setStore(page, behaviour);
    await button(page, 'Buy for $9.99 a year').click();
    await expect(page.getByText(words)).toBeVisible();
  }
  await fillIn(page, ELEVENTH);
  await button(page, 'Save card').click();
  await expectBalance(page, '$11.00');
  await button(page, 'Back').click();

  await expect.poll(() => cardsOnServer(account)).toHaveLength(11);
  const other = await phone();
  await signIn(other, account);
  await expect(other.getByText(/^11 cards/)).toBeVisible();

  await setStore(page, 'unavailable');
  await comeBack(page);
  await expect(page.getByText(/^11 cards/)).toBeVisible();

  // A lapsed plan blocks new cards and nothing else.
  await setStore(page, 'lapsed');
  await comeBack(page);
  await expect(page.getByText('11/10 cards')).toBeVisible();
  await button(page, 'Add card').click();
  await expect(page.getByText('Your plan has ended')).toBeVisible();
  await button(page, 'Back').click();
  await stackedCard(page, 'Eleventh').click();
  await spend(page, '1');
  await expectBalance(page, '$10.00');
});

test('the limit is checked again at Save, and freeing a place returns to what was typed', async ({
  walletWith,
}) => {
  const { page, account } = await walletWith(someCards(9));
  await button(page, 'Add card').click();
  await expect(page.getByText('1 place left on the free plan')).toBeVisible();
  await button(page, /^Add by hand/).click();
  await fillIn(page, ELEVENTH);

  const partner = await account.phone();
  await partner.wallet.addCard(sampleCard({ retailer: 'Used up', cardNumber: '11 11', balanceMinor: 0 }));
  await partner.sync();
  await comeBack(page);
  await expect(page.getByText('This number is already in your wallet, under Used up.')).toBeVisible();

  await button(page, 'Save card').click();
  await button(page, 'Delete Used up').waitFor();
  await button(page, 'Delete Used up').click();
  await button(page, 'Delete card').click();
  await expect(field(page, 'Retailer')).toHaveValue('Eleventh');
  await button(page, 'Save card').click();
  await expectBalance(page, '$11.00');

  await button(page, 'Back').click();
  await setStore(page, 'pending');
  await button(page, 'Add card').click();
  await button(page, /^Buy for/).click();
  await expect(page.getByText('waiting for approval')).toBeVisible();
  await comeBack(page);
  await expect(field(page, 'Retailer')).toHaveValue('');
});
