import {
  button,
  cardAction,
  expect,
  expectBalance,
  field,
  inDays,
  sampleCard,
  spend,
  stackedCard,
  test,
} from './fixtures';

const history = (page) => page.getByLabel('Balance history');

test('acceptance 3: a spend of 20.00 from 50.00 leaves 30.00 and a history entry, which can be undone', async ({
  walletWith,
}) => {
  const { page } = await walletWith([sampleCard()], { reducedMotion: 'no-preference' });
  await stackedCard(page, 'Bookshop').click();
  await button(page, 'Record spend').click();
  await field(page, 'Amount').fill('20.00');
  await expect(page.getByText('Leaves $30.00')).toBeVisible();
  await expect(button(page, 'Save spend')).toBeInViewport({ ratio: 1 });
  await button(page, 'Save spend').dblclick();

  await expectBalance(page, '$30.00');
  await expect(history(page)).toHaveText(/^.Spent \$20\.00Today.\$30\.00.Starting balanceToday\$50\.00$/);

  await button(page, 'Undo').click();
  await button(page, 'Undo entry').click();
  await expectBalance(page, '$50.00');
});

test('acceptance 4: a spend of 31.00 from 30.00 is refused and changes nothing', async ({ walletWith }) => {
  const { page } = await walletWith([sampleCard({ balanceMinor: 3000 })], { colorScheme: 'dark' });
  await stackedCard(page, 'Bookshop').click();
  await spend(page, '31.00');
  await expect(page.getByRole('alert')).toHaveText('That is more than the $30.00 on this card.');
  await button(page, 'Cancel').click();
  await expectBalance(page, '$30.00');
  await expect(history(page)).not.toContainText('Spent');
});

test('an emptied card can be archived, brought back and topped up, and gets its reminders back', async ({
  walletWith,
}) => {
  const { page } = await walletWith([sampleCard({ expiresOn: inDays(90) })]);
  await stackedCard(page, 'Bookshop').click();
  await button(page, 'Record spend').click();
  await button(page, 'All of it').click();
  await button(page, 'Save spend').click();
  await expect(page.getByRole('dialog', { name: 'This card is empty' })).toContainText(
    'Only deleting frees a place',
  );
  await button(page, /^Archive/).click();
  await button(page, 'Back').click();
  await expect(page.getByText(/1\/10 cards.*0 reminders set/)).toBeVisible();

  await page.getByRole('radio', { name: 'Archived' }).click();
  await expect(stackedCard(page, 'Bookshop')).toContainText('Empty');
  await stackedCard(page, 'Bookshop').click();
  await cardAction(page, 'Move back');
  await button(page, 'Set balance').click();
  await field(page, 'New balance').fill('15');
  await button(page, 'Save balance').click();
  await expect(history(page)).toContainText(/Set to \$15\.00.*Spent \$50\.00.*Starting balance/);
  await button(page, 'Back').click();
  await expect(page.getByText('2 reminders set')).toBeVisible();
});
