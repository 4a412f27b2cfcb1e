import { readFile } from 'node:fs/promises';
import { createAccount } from '../../dev/accounts/testAccount';
import { testServer } from '../../dev/supabase/localServer';
import {
  button,
  expect,
  field,
  inDays,
  openTab,
  sampleCard,
  setForeground,
  setPermission,
  signIn,
  stackedCard,
  test,
} from './fixtures';

const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const banner = (page, text) => page.getByRole('status').filter({ hasText: text });

async function fillInBookshop(page, expiry) {
  await button(page, 'Add by hand').click();
  await field(page, 'Retailer').fill('Bookshop');
  await field(page, 'Card number').fill('6035718800421937');
  await field(page, 'Balance').fill('50.00');
  await field(page, 'Expiry date').fill(expiry);
}

test('acceptance 2: a card added by hand is in the total and in Attention, with two reminders', async ({
  walletWith,
}) => {
  const { page } = await walletWith();
  await fillInBookshop(page, inDays(20));
  await expect(page.getByText('30 days before has already passed.')).toBeVisible();
  await checkbox(page, '30 days').click();
  await expect(page.getByText('Bookshop card expires in 7 days — 50.00 left.')).toBeVisible();
  await button(page, 'Save card').click();
  await expect(button(page, /^Next reminder .*, 09:00/)).toBeVisible();
  await button(page, 'Back').click();

  await expect(page.getByLabel('Total value: $50.00')).toBeVisible();
  await expect(button(page, /20 days left/)).toContainText('Bookshop');
  await expect(page.getByText('2 reminders set')).toBeVisible();
  await openTab(page, 'Reminders');
  await expect(banner(page, '2 reminders are set in this browser')).toBeVisible();
  await expect(page.getByText('$50.00 expires in the next 30 days')).toBeVisible();
  await expect(button(page, /^Bookshop/)).toContainText(['7 days before', '1 day before']);
});

test('acceptance 9: denied, the banner shows in three places and nothing is scheduled, until it is granted', async ({
  walletWith,
}) => {
  const { page } = await walletWith();
  await setPermission(page, 'denied');
  await fillInBookshop(page, inDays(20));
  await button(page, 'Save card').click();
  await expect(banner(page, 'Notifications are off.')).toBeVisible();
  await button(page, 'Back').click();
  for (const tab of ['Settings', 'Reminders']) {
    await openTab(page, tab);
    await expect(banner(page, 'Notifications are off.')).toBeVisible();
  }
  await openTab(page, 'Wallet');
  await setForeground(page, false);
  await expect(page.getByText('0 reminders set')).toBeVisible();

  await setPermission(page, 'granted');
  await setForeground(page, true);
  await expect(page.getByText('2 reminders set')).toBeVisible();
});

test('an expiry is taken as cards print it, and saving the first one brings the question', async ({
  walletWith,
}) => {
  const { page } = await walletWith([], { timezoneId: 'America/Los_Angeles' });
  await setPermission(page, 'prompt');
  const expiry = field(page, 'Expiry date');
  await fillInBookshop(page, '02/30/2048');
  await button(page, 'Save card').click();
  await expect(page.getByText('That date does not exist.')).toBeVisible();
  await expiry.fill('1/5/2020');
  await expect(page.getByText('This date has passed.')).toBeVisible();
  await expiry.fill('02/48');

  await button(page, 'Month/year').click();
  await page.getByRole('radio', { name: 'June 2048' }).click();
  await expect(expiry).toHaveValue('Tue Jun 30, 2048');
  await button(page, 'Valid for…').click();
  await button(page, /^Counted from/).click();
  await page.getByLabel('First day').fill('2047-08-31');
  await button(page, /^6 months/).click();
  await expect(expiry).toHaveValue('Sat Feb 29, 2048');
  await button(page, 'Open the calendar').click();
  await page.getByLabel('Last valid day').fill('2047-03-31');
  await expect(expiry).toHaveValue('Sun Mar 31, 2047');

  await button(page, 'Save card').click();
  await expect(page.getByRole('dialog')).toContainText('Bookshop card expires in 30 days — 50.00 left.');
  await button(page, 'Not now').click();
  await expect(button(page, 'Turn on')).toBeVisible();
});

test('the question waits while a barcode is on show or another sheet is open', async ({ walletWith }) => {
  const { page } = await walletWith([sampleCard({ expiresOn: inDays(20) })]);
  const question = page.getByRole('dialog', { name: 'Get reminded in time' });
  async function expectItToWaitFor(leave) {
    await setPermission(page, 'prompt');
    await page.waitForTimeout(1200);
    expect(await question.count()).toBe(0);
    await button(page, leave).click();
    await expect(question).toBeVisible();
    await setPermission(page, 'granted');
  }
  await stackedCard(page, 'Bookshop').last().click();
  await expectItToWaitFor('Back');
  await openTab(page, 'Settings');
  await button(page, /^Default reminders/).click();
  await expectItToWaitFor('Cancel');
});

test('gaps are closed in a tap, a snooze adds a morning, defaults reach old cards, and the calendar has them', async ({
  walletWith,
}) => {
  const { page } = await walletWith([
    sampleCard({ expiresOn: inDays(3), reminderOffsets: [30] }),
    sampleCard({ retailer: 'Toy Chest' }),
    sampleCard({ retailer: 'Cinema', expiresOn: inDays(90) }),
  ]);
  const expectSet = (count) => expect(banner(page, `${count} reminders are set`)).toBeVisible();
  await openTab(page, 'Reminders');
  await page.getByRole('radio', { name: 'No reminder · 2' }).click();
  await button(page, 'Remind me 1 day before').click();
  await button(page, 'Doesn’t expire').click();
  await expect(page.getByText('Nothing left out')).toBeVisible();
  await expectSet(3);

  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await button(page, /^Bookshop/).click();
  await button(page, /^Next reminder/).click();
  await checkbox(page, 'In 3 days').click();
  await button(page, 'Save reminders').click();
  await button(page, 'Back').click();
  await expectSet(4);

  await openTab(page, 'Settings');
  await button(page, /^Default reminders/).click();
  await checkbox(page, '14 days').click();
  await page.getByRole('switch', { name: 'Apply to existing cards' }).click();
  await button(page, 'Save defaults').click();
  await expect(button(page, /30, 14, 7 and 1 day before/)).toBeVisible();
  await openTab(page, 'Reminders');
  await expectSet(6);

  await button(page, 'Add to calendar').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Get the calendar file').click(),
  ]);
  expect(download.suggestedFilename()).toBe('spendby-reminders.ics');
  expect((await readFile(await download.path(), 'utf8')).match(/BEGIN:VALARM/g)).toHaveLength(8);
});

test('an open tab shows each reminder on its morning, months ahead too, and a click leads to its cards', async ({
  phone,
}) => {
  const cards = [
    sampleCard({ expiresOn: inDays(60), reminderOffsets: [30, 1] }),
    sampleCard({ retailer: 'Cinema', expiresOn: inDays(66), reminderOffsets: [7] }),
  ];
  const [account, page] = await Promise.all([createAccount(testServer(), cards), phone()]);
  await page.clock.install();
  await page.addInitScript(() => {
    window.shown = [];
    window.Notification = new Proxy(Notification, {
      construct: (Real, args) => window.shown[window.shown.push(new Real(...args)) - 1],
    });
  });
  await signIn(page, account);
  await expect(page.getByText('3 reminders set')).toBeVisible();

  const clickLast = () => page.evaluate(() => window.shown.at(-1).dispatchEvent(new Event('click')));
  async function shownBy(days, time) {
    await page.clock.setSystemTime(new Date(`${inDays(days)}T${time}`));
    await page.clock.fastForward('01:01');
    return page.evaluate(() => window.shown.map(({ body }) => body));
  }
  expect(await shownBy(29, '23:50')).toEqual([]);
  await expect(page.getByText('30 days left')).toBeHidden();
  expect(await shownBy(29, '23:59')).toEqual([]);
  await expect(page.getByText('30 days left')).toBeVisible();
  expect(await shownBy(30, '08:59')).toEqual(['Bookshop card expires in 30 days — 50.00 left.']);
  await expect(page.getByText('2 reminders set')).toBeVisible();

  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Discreet wording' }).click();
  await clickLast();
  await expect(page).toHaveURL(/\/barcode$/);
  expect(await shownBy(30, '09:05')).toHaveLength(1);
  expect((await shownBy(59, '08:59')).slice(1)).toEqual(['2 gift cards expire soon, the first tomorrow.']);
  await clickLast();
  await expect(page.getByRole('heading', { name: 'In your notification' })).toBeVisible();
  await expect(button(page, /Expires/)).toContainText(['Bookshop', 'Cinema']);
});
